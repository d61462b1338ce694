import {signInUser, TEST_PASSWORD} from '../support/testUser';
import {waitUntil} from '../support/waitUntil';
import {
  createEvent,
  failAfterPages,
  openOfflinePhone,
  openPhone,
  PAST_SCHEDULE,
  removeMember,
  setMemberRole,
} from './fixtures';

const CONTACT = 'sam@example.com';

async function openMemberPhone(role: 'manager' | 'door', schedule = {}) {
  const event = await createEvent(schedule);
  await event.addGuest({name: 'Ana Ruiz'});
  await event.addGuest({contact: CONTACT});
  const member = await event.addMember(role);
  return {event, member, phone: await openOfflinePhone(event, member)};
}

describe('after a demotion, the phone erases contact details', () => {
  test.each([
    {situation: 'completes', pageCount: Infinity},
    {situation: 'stops after its first page', pageCount: 2},
    {situation: 'fails at once', pageCount: 1},
  ])('when the new download $situation', async ({pageCount}) => {
    const {event, member, phone} = await openMemberPhone('manager');
    expect(phone.storage.containsText(CONTACT)).toBe(true);
    await setMemberRole(event, member, 'door');

    failAfterPages(phone, {pageCount, pageSize: 1});
    phone.network.setOnline(true);
    await phone.synchronizeEvent();

    expect(phone.storage.containsText(CONTACT)).toBe(false);
    expect(phone.view?.details.membership.role).not.toBe('manager');
  });

  test('when storage is too full for the new download', async () => {
    const {event, member, phone} = await openMemberPhone('manager');
    await setMemberRole(event, member, 'door');
    phone.storage.isFull = true;

    await phone.restoreConnection();

    expect(phone.storage.containsText(CONTACT)).toBe(false);
  });

  test('of a past event that is not open', async () => {
    const {event, member, phone} = await openMemberPhone(
      'manager',
      PAST_SCHEDULE,
    );
    await phone.killApp();
    await setMemberRole(event, member, 'door');

    phone.network.setOnline(true);
    await phone.launchApp();
    await phone.waitUntilIdle();

    expect(phone.storage.containsText(CONTACT)).toBe(false);
  });
});

test('after a promotion, the old replica stays in use until the new one is complete', async () => {
  const {event, member, phone} = await openMemberPhone('door');
  await setMemberRole(event, member, 'manager');

  failAfterPages(phone, {pageCount: 2, pageSize: 1});
  phone.network.setOnline(true);
  await phone.synchronizeEvent();
  await phone.restartApp();
  expect(phone.getGuestNames()).toEqual(['Ana Ruiz', 'Sam Lee']);

  await phone.restoreConnection();
  expect(phone.view.details.membership.role).toBe('manager');
  expect(phone.storage.findKeys(/header$/)).toHaveLength(1);
});

test('a guest who is moved off a promoter’s list is erased from that phone', async () => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const otherList = await event.addList('Crew');
  const phone = await openPhone(event, await event.addMember('promoter'));

  await event.owner.api.patch(`${event.path}/guests/${guest.id}`, {
    list_id: otherList.id,
  });
  await phone.synchronizeEvent();

  expect(phone.getGuestNames()).toEqual([]);
  expect(phone.storage.containsText(guest.name)).toBe(false);
});

test('a promoter’s phone erases a lost list of a past event that is not open', async () => {
  const event = await createEvent(PAST_SCHEDULE);
  const guest = await event.addGuest();
  const otherList = await event.addList('Crew');
  const promoter = await event.addMember('promoter');
  const phone = await openPhone(event, promoter);
  await phone.killApp();
  expect(phone.storage.containsText(guest.name)).toBe(true);

  await event.owner.api.put(`/memberships/${promoter.membershipId}`, {
    role: 'promoter',
    list_ids: [otherList.id],
  });
  await phone.launchApp();
  await phone.waitUntilIdle();

  expect(phone.storage.containsText(guest.name)).toBe(false);
});

test('a removed member loses the event, and keeps unsent changes as named problems', async () => {
  const {event, member, phone} = await openMemberPhone('door');
  phone.addGuest({name: 'Ben Castillo'});
  await removeMember(event, member);

  await phone.restoreConnection();

  expect(phone.eventStatus).toBe('no_access');
  expect(phone.state.eventList).toEqual({status: 'ready', summaries: []});
  expect(phone.storage.findKeys(/replicas/)).toEqual([]);
  expect(phone.state.problems).toMatchObject([
    {guestName: 'Ben Castillo', eventName: event.name},
  ]);
});

describe('changes that wait when the session expires', () => {
  async function expireSessionWithPendingChange() {
    const {event, member, phone} = await openMemberPhone('door');
    const guestId = phone.addGuest({name: 'Ben Castillo'});
    const newPassword = 'another password';
    await member.api.post('/auth/change-password', {
      current_password: TEST_PASSWORD,
      new_password: newPassword,
    });
    phone.network.setOnline(true);
    await waitUntil(() => phone.session === null);
    const {session} = await signInUser(
      member.serverUrl,
      member.email,
      newPassword,
    );
    return {event, phone, guestId, session};
  }

  test('are sent after the same user signs in', async () => {
    const {event, phone, guestId, session} =
      await expireSessionWithPendingChange();

    await phone.signIn(session);
    await phone.synchronizeEvent();

    expect((await event.fetchGuest(guestId)).added_by).toBe(session.profile.id);
  });

  test('are neither shown to nor sent as another user', async () => {
    const {event, phone} = await expireSessionWithPendingChange();

    await phone.signIn(event.owner.session);
    await phone.synchronizeEvent();

    expect(phone.getGuestNames()).toEqual(['Ana Ruiz', 'Sam Lee']);
    expect(phone.state.problems).toEqual([]);
  });
});
