import {buildAlert} from '../../../test/support/alert';
import {MemoryStorage} from '../../../test/support/memoryStorage';
import {AlertNotifier} from './alertNotifier';

const PROFILE = {
  push_enabled: true,
  notify_vip_arrival: true,
  notify_event_full: true,
};

function launchApp(
  storage = new MemoryStorage().openHandle(new AbortController().signal),
) {
  const notifications = [];
  const clock = {time: Date.parse('2027-01-08T21:30:00Z')};
  const notifier = new AlertNotifier({
    storage,
    crashReporter: {reportError: jest.fn()},
    userId: 'maya',
    getCurrentTime: () => clock.time,
    async showNotification(notification) {
      notifications.push(notification);
    },
  });
  return {notifier, notifications, storage, clock};
}

async function launchSyncedApp() {
  const app = launchApp();
  await app.notifier.handlePage([], PROFILE);
  return app;
}

function buildAlerts(count) {
  return Array.from({length: count}, () => buildAlert());
}

test('a notification gives the time of the cause in the event’s zone', async () => {
  const {notifier, notifications} = await launchSyncedApp();

  await notifier.handlePush(buildAlert());

  expect(notifications).toMatchObject([
    {title: 'Kofi Mensah arrived', body: 'Artist · Ember Nights · 21:04'},
  ]);
});

test('an alert that arrives by two pushes and a page at once is notified once', async () => {
  const {notifier, notifications} = await launchSyncedApp();
  const alert = buildAlert();

  await Promise.all([
    notifier.handlePage([alert], PROFILE),
    notifier.handlePush(alert),
    notifier.handlePush(alert),
  ]);

  expect(notifications).toHaveLength(1);
});

test('the first page after signing in notifies nothing', async () => {
  const {notifier, notifications} = launchApp();

  await notifier.handlePage(buildAlerts(2), PROFILE);

  expect(notifications).toEqual([]);
});

test('a launch notifies only the alerts that were missed while the app was closed', async () => {
  const firstLaunch = await launchSyncedApp();
  const [missedAlert, notifiedAlert] = buildAlerts(2);
  await firstLaunch.notifier.handlePush(notifiedAlert);
  const {notifier, notifications} = launchApp(firstLaunch.storage);

  await notifier.handlePage([missedAlert, notifiedAlert], PROFILE);

  expect(notifications).toMatchObject([{alert: missedAlert}]);
});

test('twenty missed alerts give three notifications, and the newest counts the rest', async () => {
  const {notifier, notifications} = await launchSyncedApp();
  const alerts = buildAlerts(20);

  await notifier.handlePage(alerts, PROFILE);
  await notifier.handlePage(alerts, PROFILE);

  expect(notifications).toHaveLength(3);
  expect(notifications[2]).toMatchObject({
    alert: alerts[0],
    body: expect.stringMatching(/17 more alerts$/),
  });
});

test.each([
  ['was read on another phone', {is_read: true}, {}],
  ['has its kind switched off', {}, {notify_vip_arrival: false}],
  ['has notifications switched off', {}, {push_enabled: false}],
])(
  'a missed alert that %s is not notified',
  async (_, alertFields, settings) => {
    const {notifier, notifications} = await launchSyncedApp();

    await notifier.handlePage([buildAlert(alertFields)], {
      ...PROFILE,
      ...settings,
    });

    expect(notifications).toEqual([]);
  },
);

test('an alert that the server sent as silent is not notified from a page', async () => {
  const {notifier, notifications} = await launchSyncedApp();
  const alert = buildAlert();

  await notifier.skipAlert(alert);
  await notifier.handlePage([alert], PROFILE);

  expect(notifications).toEqual([]);
});

describe('after a burst of twenty arrivals', () => {
  async function receiveBurst() {
    const app = await launchSyncedApp();
    await Promise.all(
      buildAlerts(20).map(alert => app.notifier.handlePush(alert)),
    );
    return app;
  }

  test('five were notified', async () => {
    expect((await receiveBurst()).notifications).toHaveLength(5);
  });

  test('an alert of another kind is notified at once', async () => {
    const {notifier, notifications} = await receiveBurst();

    await notifier.handlePush(buildAlert({kind: 'event_full'}));

    expect(notifications.at(-1).title).toBe('Ember Nights is full');
  });

  test('an arrival ten seconds later is notified', async () => {
    const {notifier, notifications, clock} = await receiveBurst();
    clock.time += 10_000;

    await notifier.handlePush(buildAlert());

    expect(notifications).toHaveLength(6);
  });
});
