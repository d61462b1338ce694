import {createEvent} from '../support/server';
import {
  addAndCheckInGuest,
  getCheckInMark,
  searchGuests,
} from '../support/sync';
import {expect, test} from '../support/test';

test('acceptance check 5: a guest added and checked in offline reaches a second device within 5 s of reconnecting', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const doorPhone = await openPhone({
    user: await event.addMember('door'),
    event,
  });
  const ownerPhone = await openPhone({user: event.owner, event});
  await searchGuests(ownerPhone, 'Sam');

  await doorPhone.setOffline(true);
  await addAndCheckInGuest(doorPhone, 'Sam Lee');
  await expect(
    doorPhone.getText('Offline · 1 change waiting to send'),
  ).toBeVisible();
  await searchGuests(doorPhone, 'Sam');
  await expect(getCheckInMark(doorPhone)).toBeVisible();
  expect((await event.fetchChanges()).guests).toEqual([]);

  await doorPhone.setOffline(false);

  await expect(ownerPhone.getText('Sam Lee')).toBeVisible({timeout: 5_000});
  await expect(getCheckInMark(ownerPhone)).toBeVisible();
  await expect(doorPhone.getText(/waiting/)).toBeHidden();
});
