import type {ServerClock} from './clock';
import type {FailureMonitor} from './failureMonitor';
import type {SyncTiming} from './timing';
import type {SyncEngineOptions} from './types';

/** What the parts of one sync engine share. */
export interface SyncContext extends SyncEngineOptions {
  timing: SyncTiming;
  clock: ServerClock;
  monitor: FailureMonitor;
  /** The signal for a new request. Going offline or stopping aborts it. */
  getSignal(): AbortSignal;
  isOnline(): boolean;
  /** Called when a read request succeeds after its previous attempt failed. */
  onRecovery(): void;
  /** Copies the state of every part to the store. */
  publishState(): void;
}
