import {CAPTIVE_PORTAL} from '../support/simulatedNetwork';
import type {Fault} from '../support/simulatedNetwork';
import {waitUntil} from '../support/waitUntil';
import {
  advanceSeconds,
  createEvent,
  installFakeTimers,
  openOfflinePhone,
  openPhone,
} from './fixtures';

const PROXY_REFUSAL = {
  status: 403,
  contentType: 'application/json',
  body: '{"error": {"code": 403}}',
};

describe.each<[string, Fault]>([
  ['the server hangs', 'hang'],
  ['a captive portal answers 200', CAPTIVE_PORTAL],
  ['a captive portal answers 401', {...CAPTIVE_PORTAL, status: 401}],
  ['a captive portal answers 404', {...CAPTIVE_PORTAL, status: 404}],
  ['a proxy answers 200 with other JSON', {...PROXY_REFUSAL, status: 200}],
  ['a proxy answers 403 with its own error', PROXY_REFUSAL],
])('when %s', (_, fault) => {
  test('a check-in shows at once, stays queued, and signs nobody out', async () => {
    const event = await createEvent();
    const guest = await event.addGuest();
    installFakeTimers();
    const phone = await openPhone(event);
    phone.network.injectFault(fault);

    phone.checkInGuest(guest.id);
    expect(phone.view.guests.getByCode(guest.qr_code)?.arrived_count).toBe(1);
    phone.engine.refreshEvent(event.id);
    await advanceSeconds(phone, 20);

    expect(phone.state).toMatchObject({pendingChangeCount: 1, problems: []});
    expect(phone.view.counts.arrivedCount).toBe(1);
    expect(phone.session).not.toBeNull();
    expect(phone.crashReports).toEqual([]);
  });
});

test('a resend after a lost reply counts once', async () => {
  const event = await createEvent();
  const guest = await event.addGuest({plus_ones: 3});
  const phone = await openPhone(event);
  phone.network.injectFault('lost_reply', 'sync');

  phone.checkInGuest(guest.id, {admittedCount: 1});
  await phone.waitUntilIdle();
  await phone.engine.refreshEvent(event.id);
  expect(phone.view.counts.arrivedCount).toBe(1);
  await phone.restoreConnection();

  expect(phone.network.getRequests('sync').length).toBeGreaterThan(1);
  expect((await event.fetchGuest(guest.id)).check_ins).toHaveLength(1);
  expect(phone.view.counts.arrivedCount).toBe(1);
  expect(phone.state.problems).toEqual([]);
});

test('a check-in never disappears between its send and its pull', async () => {
  const event = await createEvent();
  const phone = await openPhone(event);
  const arrivedCounts = new Set<number>();
  phone.engine.store.subscribe(() =>
    arrivedCounts.add(phone.view.counts.arrivedCount),
  );

  phone.addAndCheckInGuest();
  await phone.synchronizeEvent();

  expect([...arrivedCounts]).toEqual([1]);
});

test('a change reaches another phone through the socket, without a poll', async () => {
  const event = await createEvent();
  installFakeTimers();
  const [sender, receiver] = [await openPhone(event), await openPhone(event)];

  const {guestId} = sender.addAndCheckInGuest();
  await waitUntil(() => receiver.getGuest(guestId));

  expect(receiver.view.counts.arrivedCount).toBe(1);
});

test.each([
  {socketState: 'down', isSocketBlocked: true, intervalSeconds: 5},
  {socketState: 'up', isSocketBlocked: false, intervalSeconds: 30},
])(
  'polls every $intervalSeconds s while the socket is $socketState',
  async ({isSocketBlocked, intervalSeconds}) => {
    const event = await createEvent();
    installFakeTimers();
    const phone = await openPhone(event);
    phone.network.setSocketBlocked(isSocketBlocked);
    const startedAt = Date.now();

    await advanceSeconds(phone, intervalSeconds);

    const [firstPull] = phone.network.getRequests('changes');
    expect(firstPull.startedAt - startedAt).toBe(intervalSeconds * 1_000);
  },
);

test('a dropped socket reconnects at the next poll', async () => {
  const event = await createEvent();
  installFakeTimers();
  const phone = await openPhone(event);
  phone.network.setSocketBlocked(true);
  await advanceSeconds(phone, 1);
  phone.network.setSocketBlocked(false);
  const messageTypes: string[] = [];
  phone.engine.onServerMessage(message => messageTypes.push(message.type));

  await advanceSeconds(phone, 4);
  await waitUntil(() => messageTypes.length > 0);

  expect(messageTypes[0]).toBe('ready');
});

test('an offline phone makes no request', async () => {
  const event = await createEvent();
  installFakeTimers();
  const phone = await openOfflinePhone(event);

  phone.addGuest();
  await phone.restartApp();
  await advanceSeconds(phone, 10);

  expect(phone.network.requests).toEqual([]);
  expect(phone.syncStatus.isStale).toBe(true);
});

test('an online phone is stale after 45 s without a successful pull', async () => {
  const event = await createEvent();
  installFakeTimers();
  const phone = await openPhone(event);
  phone.network.injectFault('unreachable');

  await advanceSeconds(phone, 40);
  expect(phone.syncStatus.isStale).toBe(false);
  await advanceSeconds(phone, 10);
  expect(phone.syncStatus.isStale).toBe(true);
});

test('a request that hangs on a lost network does not delay the send after a reconnect', async () => {
  const event = await createEvent();
  installFakeTimers();
  const phone = await openPhone(event);
  phone.network.injectFault('hang');
  const guestId = phone.addGuest();
  phone.engine.refreshEvent(event.id);
  await phone.waitUntilIdle();

  await phone.restoreConnection();

  expect(phone.getGuest(guestId)?.qr_code).toHaveLength(21);
});

test('a long outbox is sent in order, in batches of 25', async () => {
  const event = await createEvent();
  await event.upgradePlan();
  const phone = await openOfflinePhone(event);
  const guestIds = phone.addNumberedGuests(110);
  await phone.restartApp();

  await phone.restoreConnection();

  const batches = phone.network
    .getRequests('sync')
    .map(request => request.operations);
  expect(batches.map(batch => batch.length)).toEqual([25, 25, 25, 25, 10]);
  expect(batches.flat().map(operation => operation.row.id)).toEqual(guestIds);
});
