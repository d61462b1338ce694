import type {EventPhone} from '../support/eventPhone';
import {createEvent, DAY_MS, openOfflinePhone} from './fixtures';

/** The second phone's changes are stamped 10 s after the first one's. */
async function openTwoOfflinePhones() {
  const event = await createEvent();
  const guest = await event.addGuest({plus_ones: 3});
  const earlierPhone = await openOfflinePhone(
    event,
    await event.addMember('manager'),
  );
  const laterPhone = await openOfflinePhone(event);
  laterPhone.clockSkewMs = 10_000;
  return {event, guest, earlierPhone, laterPhone};
}

async function reconnectInOrder(
  firstPhone: EventPhone,
  secondPhone: EventPhone,
) {
  await firstPhone.restoreConnection();
  await secondPhone.restoreConnection();
  await firstPhone.synchronizeEvent();
}

describe('two offline doors', () => {
  test('keep the earlier check-in, even if it arrives last', async () => {
    const {guest, earlierPhone, laterPhone} = await openTwoOfflinePhones();
    earlierPhone.checkInGuest(guest.id);
    laterPhone.checkInGuest(guest.id);
    const expectedTime = Date.parse(
      earlierPhone.getGuest(guest.id)!.checked_in_at!,
    );

    await reconnectInOrder(laterPhone, earlierPhone);

    expect(Date.parse(laterPhone.getGuest(guest.id)!.checked_in_at!)).toBe(
      expectedTime,
    );
    expect(laterPhone.view.counts.arrivedCount).toBe(4);
  });

  test('keep the later check-in after the earlier door undoes its own', async () => {
    const {event, guest, earlierPhone, laterPhone} =
      await openTwoOfflinePhones();
    const earlierCheckIn = earlierPhone.checkInGuest(guest.id);
    laterPhone.checkInGuest(guest.id);
    await reconnectInOrder(earlierPhone, laterPhone);

    earlierPhone.engine.undoCheckIn(earlierCheckIn);
    await earlierPhone.synchronizeEvent();

    expect(await event.fetchGuest(guest.id)).toMatchObject({
      checked_in_by: event.owner.id,
      arrived_count: 4,
    });
  });

  test('add up the parts of a party', async () => {
    const {guest, earlierPhone, laterPhone} = await openTwoOfflinePhones();
    earlierPhone.checkInGuest(guest.id, {admittedCount: 1});
    laterPhone.checkInGuest(guest.id, {admittedCount: 2});

    await reconnectInOrder(earlierPhone, laterPhone);

    expect(earlierPhone.view.counts.arrivedCount).toBe(3);
  });
});

describe('concurrent edits', () => {
  test('to the note and to the tier both survive', async () => {
    const {event, guest, earlierPhone, laterPhone} =
      await openTwoOfflinePhones();
    earlierPhone.updateGuest(guest.id, {note: 'Table 4'});
    laterPhone.updateGuest(guest.id, {tier_id: event.getTierId('VIP')});

    await reconnectInOrder(laterPhone, earlierPhone);

    expect(laterPhone.getGuest(guest.id)).toMatchObject({
      note: 'Table 4',
      tier_id: event.getTierId('VIP'),
    });
  });

  test('to one field keep the later value, even if it arrives first', async () => {
    const {guest, earlierPhone, laterPhone} = await openTwoOfflinePhones();
    earlierPhone.updateGuest(guest.id, {note: 'Table 4'});
    laterPhone.updateGuest(guest.id, {note: 'Table 9'});

    await reconnectInOrder(laterPhone, earlierPhone);

    expect(earlierPhone.getGuest(guest.id)?.note).toBe('Table 9');
  });
});

describe('a guest who is deleted while an offline door admits them', () => {
  async function admitDeletedGuest() {
    const event = await createEvent();
    const guest = await event.addGuest({plus_ones: 1});
    const phone = await openOfflinePhone(event, await event.addMember('door'));
    const checkIn = phone.checkInGuest(guest.id);
    await event.owner.api.delete(`${event.path}/guests/${guest.id}`);
    return {event, guest, phone, checkIn};
  }

  async function pullWithoutSending(phone: EventPhone) {
    phone.network.injectFault('unreachable', 'sync');
    phone.network.setOnline(true);
    await phone.engine.refreshEvent(phone.event.id);
  }

  test('is counted, and marked as deleted', async () => {
    const {event, guest, phone} = await admitDeletedGuest();

    await phone.restoreConnection();

    expect(await event.fetchChanges()).toMatchObject({
      checked_in_headcount: 2,
      total_headcount: 0,
    });
    expect(phone.view.guests.getGuestsWithCheckIns()).toMatchObject([
      {id: guest.id, arrived_count: 2, deleted_at: expect.any(String)},
    ]);
    expect(phone.getGuestNames()).toEqual([]);
  });

  test('still counts if the tombstone arrives before the check-in is sent', async () => {
    const {phone} = await admitDeletedGuest();

    await pullWithoutSending(phone);
    await phone.restartApp();

    expect(phone.view.counts).toMatchObject({arrivedCount: 2, listedCount: 0});
  });

  test('disappears when the unsent check-in is undone', async () => {
    const {guest, phone, checkIn} = await admitDeletedGuest();
    await pullWithoutSending(phone);

    phone.engine.undoCheckIn(checkIn);

    expect(phone.getGuest(guest.id)).toBeUndefined();
  });
});

test('deleting a guest undoes the check-ins that the phone knows of', async () => {
  const event = await createEvent();
  const guest = await event.addGuest();
  await event.checkInGuest(guest.id);
  const phone = await openOfflinePhone(event);

  phone.deleteGuest(guest.id);
  expect(phone.state.pendingChangeCount).toBe(1);
  await phone.restoreConnection();

  expect((await event.fetchChanges()).checked_in_headcount).toBe(0);
});

describe('a later scan does not become the earliest', () => {
  test.each([
    {situation: 'is a day slow', skewAtSyncMs: -DAY_MS},
    {situation: 'is set back a day while offline', skewAtSyncMs: 0},
  ])('on a phone whose clock $situation', async ({skewAtSyncMs}) => {
    const event = await createEvent();
    const guest = await event.addGuest();
    const phone = await openOfflinePhone(
      event,
      await event.addMember('door'),
      newPhone => {
        newPhone.clockSkewMs = skewAtSyncMs;
      },
    );
    await event.checkInGuest(guest.id, {
      checked_in_at: new Date(Date.now() - 60_000).toISOString(),
    });
    phone.clockSkewMs = -DAY_MS;
    await phone.restartApp();

    phone.checkInGuest(guest.id);
    await phone.restoreConnection();

    expect((await event.fetchGuest(guest.id)).checked_in_by).toBe(
      event.owner.id,
    );
  });
});

test('a slow clock keeps its correction after an offline restart', async () => {
  const event = await createEvent();
  const phone = await openOfflinePhone(event, event.owner, newPhone => {
    newPhone.clockSkewMs = -DAY_MS;
  });

  const elapsedMs = DAY_MS / 4;
  phone.clockSkewMs += elapsedMs;
  await phone.restartApp();

  expect((phone.engine.getCurrentTime() - Date.now()) / elapsedMs).toBeCloseTo(
    1,
  );
});

test('edits keep their order on a phone whose clock jumps ahead while offline', async () => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openOfflinePhone(event);
  phone.clockSkewMs = DAY_MS;
  for (let tableNumber = 1; tableNumber <= 20; tableNumber++) {
    phone.updateGuest(guest.id, {note: `Table ${tableNumber}`});
  }

  await phone.restoreConnection();

  expect(phone.getGuest(guest.id)?.note).toBe('Table 20');
});
