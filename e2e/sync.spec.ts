import type {Guest} from '../src/types/entities';
import type {TestEvent} from '../test/support/testEvent';
import type {Phone} from './support/phone';
import {createEvent} from './support/server';
import {addAndCheckInGuest, blockServer} from './support/sync';
import {expect, test} from './support/test';

/** Ends on Sync problems. Returns the time of the rejected check-in. */
async function addGuestOverFreeLimit(phone: Phone, event: TestEvent) {
  await phone.setOffline(true);
  for (const plusOnes of [10, 10, 1]) {
    await event.addGuest({name: 'Ana Ruiz', plus_ones: plusOnes});
  }
  await addAndCheckInGuest(phone, 'Sam Lee');
  const syncRequest = phone.page.waitForRequest(
    request => request.url().endsWith('/sync') && request.method() === 'POST',
  );
  await phone.setOffline(false);
  await phone.tapButton('1 sync problem to review');
  return (await syncRequest).postDataJSON().operations[1].row.checked_in_at;
}

test('a cold start with no server scans from stored data and keeps unsent changes', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({name: 'Ana Ruiz'});
  const phone = await openPhone({user: event.owner, event});
  await blockServer(phone);
  await addAndCheckInGuest(phone, 'Sam Lee');

  await phone.page.reload();
  await phone.openEvent(event.name);
  await expect(phone.getCapacityBar()).toHaveAttribute('aria-valuenow', '1');
  await phone.tapButton('Scan');
  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Check in');
  await expect(phone.getText(/2 waiting$/)).toBeVisible();

  await phone.page.unrouteAll();
  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({checked_in_headcount: 2});
});

test('an offline add over the free limit keeps its check-in time after the upgrade', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  const checkedInAt = await addGuestOverFreeLimit(phone, event);
  await expect(
    phone.getText(/^Added and checked in at \d\d:\d\d$/),
  ).toBeVisible();
  await expect(phone.getText('The free plan holds 24 guests.')).toBeVisible();

  await phone.tapButton('See plan');
  await phone.tapButton(/^Upgrade this event/);
  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({event_details: {event: {plan: 'full'}}});
  await phone.tapButton('Back');
  await phone.tapButton('Try again');

  await expect(phone.getText('No sync problems')).toBeVisible();
  const guest = (await event.fetchChanges()).guests.at(-1) as Guest;
  expect(guest.name).toBe('Sam Lee');
  expect(Date.parse(guest.checked_in_at!)).toBe(Date.parse(checkedInAt));
});

test('a problem is discarded only after a confirmation', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await addGuestOverFreeLimit(phone, event);

  await phone.tapButton('Discard');
  await phone.tapButton('Keep');
  await phone.tapButton('Discard');
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Discard'})
    .click();
  await phone.tapButton('Done');

  await expect(phone.getCapacityBar()).toHaveAttribute('aria-valuenow', '0');
  await expect(phone.getText(/sync problem/)).toBeHidden();
});

test('"Try all again" sends every problem', async ({openPhone}) => {
  const event = await createEvent();
  const member = await event.addMember('door');
  const membershipPath = `/memberships/${member.membershipId}`;
  const phone = await openPhone({user: member, event});
  await phone.setOffline(true);
  await addAndCheckInGuest(phone, 'Sam Lee');
  await addAndCheckInGuest(phone, 'Ana Ruiz');
  await event.owner.api.put(membershipPath, {
    role: 'promoter',
    list_ids: [event.mainListId],
  });
  await phone.setOffline(false);
  await phone.tapButton('2 sync problems to review');
  await expect(phone.getText('Your role doesn’t allow this.')).toHaveCount(2);

  await event.owner.api.put(membershipPath, {role: 'door'});
  await phone.tapButton('Try all again');

  await expect(phone.getText('No sync problems')).toBeVisible();
  expect((await event.fetchChanges()).checked_in_headcount).toBe(2);
});

test('a problem opens from Events after access to its event is gone', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const member = await event.addMember('door');
  const phone = await openPhone({user: member, event});
  await phone.setOffline(true);
  await addAndCheckInGuest(phone, 'Sam Lee');
  await event.owner.api.delete(`/memberships/${member.membershipId}`);

  await phone.setOffline(false);
  await phone.tapButton('Back to events');
  await phone.tapButton('1 sync problem to review');

  await expect(phone.page.getByRole('group', {name: 'Sam Lee'})).toContainText(
    'You no longer have access to this event.',
  );
});

test('a failed save is shown until there is space again', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.setDeviceState({isStorageFull: true});

  await addAndCheckInGuest(phone, 'Sam Lee');
  await expect(phone.getText('Couldn’t save to this phone')).toBeVisible();

  await phone.setDeviceState({isStorageFull: false});
  await expect(phone.getText('Couldn’t save to this phone')).toBeHidden();
});
