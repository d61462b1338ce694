import type {Socket, SocketFactory} from '../services/network';
import type {Schemas, ServerMessage} from '../types/entities';

const CONNECT_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 20 s. */
const HEARTBEAT_TIMEOUT_MS = 30_000;

interface ServerSocketOptions {
  serverUrl: string;
  createSocket: SocketFactory;
  getToken(): string | null;
  /** Called once per connection, when its subscription becomes active. */
  onConnect(): void;
  /** Called when the server or a timeout ends an active subscription. */
  onDisconnect(): void;
  onMessage(message: ServerMessage): void;
}

/** One authenticated socket. Its owner decides when to connect again. */
export class ServerSocket {
  isConnected = false;
  private socket: Socket | null = null;
  private timeoutId?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: ServerSocketOptions) {}

  /** Does nothing while a connection is open or being opened. */
  connect() {
    const {serverUrl, createSocket, getToken} = this.options;
    const token = getToken();
    if (this.socket || !token) {
      return;
    }
    const authentication: Schemas['AuthenticateMessage'] = {
      type: 'authenticate',
      token,
    };
    // A closed socket can still emit events, which must not affect its successor.
    const socket: Socket = createSocket(
      `${serverUrl.replace(/^http/, 'ws')}/socket`,
      {
        onOpen: () =>
          this.socket === socket && socket.send(JSON.stringify(authentication)),
        onMessage: data => this.socket === socket && this.handleMessage(data),
        onClose: () => this.socket === socket && this.handleFailure(),
      },
    );
    this.socket = socket;
    this.restartTimeout(CONNECT_TIMEOUT_MS);
  }

  disconnect() {
    const {socket} = this;
    clearTimeout(this.timeoutId);
    this.socket = null;
    this.isConnected = false;
    socket?.close();
  }

  private handleMessage(data: string) {
    let message: ServerMessage;
    try {
      message = JSON.parse(data);
    } catch {
      this.handleFailure();
      return;
    }
    this.restartTimeout(HEARTBEAT_TIMEOUT_MS);
    if (!this.isConnected) {
      this.isConnected = true;
      this.options.onConnect();
    }
    this.options.onMessage(message);
  }

  private handleFailure() {
    const wasConnected = this.isConnected;
    this.disconnect();
    if (wasConnected) {
      this.options.onDisconnect();
    }
  }

  private restartTimeout(timeoutMs: number) {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.handleFailure(), timeoutMs);
  }
}
