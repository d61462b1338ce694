import {listNotifications, waitForNotification} from '../support/alerts';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 7: event_full is pushed once, and a later check-in needs the over-capacity confirmation', async ({
  openPhone,
}) => {
  const event = await createEvent({capacity: 2});
  await event.checkInGuest((await event.addGuest()).id);
  const party = await event.addGuest({name: 'Dev Malhotra', plus_ones: 1});
  await event.addGuest({name: 'Kofi Mensah', tierName: 'Artist'});
  const owner = await openPhone({user: event.owner, event});
  const door = await openPhone({user: await event.addMember('door'), event});

  await door.tapButton('Scan');
  await door.scanCode(party.qr_code);
  await door.tapButton('Check in');
  await waitForNotification(owner, 'Ember Nights is full');

  await door.tapButton('Search guests');
  await door.getField('Name or invite code').fill('kofi');
  await door.tapButton('Check in Kofi Mensah');
  await door.tapButton('Check in');
  await expect(door.getText('Over capacity')).toBeVisible();
  expect((await event.fetchChanges()).checked_in_headcount).toBe(3);
  await door.tapButton('Check in anyway');

  // A second event_full alert would be delivered before this one.
  await waitForNotification(owner, 'Kofi Mensah arrived');
  await expect(owner.getCapacityBar()).toHaveAttribute('aria-valuenow', '4');
  expect(await listNotifications(owner, 'event_full')).toHaveLength(1);
});
