import type {EventPhone} from '../support/eventPhone';
import {TestEvent} from '../support/testEvent';
import {waitUntil} from '../support/waitUntil';
import {
  createEvent,
  DAY_MS,
  failAfterPages,
  launchPhone,
  openOfflinePhone,
  openPhone,
  PAST_SCHEDULE,
} from './fixtures';

function patchStoredHeader(phone: EventPhone, fields: object) {
  const [key] = phone.storage.findKeys(/header$/);
  const header = JSON.parse(phone.storage.values.get(key)!);
  phone.storage.values.set(key, JSON.stringify({...header, ...fields}));
}

describe('a first download that stops at 50 of 120 guests', () => {
  async function interruptDownload() {
    const event = await createEvent();
    await event.upgradePlan();
    const ownerPhone = await openPhone(event);
    const guestIds = ownerPhone.addNumberedGuests(120);
    await ownerPhone.synchronizeEvent();
    const phone = await launchPhone(event, event.owner, newPhone =>
      failAfterPages(newPhone, {pageCount: 1, pageSize: 50}),
    );
    await phone.waitForView();
    return {phone, missingCode: ownerPhone.getGuest(guestIds[99])!.qr_code!};
  }

  test('reports its progress, and shows the server’s totals', async () => {
    const {phone, missingCode} = await interruptDownload();

    expect(phone.view.guests.getByCode(missingCode)).toBeUndefined();
    expect(phone.view.download).toEqual({
      loadedGuestCount: 50,
      totalGuestCount: 120,
    });
    expect(phone.view.counts.listedCount).toBe(120);
  });

  test('resumes from its cursor after a restart', async () => {
    const {phone, missingCode} = await interruptDownload();
    phone.network.requests = [];

    await phone.restartApp();
    await phone.restoreConnection();

    expect(
      phone.network.getRequests('changes').map(request => request.since),
    ).not.toContain(0);
    expect(phone.view.guests.getByCode(missingCode)?.name).toBe('Guest 100');
    expect(phone.getGuestNames()).toHaveLength(120);
    expect(phone.view.download).toBeNull();
  });
});

test('an accepted check-in stays visible when the pull stops before its guest’s page', async () => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone(event);
  phone.network.injectFault('unreachable', 'changes');
  phone.checkInGuest(guest.id);
  await phone.waitUntilIdle();
  await event.addGuest({name: 'Ana Ruiz'});
  await event.owner.api.patch(`${event.path}/guests/${guest.id}`, {
    note: 'Table 4',
  });

  failAfterPages(phone, {pageCount: 1, pageSize: 1});
  await phone.synchronizeEvent();

  expect(phone.getGuestNames()).toContain('Ana Ruiz');
  expect(phone.getGuest(guest.id)).toMatchObject({arrived_count: 1, note: ''});
});

test('a first download that fails is an error, not an empty event', async () => {
  const event = await createEvent();

  const phone = await launchPhone(event, event.owner, newPhone =>
    newPhone.network.injectFault('unreachable', 'changes'),
  );
  await phone.synchronizeEvent();

  expect(phone.state.events[event.id]).toEqual({
    status: 'failed',
    failureCode: 'network_error',
  });
});

test('a current event downloads by itself, and a past one when it is opened', async () => {
  const event = await createEvent();
  const pastEvent = await TestEvent.createEvent(event.owner, PAST_SCHEDULE);
  const phone = await launchPhone(event);

  await phone.waitForView();
  expect(phone.state.events[pastEvent.id]).toBeUndefined();

  phone.engine.openEvent(pastEvent.id);
  await waitUntil(() => phone.findView(pastEvent.id));
});

test('a change to a past event updates its summary without downloading it', async () => {
  const event = await createEvent();
  const pastEvent = await TestEvent.createEvent(event.owner, PAST_SCHEDULE);
  const phone = await openPhone(event);
  const {eventList} = phone.state;

  await pastEvent.addGuest();
  await waitUntil(() => phone.state.eventList !== eventList);

  expect(phone.state.events[pastEvent.id]).toBeUndefined();
});

test('an accepted change to a past event leaves the outbox without the event being opened', async () => {
  const phone = await openPhone(await createEvent(PAST_SCHEDULE));
  phone.network.injectFault('unreachable', 'changes');
  phone.addGuest();
  await phone.waitUntilIdle();
  await phone.killApp();
  phone.network.clearFaults();

  await phone.launchApp();
  await phone.waitUntilIdle();

  expect(phone.storage.findKeys(/outbox/)).toEqual([]);
});

test.each([
  [
    'is older than the purge of tombstones',
    {syncedAt: Date.now() - 31 * DAY_MS},
  ],
  ['is ahead of a restored database', {cursor: Number.MAX_SAFE_INTEGER}],
  ['has another sync epoch', {syncEpoch: 'epoch-before-the-restore'}],
])('a replica that %s is replaced', async (_, headerFields) => {
  const event = await createEvent();
  await event.addGuest();
  const phone = await openOfflinePhone(event);
  const oldKeys = phone.storage.findKeys(/replicas/);
  patchStoredHeader(phone, headerFields);

  await phone.restartApp();
  await phone.restoreConnection();

  expect(phone.getGuestNames()).toEqual(['Sam Lee']);
  expect(oldKeys.filter(key => phone.storage.values.has(key))).toEqual([]);
});

test('a pull without changes keeps the identity of the view', async () => {
  const event = await createEvent();
  await event.addGuest();
  const phone = await openPhone(event);
  const {view} = phone;

  await phone.engine.refreshEvent(event.id);

  expect(phone.view).toBe(view);
});
