import arrivalCases from '../../testdata/arrivals.json';
import limitCases from '../../testdata/headcount_limits.json';
import {assessHeadcountIncrease} from './capacity';
import {GuestCounter} from './counts';
import {applyOperations} from './operations';

// server/apitest/shared_cases_test.go runs the same cases against the SQL rules.

const ERRORS_BY_VERDICT = {
  allowed: null,
  needs_confirmation: null,
  free_limit_exceeded: 'free_limit_reached',
  list_capacity_exceeded: 'list_full',
};

function buildOperations({
  plus_ones,
  check_ins,
  new_plus_ones,
  is_deleted,
}: (typeof arrivalCases)[number]) {
  const operations = [];
  operations.push({kind: 'guests.create', row: {plus_ones}});
  check_ins.forEach(({is_undone, ...fields}, index) => {
    const id = String(index);
    operations.push({kind: 'check_ins.create', row: {...fields, id}});
    if (is_undone) {
      operations.push({kind: 'check_ins.undo', row: {id}});
    }
  });
  if (new_plus_ones !== undefined) {
    operations.push({kind: 'guests.update', row: {plus_ones: new_plus_ones}});
  }
  if (is_deleted) {
    operations.push({kind: 'guests.delete', row: {}});
  }
  return operations.map(operation => ({
    ...operation,
    created_at: '2026-01-09T22:00:00Z',
  }));
}

describe.each(arrivalCases)('$name', testCase => {
  const operations = buildOperations(testCase);

  test('gives the expected counts and time', () => {
    const guest = applyOperations(undefined, operations, 'user');
    const counter = new GuestCounter();
    counter.replaceGuest(undefined, guest);
    const {expected} = testCase;

    expect(counter.getCounts({tiers: [], lists: []})).toMatchObject({
      listedCount: expected.listed_count,
      arrivedCount: expected.arrived_count,
    });
    expect(guest?.checked_in_at ? new Date(guest.checked_in_at) : null).toEqual(
      expected.checked_in_at && new Date(expected.checked_in_at),
    );
  });

  test('is unchanged by applying its operations again', () => {
    const guest = applyOperations(undefined, operations, 'user');

    expect(applyOperations(guest, operations, 'user')).toEqual(guest);
  });
});

test.each(limitCases)('$name', testCase => {
  const attendance = {listedCount: testCase.listed_count};
  const view = {
    details: {
      event: {plan: testCase.plan},
      membership: {role: testCase.role},
      lists: [{id: 'main', capacity: testCase.list_capacity}],
    },
    counts: {...attendance, byList: {main: attendance}},
  };

  const verdict = assessHeadcountIncrease(view, {
    listId: 'main',
    listDelta: testCase.added_count,
    eventDelta: testCase.added_count,
  });

  expect(ERRORS_BY_VERDICT[verdict]).toBe(testCase.expected_error);
});
