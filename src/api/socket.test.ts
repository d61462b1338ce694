import type {SocketHandlers} from '../services/network';
import {ServerSocket} from './socket';

const READY_MESSAGE = '{"type": "ready"}';

function connectSocket() {
  const connections: (SocketHandlers & {
    url: string;
    send: jest.Mock;
    close: jest.Mock;
  })[] = [];
  const callbacks = {
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onMessage: jest.fn(),
  };
  const socket = new ServerSocket({
    ...callbacks,
    serverUrl: 'https://ropeline.example',
    getToken: () => 'token',
    createSocket(url, handlers) {
      const connection = {...handlers, url, send: jest.fn(), close: jest.fn()};
      connections.push(connection);
      return connection;
    },
  });
  socket.connect();
  return {socket, connections, ...callbacks};
}

jest.useFakeTimers();

test('sends the token in the first message, and not in the URL', () => {
  const [connection] = connectSocket().connections;

  connection.onOpen();

  expect(connection.url).toBe('wss://ropeline.example/socket');
  expect(connection.send).toHaveBeenCalledWith(
    '{"type":"authenticate","token":"token"}',
  );
});

test('closes a connection that is not ready within 10 s', () => {
  const [connection] = connectSocket().connections;

  jest.advanceTimersByTime(10_000);

  expect(connection.close).toHaveBeenCalled();
});

test('disconnects 30 s after the last message', () => {
  const {socket, connections, onDisconnect} = connectSocket();
  connections[0].onMessage(READY_MESSAGE);
  jest.advanceTimersByTime(20_000);
  connections[0].onMessage(READY_MESSAGE);

  jest.advanceTimersByTime(29_999);
  expect(socket.isConnected).toBe(true);
  jest.advanceTimersByTime(1);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('ignores the close event of a previous connection', () => {
  const {socket, connections} = connectSocket();
  socket.disconnect();
  socket.connect();
  connections[1].onMessage(READY_MESSAGE);

  connections[0].onClose();

  expect(socket.isConnected).toBe(true);
});
