import {openAlerts} from '../support/alerts';
import {LONGEST_NAME} from '../support/guests';
import {createEvent, createUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

function getPastTime(minuteCount: number) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

test('alerts of every kind', async ({openPhone}) => {
  const event = await createEvent({capacity: 6});
  const list = await event.addList('Noor’s list', 3);
  const longNameGuest = await event.addGuest({
    name: LONGEST_NAME,
    tierName: 'Super VIP',
  });
  const artist = await event.addGuest({
    name: 'Kofi Mensah',
    tierName: 'Artist',
    plus_ones: 1,
  });
  const superVip = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'Super VIP',
    plus_ones: 2,
  });
  const manager = await event.addMember('manager');
  await event.checkInGuest(longNameGuest.id, {
    checked_in_at: getPastTime(3000),
  });
  await event.checkInGuest(artist.id, {checked_in_at: getPastTime(44)});
  await event.addGuest({name: 'Grace Liu', list_id: list.id});
  const phone = await openPhone({
    user: manager,
    deviceState: {permissionAnswer: 'denied'},
  });
  await expect(phone.getButton('Alerts, 3 unread')).toBeVisible();
  await captureScreen(phone, 'alerts/unread-count');
  await openAlerts(phone);
  await phone.tapButton('Back');
  await expect(phone.getButton('Alerts')).toBeVisible();
  await phone.openEvent(event.name);

  await event.addGuest({list_id: list.id, plus_ones: 1});
  await event.checkInGuest(superVip.id);
  await expect(phone.getText('Ember Nights is full')).toBeVisible();
  await captureScreen(phone, 'alerts/toast');
  await expect(phone.getButton('View')).not.toBeInViewport();

  await openAlerts(phone);
  await captureScreen(phone, 'alerts/list');
  await phone.setOffline(true);
  await expect(phone.getText('You’re offline')).toBeVisible();
  await captureScreen(phone, 'alerts/offline');
});

test('alerts without any', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await openAlerts(phone);
  await expect(phone.getText('No alerts yet')).toBeVisible();
  await captureScreen(phone, 'alerts/empty');
});

test('alerts that never loaded', async ({openPhone}) => {
  const phone = await openPhone({
    user: await createUser(),
    deviceState: {isAirplaneMode: true},
  });
  await openAlerts(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'alerts/error');

  await phone.page.route('**/alerts', () => {});
  await phone.setDeviceState({isAirplaneMode: false});
  await expect(
    phone.page.getByRole('progressbar', {name: 'Loading'}),
  ).toBeVisible();
  await captureScreen(phone, 'alerts/loading');
});
