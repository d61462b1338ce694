import {
  createEvent,
  createEventAtFreeLimit,
  openOfflinePhone,
  openPhone,
  removeMember,
  setMemberRole,
} from './fixtures';

test('a rejected operation becomes a problem, and later changes to other guests are applied', async () => {
  const event = await createEvent();
  const phone = await openOfflinePhone(event);
  phone.addGuest({name: 'Sam\u0000Lee'});
  phone.addAndCheckInGuest({name: 'Ana Ruiz'});

  await phone.restoreConnection();

  expect(phone.state.problems).toMatchObject([
    {cause: 'rejected', failureCode: 'validation_failed'},
  ]);
  expect((await event.fetchChanges()).guests).toMatchObject([
    {name: 'Ana Ruiz', arrived_count: 1},
  ]);
});

describe('an offline add and check-in over the free limit', () => {
  async function addGuestOverFreeLimit() {
    const {event} = await createEventAtFreeLimit();
    const phone = await openOfflinePhone(event);
    const {guestId} = phone.addAndCheckInGuest();
    const checkedInAt = Date.parse(phone.getGuest(guestId)!.checked_in_at!);
    await phone.restoreConnection();
    return {event, phone, guestId, checkedInAt};
  }

  test('is one problem, and is rolled back', async () => {
    const {phone} = await addGuestOverFreeLimit();

    expect(phone.state.problems).toMatchObject([
      {
        guestName: 'Sam Lee',
        failureCode: 'free_limit_reached',
        operations: [{kind: 'guests.create'}, {kind: 'check_ins.create'}],
      },
    ]);
    expect(phone.view.counts).toMatchObject({listedCount: 24, arrivedCount: 0});
  });

  test('stays a problem across an upgrade, a restart and a reconnect', async () => {
    const {event, phone} = await addGuestOverFreeLimit();

    await event.upgradePlan();
    await phone.restartApp();
    await phone.restoreConnection();

    expect(phone.state.problems).toHaveLength(1);
  });

  test('succeeds with its original time when retried after the upgrade', async () => {
    const {event, phone, guestId, checkedInAt} = await addGuestOverFreeLimit();
    await event.upgradePlan();

    phone.engine.retryProblem(phone.state.problems[0].id);
    await phone.synchronizeEvent();

    expect(Date.parse((await event.fetchGuest(guestId)).checked_in_at!)).toBe(
      checkedInAt,
    );
    expect(phone.state.problems).toEqual([]);
  });

  test('is erased from the phone when discarded', async () => {
    const {phone} = await addGuestOverFreeLimit();

    phone.engine.discardProblem(phone.state.problems[0].id);
    await phone.restartApp();

    expect(phone.state.problems).toEqual([]);
    expect(phone.storage.containsText('Sam Lee')).toBe(false);
  });
});

describe('a rejected edit', () => {
  async function rejectEdit() {
    const {event, guest} = await createEventAtFreeLimit();
    const phone = await openPhone(event);
    phone.updateGuest(guest.id, {plus_ones: 5});
    await phone.synchronizeEvent();
    return {event, guest, phone};
  }

  test('holds later edits to the same guest', async () => {
    const {event, guest, phone} = await rejectEdit();

    phone.updateGuest(guest.id, {note: 'Table 4'});
    await phone.synchronizeEvent();

    expect(phone.state.problems[0].operations).toHaveLength(2);
    expect((await event.fetchGuest(guest.id)).note).toBe('');
  });

  test('holds neither a check-in nor its undo', async () => {
    const {event, guest, phone} = await rejectEdit();

    const checkIn = phone.checkInGuest(guest.id);
    await phone.synchronizeEvent();
    expect((await event.fetchGuest(guest.id)).arrived_count).toBe(2);

    phone.engine.undoCheckIn(checkIn);
    await phone.synchronizeEvent();
    expect((await event.fetchGuest(guest.id)).arrived_count).toBe(0);
  });

  test('holds a deletion together with its undos', async () => {
    const {guest, phone} = await rejectEdit();
    phone.checkInGuest(guest.id);

    phone.deleteGuest(guest.id);
    await phone.synchronizeEvent();
    phone.engine.discardAllProblems();

    expect(phone.getGuest(guest.id)).toMatchObject({
      arrived_count: 2,
      deleted_at: null,
    });
  });
});

test('a rejected check-in holds its undo, and both are retried in order', async () => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const member = await event.addMember('door');
  const phone = await openOfflinePhone(event, member);
  phone.engine.undoCheckIn(phone.checkInGuest(guest.id));
  await setMemberRole(event, member, 'promoter', [event.mainListId]);
  await phone.restoreConnection();
  expect(phone.state.problems[0].operations).toHaveLength(2);

  await setMemberRole(event, member, 'door');
  phone.engine.retryAllProblems();
  await phone.synchronizeEvent();

  expect((await event.fetchGuest(guest.id)).check_ins).toMatchObject([
    {undone_by: member.id},
  ]);
});

test.each<[string, typeof removeMember]>([
  [
    'demoted',
    (event, member) =>
      setMemberRole(event, member, 'promoter', [event.mainListId]),
  ],
  ['removed', removeMember],
])(
  'a check-in whose reply was lost is no problem after its user is %s',
  async (_, changeMembership) => {
    const event = await createEvent();
    const guest = await event.addGuest();
    const member = await event.addMember('door');
    const phone = await openPhone(event, member);
    phone.network.injectFault('lost_reply', 'sync');
    phone.checkInGuest(guest.id);
    await phone.waitUntilIdle();

    await changeMembership(event, member);
    await phone.restoreConnection();

    expect(phone.state.problems).toEqual([]);
    expect(phone.storage.findKeys(/outbox/)).toEqual([]);
  },
);
