import type {ServerClock} from './clock';
import type {FailureMonitor} from './failureMonitor';
import type {SyncTiming} from './timing';
import type {SyncEngineOptions} from './types';

/** What the parts of one sync engine share. */
export interface SyncContext extends SyncEngineOptions {
  timing: SyncTiming;
  clock: ServerClock;
  monitor: FailureMonitor;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
  isOnline(): boolean;
  /** Copies the state of every part to the store. */
  publishState(): void;
}
