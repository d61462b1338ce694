import moment from 'moment';
import {createEvent, createUser, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('events without any', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await expect(phone.getText('No events yet – create one')).toBeVisible();
  await captureScreen(phone, 'events/empty');
});

test('events and home as owner', async ({openPhone}) => {
  const phone = await openPhone({user: await signInSampleUser('owner')});
  await expect(phone.getText('Doors open')).toBeVisible();
  await captureScreen(phone, 'events/upcoming');

  await phone.openEvent('Ember Nights');
  await captureScreen(phone, 'event-home/owner');

  await phone.tapButton('More');
  await expect(phone.getButton('Edit event')).toBeInViewport();
  await captureScreen(phone, 'event-home/menu');
});

test('home as promoter before doors', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('promoter'),
    event: {name: 'Harbour Sessions'},
  });
  await expect(phone.getText('RSVPs')).toBeVisible();
  await captureScreen(phone, 'event-home/promoter');
});

test('home as door staff, offline', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('door'),
    event: {name: 'Ember Nights'},
  });
  await phone.setOffline(true);
  await expect(phone.getText(/^Offline/)).toBeVisible();
  await captureScreen(phone, 'event-home/door-offline');
});

test('home while loading, after a failure, and without access', async ({
  openPhone,
}) => {
  // A past event downloads only when it is opened.
  const event = await createEvent({
    starts_at: '2025-06-01T18:00:00Z',
    ends_at: '2025-06-01T23:00:00Z',
  });
  const phone = await openPhone({user: event.owner});
  await phone.page.route('**/changes?*', () => {});
  await phone.selectOption('Past');
  await phone.tapButton(new RegExp(event.name));
  await captureScreen(phone, 'event-home/loading');

  await phone.page.route('**/changes?*', route => route.abort());
  await expect(phone.getButton('Try again')).toBeVisible({timeout: 60_000});
  await captureScreen(phone, 'event-home/error');

  await phone.page.unrouteAll();
  await event.addGuest();
  await expect(phone.getCapacityBar()).toBeVisible({timeout: 60_000});
  await event.owner.api.delete(event.path);
  await expect(phone.getText('You no longer have access')).toBeVisible();
  await captureScreen(phone, 'event-home/no-access');
});

test('home of a new event, then with its first guest', async ({openPhone}) => {
  const event = await createEvent({
    starts_at: moment().add(9, 'days').toISOString(),
    ends_at: moment().add({days: 9, hours: 6}).toISOString(),
  });
  const phone = await openPhone({user: event.owner, event});
  await expect(phone.getText('Add your first guest')).toBeVisible();
  await captureScreen(phone, 'event-home/empty');

  await event.addList('Press');
  await event.addGuest();
  await expect(phone.getText('RSVPs')).toBeVisible();
  await captureScreen(phone, 'event-home/before-doors');

  await phone.tapButton('Email invitations');
  await captureScreen(phone, 'event-home/invitation-lists');
  await phone.selectOption('Main list');
  await expect(phone.getText('No email addresses yet')).toBeVisible();
});
