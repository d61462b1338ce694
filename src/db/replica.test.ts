import {
  buildCheckIn,
  buildGuest,
  TEST_TIME,
} from '../../test/support/eventView';
import {MemoryStorage} from '../../test/support/memoryStorage';
import {Replica} from './replica';

const GUESTS = Array.from({length: 1_010}, (_, index) =>
  buildGuest({name: `Guest ${index}`, note: `Note ${index}.`}),
);
const [FIRST_ARRIVAL, SECOND_ARRIVAL] = [GUESTS[0], GUESTS[500]].map(guest =>
  buildGuest({...guest, check_ins: [buildCheckIn()]}),
);

function buildPage(guests) {
  return {guests, server_time: TEST_TIME, event_details: {event: {}}};
}

async function storeReplica() {
  const storage = new MemoryStorage();
  const handle = storage.openHandle(new AbortController().signal);
  await Replica.createFromPage('', buildPage(GUESTS)).writeChanges(handle);
  const loadReplica = () => Replica.loadFromStorage(handle, '');

  /** Applies and stores each page in turn, in one launch of the app. */
  async function storePages(...pages) {
    const replica = await loadReplica();
    for (const guests of pages) {
      replica.applyPage(buildPage(guests));
      await replica.writeChanges(handle);
    }
  }
  return {storage, loadReplica, storePages};
}

test('first check-ins of guests from two shards write one shard and the header', async () => {
  const {storage, storePages} = await storeReplica();
  storage.onWrite = jest.fn();

  await storePages([FIRST_ARRIVAL, SECOND_ARRIVAL]);

  expect(storage.onWrite.mock.calls.flat(2)).toHaveLength(2);
});

test('a checked-in guest loads once, with the check-in', async () => {
  const {loadReplica, storePages} = await storeReplica();
  await storePages([FIRST_ARRIVAL]);

  const {guests} = await loadReplica();

  expect(guests.getGuest(FIRST_ARRIVAL.id)).toEqual(FIRST_ARRIVAL);
  expect(guests.guestCount).toBe(GUESTS.length);
});

describe.each([
  ['an edit', {...FIRST_ARRIVAL, note: ''}],
  ['a tombstone', {id: FIRST_ARRIVAL.id, deleted_at: TEST_TIME}],
])(
  '%s after a check-in erases every stored copy of the old row',
  (_, change) => {
    test('in the same launch', async () => {
      const {storage, storePages} = await storeReplica();

      await storePages([FIRST_ARRIVAL], [change]);

      expect(storage.containsText(FIRST_ARRIVAL.note)).toBe(false);
    });

    test('in a later launch', async () => {
      const {storage, storePages} = await storeReplica();
      await storePages([FIRST_ARRIVAL]);

      await storePages([change]);

      expect(storage.containsText(FIRST_ARRIVAL.note)).toBe(false);
    });
  },
);
