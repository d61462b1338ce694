import {
  listNotifications,
  openAlerts,
  waitForNotification,
} from './support/alerts';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

/** `admitArtist` causes one alert for the owner. */
async function createStaffedEvent() {
  const event = await createEvent();
  const door = await event.addMember('door');
  async function admitArtist(name: string) {
    const guest = await event.addGuest({name, tierName: 'Artist'});
    await event.checkInGuest(guest.id, {}, door);
  }
  return {event, user: event.owner, admitArtist};
}

test('an alert is unread and new until Alerts has shown it', async ({
  openPhone,
}) => {
  const {event, user, admitArtist} = await createStaffedEvent();
  const phone = await openPhone({user, event});
  await admitArtist('Kofi Mensah');

  await phone.tapButton('Alerts, 1 unread');
  await expect(phone.getText('New')).toBeVisible();
  await expect(phone.page.getByRole('img', {name: 'Unread'})).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Alerts');

  await expect(phone.getText('Earlier')).toBeVisible();
  await expect(phone.getText('New')).toBeHidden();
});

test('an arrival row opens its guest', async ({openPhone}) => {
  const {user, admitArtist} = await createStaffedEvent();
  await admitArtist('Kofi Mensah');
  const phone = await openPhone({user});

  await openAlerts(phone);
  await phone.tapButton(/^Kofi Mensah arrived/);

  await expect(phone.getField('Name')).toHaveValue('Kofi Mensah');
});

test('a promoter’s list_full notification opens the list', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const list = await event.addList('Press', 1);
  const phone = await openPhone({
    user: await event.addMember('promoter', {listIds: [list.id]}),
    event,
  });
  await event.addGuest({name: 'Grace Liu', list_id: list.id});

  const {alert} = await waitForNotification(phone, 'Press is full');
  await phone.page.evaluate(
    value => window.previewDevice.notificationPresses.emit(value),
    alert,
  );

  await expect(phone.getButton(/^Grace Liu/)).toBeVisible();
});

test('an alert missed while offline is notified on reconnect, and not again after a restart', async ({
  openPhone,
}) => {
  const {event, user, admitArtist} = await createStaffedEvent();
  const phone = await openPhone({user, event});
  await phone.setDeviceState({isAirplaneMode: true});
  await admitArtist('Kofi Mensah');

  await phone.setDeviceState({isAirplaneMode: false});
  await waitForNotification(phone, 'Kofi Mensah arrived');

  await phone.page.reload();
  await phone.openEvent(event.name);
  await admitArtist('Amara Okafor');
  await waitForNotification(phone, 'Amara Okafor arrived');
  expect(await listNotifications(phone)).toHaveLength(1);
});

test('without a socket, an alert arrives with the next poll', async ({
  openPhone,
}) => {
  const {event, user, admitArtist} = await createStaffedEvent();
  const phone = await openPhone({user, event});
  await phone.page.routeWebSocket('**/socket', socket => socket.close());
  await phone.page.reload();
  await openAlerts(phone);
  await expect(phone.getText('No alerts yet')).toBeVisible();

  await admitArtist('Kofi Mensah');

  await expect(phone.getButton(/^Kofi Mensah arrived/)).toBeVisible();
});

test('the last page is readable after a restart without the server', async ({
  openPhone,
}) => {
  const {user, admitArtist} = await createStaffedEvent();
  await admitArtist('Kofi Mensah');
  const phone = await openPhone({user});
  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();

  await phone.page.route(`${user.serverUrl}/**`, route => route.abort());
  await phone.page.reload();
  await openAlerts(phone);

  await expect(phone.getButton(/^Kofi Mensah arrived/)).toBeVisible();
  await expect(phone.getText('Couldn’t check for new alerts')).toBeVisible();
});

test('scrolling to the end loads older alerts', async ({openPhone}) => {
  const {event, user, admitArtist} = await createStaffedEvent();
  await event.upgradePlan();
  for (let index = 0; index < 52; index++) {
    await admitArtist(`Artist ${index}`);
  }
  const phone = await openPhone({user});
  await openAlerts(phone);
  await phone.getText('Artist 51 arrived').hover();

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 4000);
      return phone.getText('Artist 0 arrived').isVisible();
    })
    .toBe(true);
});

test('the notification permission is requested when the first teammate joins', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  const getPermission = async () =>
    (await phone.getDeviceState()).notificationPermission;
  expect(await getPermission()).toBe('undetermined');

  await event.addMember('door');

  await expect.poll(getPermission).toBe('granted');
});

test('after a refused permission, an alert shows as a toast that opens its subject', async ({
  openPhone,
}) => {
  const {event, user, admitArtist} = await createStaffedEvent();
  const phone = await openPhone({
    user,
    event,
    deviceState: {permissionAnswer: 'denied'},
  });

  await admitArtist('Kofi Mensah');
  await phone.tapButton('View');

  await expect(phone.getField('Name')).toHaveValue('Kofi Mensah');
  expect(await listNotifications(phone)).toEqual([]);
});

test('a kind that is switched off is listed without a notification', async ({
  openPhone,
}) => {
  const {event, user, admitArtist} = await createStaffedEvent();
  const phone = await openPhone({user, event});
  await user.api.patch('/profile', {notify_vip_arrival: false});

  await admitArtist('Kofi Mensah');

  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();
  expect(await listNotifications(phone)).toEqual([]);
});

test('the notification that launches the app opens its subject, above Events', async ({
  openPhone,
}) => {
  const {user, admitArtist} = await createStaffedEvent();
  await admitArtist('Kofi Mensah');
  const [launchAlert] = (await user.api.get('/alerts')).data.alerts;

  const phone = await openPhone({user, deviceState: {launchAlert}});

  await expect(phone.getField('Name')).toHaveValue('Kofi Mensah');
  await phone.tapButton('Back');
  await expect(phone.getButton('New event')).toBeVisible();
});
