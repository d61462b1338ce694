import {buildCheckIn, buildGuest} from '../../test/support/eventView';
import {filterGuests} from './guestFilter';
import type {GuestFilter} from './guestFilter';

const guests = [
  buildGuest({name: 'Absent', tier_id: 'vip', rsvp: 'yes'}),
  buildGuest({
    name: 'Partial',
    tier_id: 'vip',
    plus_ones: 3,
    check_ins: [buildCheckIn({admitted_count: 2})],
  }),
  buildGuest({
    name: 'Arrived',
    list_id: 'other',
    rsvp: 'yes',
    check_ins: [buildCheckIn()],
  }),
];

function getMatchingNames(filter: Partial<GuestFilter>) {
  return filterGuests(guests, {arrival: 'all', ...filter}).map(
    guest => guest.name,
  );
}

test('a party that has partly arrived matches both arrival filters', () => {
  expect(getMatchingNames({arrival: 'arrived'})).toEqual([
    'Partial',
    'Arrived',
  ]);
  expect(getMatchingNames({arrival: 'not_arrived'})).toEqual([
    'Absent',
    'Partial',
  ]);
});

test('a list filter excludes the guests of other lists', () => {
  expect(getMatchingNames({listId: 'other'})).toEqual(['Arrived']);
});

test('a guest must match every filter', () => {
  expect(getMatchingNames({tierId: 'vip', rsvp: 'yes'})).toEqual(['Absent']);
});
