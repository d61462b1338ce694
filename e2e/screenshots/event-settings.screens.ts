import {
  chooseCoverFile,
  openMenuItem,
  pickDateTime,
  uploadCoverPhoto,
} from '../support/eventSettings';
import {createEvent, createUser, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

const SAMPLE_EVENT = {name: 'Ember Nights'};
const LONGEST_NAME =
  'Friends and family of the headline act, their management and the touring company';

test('new event', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await phone.tapButton('New event');
  await captureScreen(phone, 'event-form/new');

  await phone.tapButton(/^Time zone/);
  await captureScreen(phone, 'event-form/time-zones');
  await phone.getField('Search for a city').fill('Atlantis');
  await captureScreen(phone, 'event-form/no-match');
  await phone.tapButton('Close');
  await phone.tapButton(/^Currency/);
  await phone.getField('Search by name or code').fill('dollar');
  await captureScreen(phone, 'event-form/currencies');
  await phone.tapButton('Close');

  await pickDateTime(phone, 'Ends', '2020-01-01T02:00');
  await phone.getField('Cost').fill('1,000');
  await phone.setOffline(true);
  await phone.tapButton('Create event');
  await captureScreen(phone, 'event-form/errors-offline');
  await phone.getText(/thousands separator/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'event-form/money-error');
});

test('edit event', async ({openPhone}) => {
  const event = await createEvent({name: LONGEST_NAME});
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Edit event');
  await captureScreen(phone, 'event-form/edit');
  await phone.tapButton('Delete event');
  await captureScreen(phone, 'event-form/delete');
});

test('tiers', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    event: SAMPLE_EVENT,
  });
  await openMenuItem(phone, 'Tiers');
  await captureScreen(phone, 'tiers/list');
  await phone.tapButton('New tier');
  await captureScreen(phone, 'tiers/new');
  await phone.tapButton('Back');
  await phone.tapButton(/^Super VIP/);
  await captureScreen(phone, 'tiers/edit');
  await phone.tapButton('Delete tier');
  await captureScreen(phone, 'tiers/delete');
});

test('tiers at their limits', async ({openPhone}) => {
  const event = await createEvent();
  for (let index = 0; index < 16; index++) {
    await event.owner.api.post(`${event.path}/tiers`, {
      name: `Table ${index + 1}: ${LONGEST_NAME}`.slice(0, 80),
      color: '#1F9D55',
      icon: 'heart',
    });
  }
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Tiers');
  await phone.setOffline(true);
  await captureScreen(phone, 'tiers/limit-offline');
  await phone.tapButton(/^Table 1:/);
  await phone.tapButton('Save');
  await captureScreen(phone, 'tiers/longest-failed');
});

test('lists', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    event: SAMPLE_EVENT,
  });
  await phone.tapButton('New list');
  await captureScreen(phone, 'list-form/new');
  await phone.tapButton('Back');
  await phone.tapButton(/^Main list/);
  await openMenuItem(phone, 'Edit list');
  await phone.getField('Capacity').fill('50');
  await captureScreen(phone, 'list-form/edit');
  await phone.tapButton('Delete list');
  await captureScreen(phone, 'list-form/delete');
});

test('cover photo', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Cover photo');
  await captureScreen(phone, 'cover/drawn');
  await chooseCoverFile(phone, Buffer.from('Name,Tier'));
  await expect(phone.getText(/Choose a JPEG or PNG/)).toBeVisible();
  await captureScreen(phone, 'cover/error');
  await uploadCoverPhoto(phone);
  await captureScreen(phone, 'cover/photo');
  await phone.tapButton('Back');
  await captureScreen(phone, 'event-home/photo');
  await phone.tapButton('Back');
  await captureScreen(phone, 'events/photo');
});
