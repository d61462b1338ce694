import {
  advanceSeconds,
  createEvent,
  installFakeTimers,
  launchPhone,
  openOfflinePhone,
  openPhone,
} from './fixtures';

async function openPhoneWithPendingCheckIn() {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openOfflinePhone(event);
  const checkIn = phone.checkInGuest(guest.id);
  await phone.waitUntilIdle();
  return {event, guest, phone, checkIn};
}

test('a cold start without a network shows the event and the waiting changes', async () => {
  const {phone} = await openPhoneWithPendingCheckIn();
  phone.addAndCheckInGuest({name: 'Ana Ruiz'});

  await phone.restartApp();

  expect(phone.state).toMatchObject({
    isOnline: false,
    pendingChangeCount: 2,
    eventList: {status: 'ready'},
  });
  expect(phone.getGuestNames()).toEqual(['Ana Ruiz', 'Sam Lee']);
  expect(phone.view.counts.arrivedCount).toBe(2);
});

test('a kill after any write of a send and a paged pull loses nothing', async () => {
  const {event, phone} = await openPhoneWithPendingCheckIn();
  await event.addGuest({name: 'Ana Ruiz'});
  await event.addGuest({name: 'Ben Castillo'});
  const snapshots: Map<string, string>[] = [];
  phone.storage.onWrite = () => snapshots.push(new Map(phone.storage.values));
  phone.network.maxPageSize = 1;
  await phone.restoreConnection();
  await phone.killApp();

  expect(snapshots.length).toBeGreaterThan(4);
  for (const snapshot of snapshots) {
    const restartedPhone = await launchPhone(event, event.owner, newPhone => {
      newPhone.storage.values = snapshot;
      newPhone.network.setOnline(false);
    });
    await restartedPhone.waitForView();
    expect(restartedPhone.view.counts.arrivedCount).toBe(1);

    await restartedPhone.restoreConnection();
    expect(restartedPhone.view.counts).toMatchObject({
      arrivedCount: 1,
      listedCount: 3,
    });
    expect(restartedPhone.storage.findKeys(/outbox/)).toEqual([]);
  }
});

describe.each([
  ['guest shard', /replicas.*\/0$/],
  ['replica header', /header$/],
  ['event list', /events$/],
  ['clock offset', /clock$/],
])('a corrupt %s', (_, keyPattern) => {
  test.each(['{"trunca', '[{}]'])(
    '(%s) is fetched again, and the outbox survives',
    async value => {
      const {event, phone} = await openPhoneWithPendingCheckIn();
      await phone.killApp();
      expect(phone.storage.findKeys(keyPattern)).toHaveLength(1);
      phone.storage.overwriteValues(keyPattern, value);

      await phone.launchApp();
      await phone.restoreConnection();
      phone.addGuest({name: 'Ana Ruiz'});

      expect(phone.getGuestNames()).toEqual(['Ana Ruiz', 'Sam Lee']);
      expect((await event.fetchChanges()).checked_in_headcount).toBe(1);
    },
  );
});

describe('with full storage', () => {
  test('the failed save is shown, and is repeated once there is space', async () => {
    installFakeTimers();
    const {phone} = await openPhoneWithPendingCheckIn();
    phone.storage.isFull = true;

    phone.addGuest({name: 'Ana Ruiz'});
    await advanceSeconds(phone, 5);
    expect(phone.state.hasStorageFailure).toBe(true);

    phone.storage.isFull = false;
    await advanceSeconds(phone, 5);
    expect(phone.state.hasStorageFailure).toBe(false);
    await phone.restartApp();
    expect(phone.state.pendingChangeCount).toBe(2);
  });

  test('changes are still sent', async () => {
    const {event, phone} = await openPhoneWithPendingCheckIn();
    phone.storage.isFull = true;

    phone.addAndCheckInGuest({name: 'Ana Ruiz'});
    await phone.restoreConnection();

    expect((await event.fetchChanges()).checked_in_headcount).toBe(2);
    expect(phone.view.counts.arrivedCount).toBe(2);
  });
});

describe('an unreadable outbox chunk', () => {
  test('is loaded in its original order once it can be read', async () => {
    installFakeTimers();
    const {event, guest, phone, checkIn} = await openPhoneWithPendingCheckIn();
    await advanceSeconds(phone, 1);
    phone.storage.unreadableKeyPattern = /outbox/;
    await phone.restartApp();
    phone.engine.undoCheckIn(checkIn);

    phone.storage.unreadableKeyPattern = null;
    await advanceSeconds(phone, 5);
    await phone.restoreConnection();

    expect(phone.state).toMatchObject({
      hasUnreadableChanges: false,
      problems: [],
    });
    expect((await event.fetchGuest(guest.id)).check_ins).toMatchObject([
      {undone_by: event.owner.id},
    ]);
  });

  test.each(['[{"sequ', '[{}]'])(
    '(%s) is shown until it is discarded, and costs no other change',
    async value => {
      const {phone} = await openPhoneWithPendingCheckIn();
      phone.storage.overwriteValues(/outbox/, value);
      await phone.restartApp();
      phone.addGuest({name: 'Ana Ruiz'});
      expect(phone.state.hasUnreadableChanges).toBe(true);

      phone.engine.discardUnreadableChanges();
      await phone.restartApp();

      expect(phone.state).toMatchObject({
        hasUnreadableChanges: false,
        hasStorageFailure: false,
        pendingChangeCount: 1,
      });
    },
  );
});

test('nothing is written after the user’s data is erased', async () => {
  const event = await createEvent();
  const phone = await openPhone(event);
  phone.addAndCheckInGuest();
  phone.engine.refreshEvent(event.id);

  await phone.engine.eraseUserData();
  phone.addGuest();
  await phone.engine.refreshEvent(event.id);
  await phone.waitUntilIdle();

  expect(phone.storage.findKeys(/users/)).toEqual([]);
});

test('a tombstone erases its guest from storage', async () => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone(event);

  await event.owner.api.delete(`${event.path}/guests/${guest.id}`);
  await phone.synchronizeEvent();

  expect(phone.storage.containsText(guest.id)).toBe(false);
});

test('a check-in rewrites only the last shard', async () => {
  const event = await createEvent();
  await event.upgradePlan();
  const phone = await openPhone(event);
  const [guestId] = phone.addNumberedGuests(201);
  await phone.synchronizeEvent();
  phone.storage.overwriteValues(/replicas.*\/0$/, 'unchanged shard');

  const {checkInId} = phone.checkInGuest(guestId);
  await phone.synchronizeEvent();

  expect(phone.storage.containsText(checkInId)).toBe(true);
  expect(phone.storage.containsText('unchanged shard')).toBe(true);
});
