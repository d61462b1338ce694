// These tests run NetInfo's own JavaScript over a fake of its native module.

const CONNECTED = {type: 'wifi', isConnected: true};
const DISCONNECTED = {type: 'none', isConnected: false};

let reactNative;
let nativeState;
let onlineStates;
let unsubscribe;

async function emitNativeState(state) {
  nativeState = state;
  reactNative.DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.resetModules();
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ok: true});
  reactNative = require('react-native');
  nativeState = CONNECTED;
  reactNative.NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => nativeState,
  };
  onlineStates = [];
  unsubscribe = require('./connectivity')
    .createConnectivity('https://ropeline.test')
    .subscribe(isOnline => onlineStates.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.clearAllTimers());

test('a subscriber gets the current state once', () => {
  expect(onlineStates).toEqual([true]);
});

test("only the server's health route is probed", () => {
  const requests = fetch.mock.calls.map(
    ([url, {method}]) => `${method} ${url}`,
  );

  expect(new Set(requests)).toEqual(
    new Set(['HEAD https://ropeline.test/healthz']),
  );
});

test('airplane mode is offline', async () => {
  await emitNativeState(DISCONNECTED);

  expect(onlineStates).toEqual([true, false]);
});

test('a new connection is online before its probe answers', async () => {
  await emitNativeState(DISCONNECTED);
  fetch.mockReturnValue(new Promise(() => {}));

  await emitNativeState(CONNECTED);

  expect(onlineStates).toEqual([true, false, true]);
});

test('a probe that times out is offline', async () => {
  fetch.mockReturnValue(new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(40_000);

  expect(onlineStates).toEqual([true, false]);
});

test('the end of a server outage is detected within 2 s', async () => {
  fetch.mockResolvedValueOnce({ok: false});
  await emitNativeState(CONNECTED);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(onlineStates).toEqual([true, false, true]);
});

test('a successful probe overrides "no internet" from Android', async () => {
  await emitNativeState({...CONNECTED, isInternetReachable: false});

  expect(onlineStates.at(-1)).toBe(true);
});

test('a change in the background is read on return to the foreground', async () => {
  nativeState = DISCONNECTED;
  const [, handleAppState] =
    reactNative.AppState.addEventListener.mock.lastCall;

  handleAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineStates).toEqual([true, false]);
});

test('an unsubscribed listener gets no more changes', async () => {
  unsubscribe();

  await emitNativeState(DISCONNECTED);

  expect(onlineStates).toEqual([true]);
});
