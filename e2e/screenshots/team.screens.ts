import {LONGEST_NAME} from '../support/guests';
import {createEvent, createUser, signInSampleUser} from '../support/server';
import {inviteAddress, openMember} from '../support/team';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

const LONG_EMAIL =
  'maximiliana.featherstonehaugh@international-promotions.invalid';

test('team of the sample event', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    event: {name: 'Ember Nights'},
  });
  await phone.tapButton('Team');
  await expect(phone.getText('Noor Rahman')).toBeVisible();
  await captureScreen(phone, 'team/members');

  await phone.tapButton(/^Noor Rahman/);
  await captureScreen(phone, 'team/member');
  await phone.tapButton('Remove from team');
  await captureScreen(phone, 'team/remove');
  await phone.tapButton('Cancel');
  await phone.tapButton('Done');
  await phone.setOffline(true);
  await captureScreen(phone, 'team/offline');
});

test('team while loading, failed and empty', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  const pendingRoute = new Promise(resolve =>
    phone.page.route('**/members', resolve),
  );
  await phone.tapButton('Team');
  await captureScreen(phone, 'team/loading');

  await phone.page.route('**/members', route => route.abort());
  await (await pendingRoute).abort();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'team/error');

  await phone.page.unrouteAll();
  await phone.tapButton('Back');
  await phone.tapButton('Team');
  await expect(phone.getText('Just you so far')).toBeVisible();
  await captureScreen(phone, 'team/empty');
});

test('inviting a promoter', async ({openPhone}) => {
  const event = await createEvent();
  await event.addList('Kai’s list', 20);
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Team');
  await phone.tapButton('Invite a team member');
  await phone.selectOption(/^Promoter/);
  await phone.tapButton('Send invitation');
  await expect(phone.getText('Choose at least one list')).toBeVisible();
  await captureScreen(phone, 'team/invite-errors');

  await phone.getField('Email').fill('kai@example.com');
  await phone.page.getByRole('checkbox', {name: 'Kai’s list'}).click();
  await phone.tapButton('Send invitation');
  await expect(phone.getText(/^Emailed/)).toBeVisible();
  await captureScreen(phone, 'team/join-code');
});

test('team with the longest content and a rejected email', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const lists = [
    await event.addList(LONGEST_NAME),
    await event.addList('Press'),
    await event.addList('Crew'),
  ];
  await event.addMember('promoter', {
    displayName: LONGEST_NAME,
    listIds: lists.map(list => list.id),
  });
  await inviteAddress(event, 'lena@example.com');
  const member = await inviteAddress(event, LONG_EMAIL);
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Team');
  await expect(phone.getText(/^Email not sent/)).toBeVisible();
  await captureScreen(phone, 'team/longest');

  await phone.tapButton(/^maximiliana/);
  await captureScreen(phone, 'team/email-rejected');

  await event.owner.api.delete(`/memberships/${member.id}`);
  await expect(phone.getText('No longer on the team')).toBeVisible();
  await captureScreen(phone, 'team/member-gone');

  await event.owner.api.delete(event.path);
  await expect(phone.getText('You no longer have access')).toBeVisible();
  await captureScreen(phone, 'team/no-access');
});

test('expired join code', async ({openPhone}) => {
  const event = await createEvent();
  const member = await inviteAddress(event, 'jonas@example.com');
  const phone = await openPhone({user: event.owner, event});
  await phone.page.route('**/members', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.members[1].join_code_expires_at = '2020-01-01T00:00:00Z';
    await route.fulfill({response, json});
  });
  await openMember(phone, member.invited_email);
  await captureScreen(phone, 'team/join-code-expired');
});

test('joining and leaving a team', async ({openPhone}) => {
  const user = await createUser('Kai Nakamura');
  const member = await inviteAddress(await createEvent(), user.email);
  const phone = await openPhone({user});
  await expect(phone.getButton('Accept')).toBeVisible();
  await captureScreen(phone, 'team/invitation');

  await phone.tapButton('Accept');
  await phone.getField('Join code').fill('ACDE 3467');
  await phone.tapButton('Join the team');
  await expect(phone.getText('That code isn’t right')).toBeVisible();
  await captureScreen(phone, 'team/join-error');

  await phone.getField('Join code').fill(member.join_code!);
  await phone.tapButton('Join the team');
  await phone.tapButton('More');
  await phone.tapButton('Leave event');
  await captureScreen(phone, 'team/leave');
});
