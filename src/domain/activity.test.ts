import fc from 'fast-check';
import {
  buildCheckIn,
  buildGuest,
  TEST_TIME,
} from '../../test/support/eventView';
import type {CheckIn, Guest} from '../types/entities';
import {
  collectActivity,
  countActivity,
  filterActivity,
  selectNewestEntries,
} from './activity';

/** The entries of one guest whose check-ins are a minute apart. */
function buildActivity(checkIns: Partial<CheckIn>[], fields?: Partial<Guest>) {
  const check_ins = checkIns.map((checkIn, index) =>
    buildCheckIn({
      checked_in_at: new Date(index * 60_000).toISOString(),
      ...checkIn,
    }),
  );
  return collectActivity([buildGuest({...fields, check_ins})]);
}

function getFlags(checkIns: Partial<CheckIn>[], fields?: Partial<Guest>) {
  return buildActivity(checkIns, fields).map(entry => entry.flags);
}

test('the later of two entries for one guest is a double entry', () => {
  expect(getFlags([{}, {}])).toEqual([[], ['double_entry']]);
});

test('the rest of a party is not a double entry', () => {
  expect(
    getFlags([{admitted_count: 2}, {admitted_count: 2}], {plus_ones: 3}),
  ).toEqual([[], []]);
});

test('an entry that admits more than the rest of a party is a double entry', () => {
  expect(
    getFlags([{admitted_count: 3}, {admitted_count: 2}], {plus_ones: 3}),
  ).toEqual([[], ['double_entry']]);
});

test('a single entry is not a double entry after the party shrinks', () => {
  expect(getFlags([{admitted_count: 3}], {plus_ones: 0})).toEqual([[]]);
});

test('an entry after an undone one is not a double entry', () => {
  expect(getFlags([{undone_at: TEST_TIME}, {}])).toEqual([[], []]);
});

test('a standing entry of a deleted guest is an entry after removal', () => {
  expect(getFlags([{}], {deleted_at: TEST_TIME})).toEqual([['after_removal']]);
});

test('an entry keeps the over-capacity flag of the server', () => {
  expect(getFlags([{is_over_capacity: true}])).toEqual([['over_capacity']]);
});

test('an undone entry has no flags', () => {
  expect(getFlags([{is_over_capacity: true, undone_at: TEST_TIME}])).toEqual([
    [],
  ]);
});

test('a page holds the newest entries, newest first', () => {
  const entries = buildActivity([{id: 'a'}, {id: 'b'}, {id: 'c'}]);
  expect(
    selectNewestEntries(entries, 2).map(entry => entry.checkIn.id),
  ).toEqual(['c', 'b']);
});

describe('for any check-in log', () => {
  const activityArbitrary = fc
    .tuple(
      fc.array(
        fc.record({
          admitted_count: fc.option(fc.integer({min: 1, max: 11})),
          is_over_capacity: fc.boolean(),
          undone_at: fc.constantFrom(null, TEST_TIME),
        }),
        {minLength: 1},
      ),
      fc.record({
        plus_ones: fc.nat(10),
        deleted_at: fc.constantFrom(null, TEST_TIME),
      }),
    )
    .map(([checkIns, fields]) => buildActivity(checkIns, fields));

  test('the arrival counts add up to the guest’s arrived_count', () => {
    fc.assert(
      fc.property(activityArbitrary, entries => {
        expect(
          entries.reduce((total, entry) => total + entry.arrivalCount, 0),
        ).toBe(entries[0].guest.arrived_count);
      }),
      {seed: 1},
    );
  });

  test('each filter keeps as many entries as its count says', () => {
    fc.assert(
      fc.property(activityArbitrary, entries => {
        for (const [filter, count] of Object.entries(countActivity(entries))) {
          expect(filterActivity(entries, filter)).toHaveLength(count);
        }
      }),
      {seed: 1},
    );
  });
});
