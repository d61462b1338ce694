import notifee, {EventType} from '@notifee/react-native';
import {listenForNotificationPresses} from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const ALERT = {id: 'alert-1', kind: 'vip_arrival'};
const PRESS_DETAIL = {notification: {data: {alert: JSON.stringify(ALERT)}}};

let reportError;
let handler;
let onNotificationPress;

function emitEvent(listenerName, type) {
  const [listener] = notifee[listenerName].mock.lastCall;
  return listener({type, detail: PRESS_DETAIL});
}

async function subscribeHandler() {
  const unsubscribe = onNotificationPress(handler);
  await new Promise(resolve => setImmediate(resolve));
  return unsubscribe;
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  reportError = jest.fn();
  handler = jest.fn();
  onNotificationPress = listenForNotificationPresses({reportError});
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press through %s delivers its alert',
  async listenerName => {
    await subscribeHandler();

    await emitEvent(listenerName, EventType.PRESS);

    expect(handler.mock.calls).toEqual([[ALERT]]);
  },
);

test('a dismissal delivers nothing', async () => {
  await subscribeHandler();

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

test('the notification that launched the app is delivered', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);

  await subscribeHandler();

  expect(handler.mock.calls).toEqual([[ALERT]]);
});

test('a press that arrives from two sources is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  await subscribeHandler();

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('a press without a subscriber waits for the next one', async () => {
  const unsubscribe = await subscribeHandler();
  unsubscribe();
  await emitEvent('onBackgroundEvent', EventType.PRESS);
  expect(handler).not.toHaveBeenCalled();

  await subscribeHandler();

  expect(handler.mock.calls).toEqual([[ALERT]]);
});

test('a failure to read the initial notification is reported', async () => {
  const error = new Error('No activity');
  notifee.getInitialNotification.mockRejectedValue(error);

  await subscribeHandler();

  expect(reportError).toHaveBeenCalledWith(error);
});
