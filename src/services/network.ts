import type {Unsubscribe} from '../types/subscription';

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection attempt fails. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export type SocketFactory = (url: string, handlers: SocketHandlers) => Socket;
