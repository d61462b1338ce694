import {ApiError, getFailureCode} from '../api/apiError';
import type {CrashReporter} from '../services/crashReporter';
import {createCoalescedTask} from '../utils/coalescedTask';

/** Starts a write in the background. */
export type StorageWriter = () => void;

/** Tracks writes to storage, and reports failures that are not plain outages. */
export class FailureMonitor {
  private readonly failedWriters = new Set<StorageWriter>();
  private readonly pendingWrites = new Set<Promise<void>>();
  private readonly reportedFailureKeys = new Set<string>();
  private isClosed = false;

  constructor(
    private readonly crashReporter: CrashReporter,
    private readonly onChange: () => void,
  ) {}

  get hasStorageFailure() {
    return this.failedWriters.size > 0;
  }

  /** The returned function runs `write`, never concurrently, until `closeWriters`. */
  createWriter(stage: string, write: () => Promise<void>): StorageWriter {
    const requestWrite = createCoalescedTask(async () => {
      try {
        await write();
        this.recordSuccess(writer);
      } catch (error) {
        this.recordFailure(writer, stage, error);
      }
    });
    const writer: StorageWriter = () => {
      if (!this.isClosed) {
        const pendingWrite = requestWrite();
        this.pendingWrites.add(pendingWrite);
        pendingWrite.then(() => this.pendingWrites.delete(pendingWrite));
      }
    };
    return writer;
  }

  retryFailedWrites() {
    this.failedWriters.forEach(writer => writer());
  }

  /** Waits for the requested writes. A later one could recreate erased keys, so it is ignored. */
  async closeWriters() {
    this.retryFailedWrites();
    this.isClosed = true;
    await Promise.all(this.pendingWrites);
  }

  /** Retries repeat a failure every few seconds, so each stage reports a code once. */
  reportFailure(stage: string, error: unknown) {
    const isExpected =
      error instanceof ApiError &&
      (error.status === null || error.code === 'unauthorized');
    const failureKey = `${stage} ${getFailureCode(error)}`;
    if (!isExpected && !this.reportedFailureKeys.has(failureKey)) {
      this.reportedFailureKeys.add(failureKey);
      this.crashReporter.reportError(error, {sync_stage: stage});
    }
  }

  private recordSuccess(writer: StorageWriter) {
    if (this.failedWriters.delete(writer)) {
      this.onChange();
    }
  }

  private recordFailure(writer: StorageWriter, stage: string, error: unknown) {
    this.failedWriters.add(writer);
    this.reportFailure(stage, error);
    this.onChange();
  }
}
