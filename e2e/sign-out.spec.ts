import {TEST_PASSWORD} from '../test/support/testUser';
import {dumpStorage, quickAddGuest, submitSignIn} from './support/account';
import type {Phone} from './support/phone';
import {createEvent, createUser} from './support/server';
import {expect, test} from './support/test';

async function requestSignOut(phone: Phone) {
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
}

async function submitAccountDeletion(phone: Phone, password: string) {
  await phone.tapButton('Settings');
  await phone.tapButton('Delete account');
  await phone.getField('Password').fill(password);
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');
}

test('sign-out erases the user’s data, token and notifications', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Ada Okafor'});
  const phone = await openPhone({
    user: event.owner,
    deviceState: {notifications: [{title: 'Ada Okafor has arrived'}]},
  });
  await expect.poll(() => dumpStorage(phone)).toContain('Ada Okafor');

  await requestSignOut(phone);

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect
    .poll(() => dumpStorage(phone))
    .not.toMatch(new RegExp(`Ada Okafor|token|${event.owner.id}`));
  expect((await phone.getDeviceState()).notifications).toEqual([]);
});

test('sign-out with an unsent change asks first, and staying keeps the change', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.setOffline(true);
  await quickAddGuest(phone, 'Sam Lee');

  await requestSignOut(phone);
  await expect(phone.getText(/^You’ll lose 1 change /)).toBeVisible();
  await phone.tapButton('Stay signed in');
  await phone.setOffline(false);

  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({total_headcount: 1});
});

test('sign-out with a sync problem asks first, and confirming erases it', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const door = await event.addMember('door');
  const phone = await openPhone({user: door, event});
  await phone.setOffline(true);
  await quickAddGuest(phone, 'Sam Lee');
  await event.owner.api.delete(`/memberships/${door.membershipId}`);
  await phone.setOffline(false);
  await expect(phone.getText(/1 sync problem/)).toBeVisible();

  await requestSignOut(phone);
  await phone.tapButton('Sign out anyway');

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect.poll(() => dumpStorage(phone)).not.toContain('Sam Lee');
});

test('an account sees nothing that an expired session left on the phone', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.setOffline(true);
  await quickAddGuest(phone, 'Sam Lee');
  await event.owner.api.post('/auth/change-password', {
    current_password: TEST_PASSWORD,
    new_password: TEST_PASSWORD,
  });
  await phone.setOffline(false);
  await expect(phone.getText(/^You were signed out/)).toBeVisible();
  // Without the server's list, Events can show only what is cached.
  await phone.page.route('**/events', route => route.abort());

  await submitSignIn(phone, (await createUser()).email);

  await expect(phone.getButton('Try again')).toBeVisible();
  await expect(phone.getText(/Ember Nights|waiting|sync problem/)).toHaveCount(
    0,
  );
});

test('account deletion signs out, erases the phone and deletes owned events for the team', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const doorPhone = await openPhone({
    user: await event.addMember('door'),
    event,
  });
  const phone = await openPhone({user: event.owner});

  await submitAccountDeletion(phone, TEST_PASSWORD);

  await expect(phone.getField('Email')).toBeEmpty();
  await expect.poll(() => dumpStorage(phone)).not.toContain(event.owner.id);
  await expect(doorPhone.getText('You no longer have access')).toBeVisible();
});

test('account deletion with a wrong password shows an inline error', async ({
  openPhone,
}) => {
  const phone = await openPhone({user: await createUser()});

  await submitAccountDeletion(phone, 'not the password');

  await expect(phone.getText('That isn’t your current password')).toBeVisible();
});
