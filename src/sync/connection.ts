import {ServerSocket} from '../api/socket';
import type {ServerMessage} from '../types/entities';
import type {Unsubscribe} from '../types/subscription';
import type {SyncContext} from './context';
import type {EventCollection} from './eventCollection';
import type {Sender} from './sender';

export interface ConnectionCallbacks {
  /** Resolves once the stored state is in memory. No pull starts before that. */
  loadStoredState(): Promise<void>;
  onMessage(message: ServerMessage): void;
  onRefresh(): void;
  onPollTimer(): void;
}

/** Decides when to pull and to resend, from connectivity, the socket and a timer. */
export class Connection {
  isOnline = true;
  private isStopped = false;
  private abortController = new AbortController();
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
      onConnect: () => this.refreshAll(),
      // If the session has ended, this request's 401 signs the user out.
      onDisconnect: () => events.refreshList(),
      onMessage: message => this.handleMessage(message),
    });
  }

  get signal() {
    return this.abortController.signal;
  }

  async start() {
    const {connectivity, timing} = this.context;
    this.unsubscribeFromConnectivity = connectivity.subscribe(isOnline =>
      this.handleConnectivity(isOnline),
    );
    await this.resynchronize();
    if (!this.isStopped) {
      this.pollTimer = setInterval(
        () => this.handlePollTimer(),
        timing.pollIntervalMs,
      );
    }
  }

  stop() {
    this.isStopped = true;
    this.unsubscribeFromConnectivity?.();
    clearInterval(this.pollTimer);
    this.closeConnections();
  }

  /** Sends and pulls everything after a period in which notices may have been missed. */
  async resynchronize() {
    await this.callbacks.loadStoredState();
    if (this.isStopped) {
      return;
    }
    if (this.isOnline) {
      this.socket.connect();
      this.sender.resumeSending();
    }
    this.refreshAll();
    this.context.publishState();
  }

  /** A request on a lost network would otherwise delay its successor until it times out. */
  private closeConnections() {
    this.abortController.abort();
    this.socket.disconnect();
  }

  private handleConnectivity(isOnline: boolean) {
    if (isOnline === this.isOnline) {
      return;
    }
    this.isOnline = isOnline;
    if (isOnline) {
      this.abortController = new AbortController();
    } else {
      this.closeConnections();
    }
    this.resynchronize();
  }

  private handlePollTimer() {
    const {timing} = this.context;
    this.msSinceRefresh += timing.pollIntervalMs;
    const isRefreshDue =
      !this.socket.isConnected ||
      this.events.hasFailure ||
      this.msSinceRefresh >= timing.connectedPollIntervalMs;
    if (this.isOnline && isRefreshDue) {
      this.socket.connect();
      this.refreshAll();
    }
    this.callbacks.onPollTimer();
  }

  private handleMessage(message: ServerMessage) {
    if (message.type === 'event_changed') {
      this.events.handleEventChange(message.event_id);
    } else if (message.type === 'memberships_changed') {
      this.refreshAll();
    }
    this.callbacks.onMessage(message);
  }

  private async refreshAll() {
    this.msSinceRefresh = 0;
    await this.events.refreshAll();
    if (!this.events.hasFailure) {
      this.callbacks.onRefresh();
    }
  }
}
