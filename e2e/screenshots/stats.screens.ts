import {seedGuests, stallDownload} from '../support/guests';
import {createEvent, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

const HOUR_MS = 3_600_000;

test('stats of an event in progress', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    event: {name: 'Ember Nights'},
  });
  await phone.tapButton('Stats');
  await expect(phone.getText('Turnout')).toBeVisible();
  await captureScreen(phone, 'stats/in-progress');
  await phone.getText('Artists & crew').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'stats/attendance');
});

test('stats with no check-in, then one at a loss', async ({openPhone}) => {
  const event = await createEvent({ticket_price: '12.50'});
  const guest = await event.addGuest();
  await seedGuests(event, 11);
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Stats');
  await expect(phone.getText('No check-ins yet')).toBeVisible();
  await captureScreen(phone, 'stats/no-check-ins');

  await event.checkInGuest(guest.id);
  await expect(phone.getText('1 of 12 listed')).toBeVisible();
  await captureScreen(phone, 'stats/one-check-in');
});

test('stats of a free three-day festival', async ({openPhone}) => {
  const startTime = Date.now() - 68 * HOUR_MS;
  const event = await createEvent({
    starts_at: new Date(startTime).toISOString(),
    capacity: 5000,
    ticket_price: '0',
    cost: '0',
  });
  await event.upgradePlan();
  await seedGuests(event, 300, index => ({
    plus_ones: 4 + 3 * (index % 3),
    checkInTime:
      startTime + (24 * (index % 3) + 0.6 * Math.sqrt(index)) * HOUR_MS,
  }));
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Stats');
  await expect(phone.getText('per 3 hours')).toBeVisible();
  await captureScreen(phone, 'stats/free-festival');
});

test('stats during the first download', async ({openPhone}) => {
  const event = await createEvent({
    starts_at: '2025-06-01T18:00:00Z',
    ends_at: '2025-06-01T23:00:00Z',
  });
  await seedGuests(event, 20);
  const phone = await openPhone({user: event.owner});
  await stallDownload(phone);
  await phone.selectOption('Past');
  await phone.openEvent(event.name);
  await captureScreen(phone, 'event-home/downloading');
  await phone.tapButton('Stats');
  await expect(phone.getText(/^The figures appear/)).toBeVisible();
  await captureScreen(phone, 'stats/downloading');
});

test('activity', async ({openPhone}) => {
  const event = await createEvent({capacity: 6});
  const doorUser = await event.addMember('door');
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Activity');
  await expect(phone.getText('No check-ins yet')).toBeVisible();
  await captureScreen(phone, 'activity/empty');

  const ben = await event.addGuest({name: 'Ben Castillo'});
  const amara = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'Super VIP',
    plus_ones: 2,
  });
  const dev = await event.addGuest({
    name: 'Dev Malhotra',
    tierName: 'Artist',
    plus_ones: 3,
  });
  const elif = await event.addGuest({name: 'Elif Yılmaz'});
  await event.owner.api.delete(`${event.path}/guests/${elif.id}`);
  await event.checkInGuest(ben.id, {}, doorUser);
  await event.checkInGuest(amara.id);
  await event.checkInGuest(amara.id, {}, doorUser);
  await event.checkInGuest(dev.id, {admitted_count: 2}, doorUser);
  await event.checkInGuest(elif.id, {}, doorUser);
  await phone.tapButton('Undo check-in of Ben Castillo');
  await captureScreen(phone, 'activity/undo');
  await phone.tapButton('Undo check-in');
  await expect(phone.getText('Check-in undone')).toBeInViewport();
  await expect(phone.getText('Check-in undone')).not.toBeInViewport();
  await captureScreen(phone, 'activity/flags');

  await phone.getText('Elif Yılmaz').click();
  await captureScreen(phone, 'guest-form/inside-after-removal');
});
