import {generateEmail} from '../test/support/testUser';
import {
  CODE_PATTERN,
  dumpStorage,
  submitSignUp,
  waitForMailedCode,
} from './support/account';
import {createEvent, createUser} from './support/server';
import {inviteAddress, openMember} from './support/team';
import {expect, test} from './support/test';

test('an invited promoter signs up, joins, fills their list and is stopped at its capacity', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addList('Kai’s list', 3);
  const email = generateEmail();
  const ownerPhone = await openPhone({user: event.owner, event});
  await ownerPhone.tapButton('Team');
  await ownerPhone.tapButton('Invite a team member');
  await ownerPhone.getField('Email').fill(email);
  await ownerPhone.selectOption(/^Promoter/);
  await ownerPhone.page.getByRole('checkbox', {name: 'Kai’s list'}).click();
  await ownerPhone.tapButton('Send invitation');
  await ownerPhone.tapButton('Done');

  const phone = await openPhone();
  await submitSignUp(phone, email);
  await phone.tapButton('Accept');
  await phone
    .getField('Join code')
    .fill((await waitForMailedCode(email)).toLowerCase());
  await phone.tapButton('Join the team');
  await expect(ownerPhone.getButton(/^Kai Nakamura Kai’s list/)).toBeVisible();

  await phone.tapButton('Quick add');
  for (const line of ['Sam Lee +1', 'Ada Okafor', 'Ben Castillo']) {
    await expect(phone.getField('Guest name')).toBeEmpty();
    await phone.getField('Guest name').fill(line);
    await phone.tapButton('Add');
  }

  await expect(phone.getText('No room on this list')).toBeVisible();
  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({total_headcount: 3});
});

test('an invitation appears on an open Events screen, and a wrong code is refused inline', async ({
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone({user});
  await expect(phone.getText('No events yet – create one')).toBeVisible();

  await inviteAddress(await createEvent(), user.email);
  await phone.tapButton('Accept');
  await phone.getField('Join code').fill('0000 0000');
  await phone.tapButton('Join the team');

  await expect(phone.getText('That code isn’t right')).toBeVisible();
});

test('a declined invitation leaves the owner’s open Team screen', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const user = await createUser();
  await inviteAddress(event, user.email);
  const ownerPhone = await openPhone({user: event.owner, event});
  await ownerPhone.tapButton('Team');
  await expect(ownerPhone.getText(user.email)).toBeVisible();
  const phone = await openPhone({user});

  await phone.tapButton('Decline');
  await phone.tapButton('Decline invitation');

  await expect(phone.getButton('Accept')).toBeHidden();
  await expect(ownerPhone.getText('Just you so far')).toBeVisible();
});

test('the owner copies and shares the mailed join code', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const {invited_email} = await inviteAddress(event);
  const joinCode = await waitForMailedCode(invited_email);
  const phone = await openPhone({user: event.owner, event});
  await openMember(phone, invited_email);

  await phone.tapButton('Share');
  await phone.tapButton('Copy');

  expect(await phone.getDeviceState()).toMatchObject({
    clipboardText: joinCode,
    shares: [{message: expect.stringContaining(joinCode)}],
  });
});

test('sending a new code replaces the one on screen', async ({openPhone}) => {
  const event = await createEvent();
  const {invited_email} = await inviteAddress(event);
  const firstCode = await waitForMailedCode(invited_email);
  const phone = await openPhone({user: event.owner, event});
  await openMember(phone, invited_email);

  await phone.tapButton('Send a new code');

  await expect(phone.getText(CODE_PATTERN)).not.toHaveText(firstCode);
});

test('a revoked invitation leaves the team', async ({openPhone}) => {
  const event = await createEvent();
  const {invited_email} = await inviteAddress(event);
  const phone = await openPhone({user: event.owner, event});
  await openMember(phone, invited_email);

  await phone.tapButton('Revoke invitation');
  await phone.tapButton('Revoke');

  await expect(phone.getText('Just you so far')).toBeVisible();
});

test('a role change reaches the member’s open screen and erases what they may no longer see', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addList('Press');
  await event.addGuest({name: 'Ada Okafor'});
  const manager = await event.addMember('manager');
  const phone = await openPhone({user: manager, event});
  await expect.poll(() => dumpStorage(phone)).toContain('Ada Okafor');
  const ownerPhone = await openPhone({user: event.owner, event});

  await openMember(ownerPhone, manager.display_name);
  await ownerPhone.selectOption(/^Promoter/);
  await ownerPhone.page.getByRole('checkbox', {name: 'Press'}).click();
  await ownerPhone.tapButton('Save');

  await expect(phone.getButton('Scan')).toBeHidden();
  await expect(phone.getText('Main list')).toBeHidden();
  await expect(phone.getText('Press')).toBeVisible();
  await expect.poll(() => dumpStorage(phone)).not.toContain('Ada Okafor');
});

test('a removal closes the event on the member’s phone and erases it', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Ada Okafor'});
  const door = await event.addMember('door');
  const phone = await openPhone({user: door, event});
  await expect.poll(() => dumpStorage(phone)).toContain('Ada Okafor');
  const ownerPhone = await openPhone({user: event.owner, event});

  await openMember(ownerPhone, door.display_name);
  await ownerPhone.tapButton('Remove from team');
  await ownerPhone.tapButton('Remove');

  await expect(phone.getText('You no longer have access')).toBeVisible();
  await expect.poll(() => dumpStorage(phone)).not.toContain('Ada Okafor');
});

test('a member who leaves returns to Events without the event', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: await event.addMember('door'), event});

  await phone.tapButton('More');
  await phone.tapButton('Leave event');
  await phone.tapButton('Leave');

  await expect(phone.getText('No events yet – create one')).toBeVisible();
});
