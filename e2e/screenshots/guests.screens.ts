import {openGuest, seedGuests} from '../support/guests';
import {createEvent, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

const SAMPLE_EVENT = {name: 'Ember Nights'};

test('guest list and its filters', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    event: SAMPLE_EVENT,
  });
  await phone.tapButton(/^Main list/);
  await expect(phone.getButton(/^Check in /).first()).toBeVisible();
  await captureScreen(phone, 'guest-list/guests');

  await phone.tapButton('Tier');
  await expect(phone.getText('Any tier')).toBeInViewport();
  await captureScreen(phone, 'guest-list/tier-options');
  await phone.selectOption('VIP');
  await captureScreen(phone, 'guest-list/filtered');

  await phone.getField('Search this list').fill('zzz');
  await expect(phone.getText('No guests match')).toBeVisible();
  await captureScreen(phone, 'guest-list/no-match');

  await phone.tapButton('Back');
  await phone.tapButton(/Full/);
  await phone.setOffline(true);
  await expect(phone.getText(/^Offline/)).toBeVisible();
  await captureScreen(phone, 'guest-list/full-offline');
});

test('empty list and new guest', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Main list/);
  await expect(phone.getText('No guests – add the first')).toBeVisible();
  await captureScreen(phone, 'guest-list/empty');

  await phone.tapButton('Add guest');
  await phone.getField('Email or phone').fill('amara@');
  await phone.tapButton('Save');
  await expect(phone.getText('Enter a name')).toBeVisible();
  await captureScreen(phone, 'guest-form/errors');

  await phone.setOffline(true);
  await phone.getField('Name').fill('Amara Okafor');
  await phone.getField('Email or phone').fill('amara@example.com');
  await phone.tapButton('Save');
  await phone.tapButton(/^Amara Okafor/);
  await expect(phone.getText('Guest added')).not.toBeInViewport();
  await captureScreen(phone, 'guest-form/not-synced');
  await phone.tapButton('Share invitation');
  await captureScreen(phone, 'invitation/not-synced');
});

test('guest form for each role', async ({openPhone}) => {
  const event = await createEvent();
  const guest = await event.addGuest({
    name: 'Amara Okafor',
    contact: 'amara@example.com',
    tierName: 'Super VIP',
    plus_ones: 2,
    rsvp: 'yes',
    note: 'Table 4. Walk her to the host.',
  });
  const doorUser = await event.addMember('door');
  await event.checkInGuest(guest.id, {admitted_count: 2}, doorUser);

  const doorPhone = await openPhone({user: doorUser, event});
  await openGuest(doorPhone, guest.name);
  await captureScreen(doorPhone, 'guest-form/door');

  const promoterPhone = await openPhone({
    user: await event.addMember('promoter'),
    event,
  });
  await openGuest(promoterPhone, guest.name);
  await captureScreen(promoterPhone, 'guest-form/promoter-locked');

  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, guest.name);
  await captureScreen(phone, 'guest-form/edit');
  await phone.getButton('Copy code').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'guest-form/check-ins-and-code');
  await phone.tapButton('Delete guest');
  await captureScreen(phone, 'guest-form/delete');

  await phone.tapButton('Delete');
  await expect(doorPhone.getText('This guest was removed')).toBeVisible();
  await captureScreen(doorPhone, 'guest-form/removed');
});

test('quick add', async ({openPhone}) => {
  const event = await createEvent({capacity: 3});
  await seedGuests(event, 16);
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Quick add');
  await phone.getField('Guest name').fill('Sam Lee +2');
  await expect(phone.getText('Party of 3')).toBeInViewport();
  await captureScreen(phone, 'quick-add/party');

  await phone.getField('Guest name').press('Enter');
  await phone.getField('Guest name').fill('sam lee');
  await expect(phone.getText(/is already on/)).toBeVisible();
  await captureScreen(phone, 'quick-add/added-and-same-name');

  await phone.setOffline(true);
  await phone.getField('Guest name').fill('Noor Aziz +2');
  await phone.tapButton('Add & check in');
  await captureScreen(phone, 'quick-add/checked-in-offline');

  await phone.getField('Guest name').fill('Kai Berg');
  await phone.tapButton('Add & check in');
  await captureScreen(phone, 'quick-add/over-capacity');
  await phone.tapButton('Cancel');

  await phone.getField('Guest name').fill('Kai Berg +4');
  await phone.tapButton('Add');
  await captureScreen(phone, 'quick-add/free-limit');
});
