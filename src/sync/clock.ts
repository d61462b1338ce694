import * as v from 'valibot';
import {getClockKey} from '../db/keys';
import {readCachedValue, writeValue} from '../db/values';
import type {FailureMonitor, StorageWriter} from './failureMonitor';
import type {SyncEngineOptions} from './types';

/** The server replaces a timestamp that is further ahead than this. */
const SERVER_TOLERANCE_MS = 60_000;

const STATE_SCHEMA = v.object({
  offsetMs: v.number(),
  lastTimestamp: v.number(),
});

/** The device clock, corrected by its last known offset to the server. */
export class ServerClock {
  private state = {offsetMs: 0, lastTimestamp: 0};
  private lastServerTime = 0;
  private readonly saveState: StorageWriter;
  readonly getDeviceTime: () => number;

  constructor(
    private readonly options: SyncEngineOptions,
    monitor: FailureMonitor,
  ) {
    this.getDeviceTime = options.getDeviceTime ?? (() => Date.now());
    this.saveState = monitor.createWriter('clock_write', () =>
      writeValue(options.storage, getClockKey(options.userId), this.state),
    );
  }

  async loadState() {
    const {storage, userId} = this.options;
    const state = await readCachedValue(storage, getClockKey(userId));
    if (v.is(STATE_SCHEMA, state)) {
      this.state = state;
    }
  }

  getCurrentTime() {
    return Math.max(
      this.getDeviceTime() + this.state.offsetMs,
      this.lastServerTime,
    );
  }

  /** A device clock that is set back while offline cannot move the time before `serverTime`. */
  recordServerTime(serverTime: number) {
    this.lastServerTime = Math.max(this.lastServerTime, serverTime);
  }

  /** Each timestamp is at least 1 ms after the previous one. */
  createTimestamp(): string {
    this.state.lastTimestamp = Math.max(
      this.getCurrentTime(),
      this.state.lastTimestamp + 1,
    );
    this.saveState();
    return new Date(this.state.lastTimestamp).toISOString();
  }

  /**
   * The server read `serverTime` between `requestedAt` and now, which bounds
   * the offset. An offset within the bounds is kept, so a slow reply cannot
   * degrade it.
   */
  correctOffset(serverTime: number, requestedAt: number) {
    const minOffsetMs = serverTime - this.getDeviceTime();
    const maxOffsetMs = serverTime - requestedAt;
    const {offsetMs, lastTimestamp} = this.state;
    this.lastServerTime = serverTime;
    if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
      this.state.offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
      this.saveState();
    }
    // Otherwise a clock that was once set ahead would keep every later timestamp ahead.
    if (lastTimestamp > this.getCurrentTime() + SERVER_TOLERANCE_MS) {
      this.state.lastTimestamp = this.getCurrentTime();
      this.saveState();
    }
  }
}
