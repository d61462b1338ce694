import type {AxiosInstance} from 'axios';
import type {StoreApi} from 'zustand/vanilla';
import type {FailureCode} from '../api/apiError';
import type {Services} from '../services';
import type {
  EventSummary,
  GuestFields,
  NewGuest,
  Operation,
  ServerMessage,
} from '../types/entities';
import type {EventView} from '../types/eventView';
import type {Unsubscribe} from '../types/subscription';
import type {SyncTiming} from './timing';

/** `failed` means that nothing is cached and the download failed. */
export type EventState =
  | {status: 'loading'}
  | {status: 'failed'; failureCode: FailureCode}
  | {status: 'no_access'}
  | {status: 'ready'; view: EventView};

export type EventListState =
  | {status: 'loading'}
  | {status: 'failed'; failureCode: FailureCode}
  | {status: 'ready'; summaries: readonly EventSummary[]};

export interface EventSyncStatus {
  /** Server time of the last successful pull, in epoch milliseconds. */
  lastSyncedAt: number | null;
  /** Offline, or 45 s without a successful pull. */
  isStale: boolean;
  /** User actions waiting to be sent: "Add & check in" is one. */
  pendingChangeCount: number;
}

/** A failed change, together with the later changes that it holds. */
export interface SyncProblem {
  id: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  guestId: string;
  guestName: string;
  listName: string;
  cause: 'rejected' | 'retries_exhausted';
  failureCode: FailureCode;
  operations: readonly Operation[];
}

export interface SyncState {
  isOnline: boolean;
  /** The last write to device storage failed. */
  hasStorageFailure: boolean;
  /** Part of the stored outbox cannot be read. The engine keeps trying until it is discarded. */
  hasUnreadableChanges: boolean;
  eventList: EventListState;
  events: Record<string, EventState | undefined>;
  statuses: Record<string, EventSyncStatus | undefined>;
  /** User actions waiting to be sent in all events, without the problems. */
  pendingChangeCount: number;
  problems: readonly SyncProblem[];
}

export interface CheckInOptions {
  /** Absent for the whole party. */
  admittedCount?: number;
  isOverCapacityConfirmed?: boolean;
}

export interface CheckInReference {
  eventId: string;
  guestId: string;
  checkInId: string;
}

/**
 * Each command updates the store before it returns, then saves and sends its
 * operations in the background. A failed save sets `hasStorageFailure`.
 */
export interface GuestCommands {
  /** Returns the ids of the new guests. */
  addGuests(eventId: string, guests: readonly NewGuest[]): string[];
  addAndCheckInGuest(
    eventId: string,
    guest: NewGuest,
    options?: CheckInOptions,
  ): CheckInReference;
  updateGuest(eventId: string, guestId: string, fields: GuestFields): void;
  /** Also undoes the guest's check-ins that this device knows of. */
  deleteGuest(eventId: string, guestId: string): void;
  checkInGuest(
    eventId: string,
    guestId: string,
    options?: CheckInOptions,
  ): CheckInReference;
  undoCheckIn(reference: CheckInReference): void;
}

/** Keeps one user's events on this device in sync with the server. */
export interface SyncEngine extends GuestCommands {
  store: StoreApi<SyncState>;
  start(): Promise<void>;
  /** Stops timers, requests and the socket, and waits for pending writes. No write starts later. */
  stop(): Promise<void>;
  /** Stops the engine and erases the user's replicas and outbox. */
  eraseUserData(): Promise<void>;
  /** Catches up after the app returns to the foreground. */
  handleForeground(): void;
  /** Loads an event that does not download by itself, such as a past one. */
  openEvent(eventId: string): void;
  /** Resolves after a pull that started after this call. Never rejects. */
  refreshEvent(eventId: string): Promise<void>;
  /** Resolves after a request that started after this call. Never rejects. */
  refreshEventList(): Promise<void>;
  retryProblem(problemId: string): void;
  retryAllProblems(): void;
  discardProblem(problemId: string): void;
  discardAllProblems(): void;
  discardUnreadableChanges(): void;
  /** The device clock plus its offset to the server, in epoch milliseconds. */
  getCurrentTime(): number;
  onServerMessage(listener: (message: ServerMessage) => void): Unsubscribe;
  /** Called after each successful poll, reconnect or return to the foreground. */
  onRefresh(listener: () => void): Unsubscribe;
}

export interface SyncEngineOptions extends Pick<
  Services,
  'serverUrl' | 'storage' | 'connectivity' | 'createSocket' | 'crashReporter'
> {
  userId: string;
  /** Bound to the session of `userId`. It reports a 401 to the session store. */
  api: AxiosInstance;
  /** The current token of `userId`, or `null` once that session has ended. */
  getToken(): string | null;
  timing?: Partial<SyncTiming>;
  /** Defaults to `Date.now`. */
  getDeviceTime?(): number;
}
