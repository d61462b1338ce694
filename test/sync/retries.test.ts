import type {EventPhone} from '../support/eventPhone';
import {SERVER_ERROR} from '../support/simulatedNetwork';
import type {Fault} from '../support/simulatedNetwork';
import {waitUntil} from '../support/waitUntil';
import {
  advanceSeconds,
  createEvent,
  installFakeTimers,
  openPhone,
  SHORT_RETRY_DELAYS_MS,
} from './fixtures';

async function openPhoneWithFailingSend(fault: Fault) {
  const event = await createEvent();
  installFakeTimers();
  const phone = await openPhone(event);
  phone.network.injectFault(fault, 'sync');
  phone.addGuest();
  return phone;
}

async function openPhoneWithExhaustedRetries() {
  const event = await createEvent();
  const phone = await openPhone(event, event.owner, newPhone => {
    newPhone.timing = {retryDelaysMs: SHORT_RETRY_DELAYS_MS};
  });
  phone.network.injectFault(SERVER_ERROR, 'sync');
  phone.addAndCheckInGuest();
  await waitUntil(() => phone.state.problems.length > 0);
  return phone;
}

test('a failed send is retried five times, backing off from 2 s to 60 s', async () => {
  const phone = await openPhoneWithFailingSend(SERVER_ERROR);

  await advanceSeconds(phone, 180);

  const sendTimes = phone.network
    .getRequests('sync')
    .map(request => request.startedAt);
  const delaysMs = sendTimes
    .slice(1)
    .map((time, index) => time - sendTimes[index]);
  expect(delaysMs).toEqual([2_000, 5_000, 12_000, 30_000, 60_000]);
  expect(phone.state.problems).toMatchObject([
    {guestName: 'Sam Lee', cause: 'retries_exhausted'},
  ]);
});

test.each([408, 429, 500])('status %d is retried', async status => {
  const phone = await openPhoneWithFailingSend({...SERVER_ERROR, status});

  await advanceSeconds(phone, 2);

  expect(phone.network.getRequests('sync')).toHaveLength(2);
});

test.each([403, 404, 422])('status %d is a rejection', async status => {
  const phone = await openPhoneWithFailingSend({...SERVER_ERROR, status});

  await advanceSeconds(phone, 2);

  expect(phone.network.getRequests('sync')).toHaveLength(1);
  expect(phone.state.problems).toMatchObject([{cause: 'rejected'}]);
});

test('a flapping connection uses up no retries', async () => {
  const phone = await openPhoneWithFailingSend('unreachable');
  const problemCounts = new Set<number>();
  phone.engine.store.subscribe(state =>
    problemCounts.add(state.problems.length),
  );

  for (let flapCount = 0; flapCount < 10; flapCount++) {
    phone.network.setOnline(false);
    await advanceSeconds(phone, 1);
    phone.network.setOnline(true);
    await advanceSeconds(phone, 1);
  }

  expect([...problemCounts]).toEqual([0]);
});

test('an operation that the server fails to store does not delay other guests', async () => {
  const event = await createEvent();
  installFakeTimers();
  const phone = await openPhone(event);
  const failingGuestId = phone.addGuest();
  phone.network.selectFault = ({operations: [operation]}) => {
    const error = {code: 'internal_error', message: 'simulated failure'};
    const results = [{op_id: operation?.op_id, status: 500, error}];
    return (
      operation?.row.id === failingGuestId && {
        ...SERVER_ERROR,
        status: 200,
        body: JSON.stringify({revision: 0, results}),
      }
    );
  };
  await phone.waitUntilIdle();

  phone.addGuest({name: 'Ana Ruiz'});
  await phone.waitUntilIdle();

  expect((await event.fetchChanges()).guests).toMatchObject([
    {name: 'Ana Ruiz'},
  ]);
  expect(phone.state.pendingChangeCount).toBe(1);
});

describe('a change with exhausted retries', () => {
  test('still counts on the phone', async () => {
    const phone = await openPhoneWithExhaustedRetries();

    expect(phone.view.counts.arrivedCount).toBe(1);
  });

  test('is reported once', async () => {
    const phone = await openPhoneWithExhaustedRetries();

    expect(phone.crashReports).toMatchObject([{tags: {sync_stage: 'send'}}]);
  });

  test.each<[string, (phone: EventPhone) => unknown]>([
    ['a return to the foreground', phone => phone.engine.handleForeground()],
    ['another change succeeds', phone => phone.addGuest({name: 'Ana Ruiz'})],
    ['a reconnect', phone => phone.restoreConnection()],
    [
      'the server answers again',
      async phone => {
        phone.network.injectFault(SERVER_ERROR);
        await phone.engine.refreshEvent(phone.event.id);
        phone.network.clearFaults();
        await phone.engine.refreshEvent(phone.event.id);
      },
    ],
  ])('is sent again after %s', async (_, triggerResend) => {
    const phone = await openPhoneWithExhaustedRetries();
    phone.network.clearFaults();

    await triggerResend(phone);
    await phone.waitUntilIdle();

    expect(phone.state.problems).toEqual([]);
    expect((await phone.event.fetchChanges()).checked_in_headcount).toBe(1);
  });
});
