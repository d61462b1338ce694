import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const ALERT = {
  id: 'alert-1',
  event_id: 'event-1',
  created_at: '2027-01-08T21:04:00Z',
};
const NOTIFICATION = {title: 'Sam Lee arrived', body: 'Artist', alert: ALERT};

let storage;
let notifications;

function setAuthorizationStatus(statusName) {
  const settings = {authorizationStatus: AuthorizationStatus[statusName]};
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

function getDisplayedNotification() {
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  Platform.OS = 'ios';
  clearAllMockStorages();
  storage = createAsyncStorage('notifications');
  notifications = createNotifications(storage, {reportError: jest.fn()});
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('the iOS status %s is %s', async (statusName, expectedPermission) => {
  setAuthorizationStatus(statusName);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
])(
  'a request that ends as %s is %s',
  async (statusName, expectedPermission) => {
    setAuthorizationStatus(statusName);

    expect(await notifications.requestPermission()).toBe(expectedPermission);
  },
);

test('the Android permission is undetermined before the first request', async () => {
  Platform.OS = 'android';
  setAuthorizationStatus('DENIED');

  expect(await notifications.getPermission()).toBe('undetermined');
});

test('an Android refusal is still denied after a restart', async () => {
  Platform.OS = 'android';
  setAuthorizationStatus('DENIED');

  await notifications.requestPermission();

  expect(await createNotifications(storage).getPermission()).toBe('denied');
});

test("a notification has its alert's id and the time of its cause", async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(getDisplayedNotification()).toMatchObject({
    id: 'alert-1',
    title: 'Sam Lee arrived',
    body: 'Artist',
    data: {alert: JSON.stringify(ALERT)},
    android: {channelId: 'alerts', timestamp: Date.UTC(2027, 0, 8, 21, 4)},
  });
});

test.each([
  ['android', '&lt;b>Sam &amp; Jo'],
  ['ios', '<b>Sam & Jo'],
])('markup in a name stays text on %s', async (platform, expectedText) => {
  Platform.OS = platform;
  const text = '<b>Sam & Jo';

  await notifications.showNotification({title: text, body: text, alert: ALERT});

  expect(getDisplayedNotification()).toMatchObject({
    title: expectedText,
    body: expectedText,
  });
});

test('a failure to display rejects', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('No channel'));

  await expect(notifications.showNotification(NOTIFICATION)).rejects.toThrow(
    'No channel',
  );
});

test('clearNotifications removes all displayed notifications', async () => {
  await notifications.clearNotifications();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});
