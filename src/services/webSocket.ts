import type {SocketFactory} from './network';

/** Opens a socket with the runtime's global `WebSocket`. */
export const createWebSocket: SocketFactory = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onopen = handlers.onOpen;
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = handlers.onClose;
  return socket;
};
