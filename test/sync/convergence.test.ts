import fc from 'fast-check';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {Guest, Operation} from '../../src/types/entities';
import type {EventPhone} from '../support/eventPhone';
import {createEvent, DAY_MS, killPhones, openPhone} from './fixtures';
import {actionArbitrary, performAction} from './randomActions';
import type {Action, ExpectedOperation} from './randomActions';
import {computeExpectedGuests, summarizeGuest} from './referenceModel';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 15);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => index + 1);
const INITIAL_GUEST_COUNT = 3;

const stepsArbitrary = fc.array(
  fc.record({phoneIndex: fc.nat(2), action: actionArbitrary}),
  {
    minLength: 20,
    maxLength: 80,
    size: 'max',
  },
);

/** The door phone's edits and deletions are rejected, as is anything over the free limit. */
async function openThreePhones() {
  const event = await createEvent({capacity: 10});
  const users = [
    event.owner,
    await event.addMember('manager'),
    await event.addMember('door'),
  ];
  return Promise.all(
    users.map((user, index) =>
      openPhone(event, user, phone => {
        phone.timing = {retryDelaysMs: [2, 4, 8, 16, 32]};
        phone.clockSkewMs = (index - 1) * DAY_MS;
        phone.network.maxPageSize = 1 + 2 * index;
      }),
    ),
  );
}

async function synchronizePhones(phones: EventPhone[]) {
  await Promise.all(phones.map(phone => phone.restoreConnection()));
  await Promise.all(phones.map(phone => phone.synchronizeEvent()));
}

async function performSteps(
  phones: EventPhone[],
  steps: {phoneIndex: number; action: Action}[],
) {
  const expectedOperations: ExpectedOperation[] = phones[0]
    .addNumberedGuests(INITIAL_GUEST_COUNT)
    .map(rowId => ({kind: 'guests.create', rowId}));
  await synchronizePhones(phones);
  for (const {phoneIndex, action} of steps) {
    expectedOperations.push(
      ...(await performAction(phones[phoneIndex], action)),
    );
    await yieldToEventLoop();
  }
  await synchronizePhones(phones);
  return expectedOperations;
}

function removeDuplicates(operations: Operation[]) {
  return [
    ...new Map(
      operations.map(operation => [operation.op_id, operation]),
    ).values(),
  ];
}

function getAcceptedOperations(phones: EventPhone[]) {
  return removeDuplicates(
    phones
      .flatMap(phone => phone.network.getRequests('sync'))
      .flatMap(({operations, results}) =>
        operations.filter((_, index) => results[index]?.status === 200),
      ),
  );
}

function indexGuests(
  guests: readonly Guest[],
  convertGuest: (guest: Guest) => object,
) {
  return Object.fromEntries(
    guests.map(guest => [guest.id, convertGuest(guest)]),
  );
}

function expectNoLostOperation(
  phones: EventPhone[],
  expectedOperations: ExpectedOperation[],
) {
  const operations = removeDuplicates([
    ...getAcceptedOperations(phones),
    ...phones
      .flatMap(phone => phone.state.problems)
      .flatMap(problem => problem.operations),
  ]);
  expect(operations.map(({kind, row}) => `${kind} ${row.id}`).sort()).toEqual(
    expectedOperations.map(({kind, rowId}) => `${kind} ${rowId}`).sort(),
  );
}

async function expectConvergence(phones: EventPhone[]) {
  const changes = await phones[0].event.fetchChanges();
  const serverGuests = changes.guests.filter(guest => 'name' in guest);
  const expectedGuests = computeExpectedGuests(getAcceptedOperations(phones));
  const recount = {listedCount: 0, arrivedCount: 0};
  for (const guest of Object.values(expectedGuests)) {
    recount.listedCount += guest.listedCount;
    recount.arrivedCount += guest.arrivedCount;
  }

  expect(indexGuests(serverGuests, summarizeGuest)).toEqual(expectedGuests);
  expect({
    listedCount: changes.total_headcount,
    arrivedCount: changes.checked_in_headcount,
  }).toEqual(recount);
  for (const phone of phones) {
    // A problem's held changes stay on screen until it is discarded.
    phone.engine.discardAllProblems();
    expectPhoneState(phone, serverGuests, recount);
    phone.network.setOnline(false);
    await phone.restartApp();
    expectPhoneState(phone, serverGuests, recount);
    expect(phone.storage.findKeys(/outbox/)).toEqual([]);
  }
}

function expectPhoneState(
  {view}: EventPhone,
  expectedGuests: Guest[],
  expectedCounts: object,
) {
  const guests = [
    ...view.guests.getListedGuests(),
    ...view.guests.getGuestsWithCheckIns(),
  ];
  // Door staff do not receive link tokens.
  const omitLinkToken = (guest: Guest) => ({...guest, link_token: null});
  expect(indexGuests(guests, omitLinkToken)).toEqual(
    indexGuests(expectedGuests, omitLinkToken),
  );
  expect(view.counts).toMatchObject(expectedCounts);
}

// A seed fixes the actions. The order in which concurrent requests arrive varies between runs.
test.each(SEEDS)(
  'three phones converge on the server’s state and lose no operation (seed %d)',
  seed =>
    fc.assert(
      fc
        .asyncProperty(stepsArbitrary, async steps => {
          const phones = await openThreePhones();
          const expectedOperations = await performSteps(phones, steps);

          expectNoLostOperation(phones, expectedOperations);
          await expectConvergence(phones);
        })
        .afterEach(killPhones),
      {seed, numRuns: 1, unbiased: true, endOnFailure: true},
    ),
);
