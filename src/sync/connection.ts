import {ServerSocket} from '../api/socket';
import type {ServerMessage} from '../types/entities';
import type {Unsubscribe} from '../types/subscription';
import type {SyncContext} from './context';
import type {EventCollection} from './eventCollection';
import type {Sender} from './sender';

export interface ConnectionCallbacks {
  onMessage(message: ServerMessage): void;
  onRefresh(): void;
}

/** Decides when to pull and to resend, from connectivity, the socket and a timer. */
export class Connection {
  isOnline = true;
  private readonly socket: ServerSocket;
  private msSinceRefresh = 0;
  private pollTimer?: ReturnType<typeof setInterval>;
  private unsubscribeFromConnectivity?: Unsubscribe;

  constructor(
    private readonly context: SyncContext,
    private readonly events: EventCollection,
    private readonly sender: Sender,
    private readonly callbacks: ConnectionCallbacks,
  ) {
    this.socket = new ServerSocket({
      ...context,
      onConnect: () => this.resynchronize(),
      // If the session has ended, this request's 401 signs the user out.
      onDisconnect: () => events.refreshList(),
      onMessage: message => this.handleMessage(message),
    });
  }

  start() {
    const {connectivity, timing} = this.context;
    this.unsubscribeFromConnectivity = connectivity.subscribe(isOnline =>
      this.handleConnectivity(isOnline),
    );
    this.pollTimer = setInterval(
      () => this.handlePollTimer(),
      timing.pollIntervalMs,
    );
    this.resynchronize();
  }

  stop() {
    this.unsubscribeFromConnectivity?.();
    clearInterval(this.pollTimer);
    this.socket.disconnect();
  }

  /** Sends and pulls everything after a period in which notices may have been missed. */
  resynchronize() {
    if (this.context.signal.aborted) {
      return;
    }
    if (this.isOnline) {
      this.socket.connect();
      this.sender.resumeSending();
    }
    this.refreshAll();
    this.context.publishState();
  }

  private handleConnectivity(isOnline: boolean) {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.socket.disconnect();
      this.resynchronize();
    }
  }

  private handlePollTimer() {
    const {timing, monitor} = this.context;
    this.msSinceRefresh += timing.pollIntervalMs;
    const isRefreshDue =
      !this.socket.isConnected ||
      this.events.hasFailure ||
      this.msSinceRefresh >= timing.connectedPollIntervalMs;
    if (this.isOnline && isRefreshDue) {
      this.socket.connect();
      this.refreshAll();
    }
    monitor.retryFailedWrites();
    this.context.publishState();
  }

  private handleMessage(message: ServerMessage) {
    if (message.type === 'event_changed') {
      this.events.pullEvent(message.event_id);
    } else if (message.type === 'memberships_changed') {
      this.refreshAll();
    }
    this.callbacks.onMessage(message);
  }

  private async refreshAll() {
    const hadFailure = this.events.hasFailure;
    this.msSinceRefresh = 0;
    await this.events.refreshAll();
    if (this.events.hasFailure) {
      return;
    }
    if (hadFailure) {
      this.sender.resumeSending();
    }
    this.callbacks.onRefresh();
  }
}
