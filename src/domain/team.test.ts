import * as v from 'valibot';
import {
  buildCheckIn,
  buildGuest,
  TEST_TIME,
} from '../../test/support/eventView';
import {countArrivalsByUser, createMemberSchema} from './team';

const memberSchema = createMemberSchema([
  {id: 'press', name: 'Press', capacity: null},
]);

function parseMember(role: string, listIds: string[]) {
  return v.parse(memberSchema, {
    email: 'kai@example.com',
    role,
    list_ids: listIds,
  });
}

test('door staff need no list', () => {
  expect(parseMember('door', []).list_ids).toEqual([]);
});

test('a deleted list is dropped from a promoter’s lists', () => {
  expect(parseMember('promoter', ['deleted', 'press']).list_ids).toEqual([
    'press',
  ]);
});

test('a promoter needs a list that still exists', () => {
  expect(() => parseMember('promoter', ['deleted'])).toThrow(
    'Choose at least one list',
  );
});

test('each user is credited with the part of a party that they admitted', () => {
  const guest = buildGuest({
    plus_ones: 2,
    check_ins: [
      buildCheckIn({checked_in_by: 'theo', admitted_count: 1}),
      buildCheckIn({checked_in_by: 'ines', admitted_count: 2}),
    ],
  });

  expect(Object.fromEntries(countArrivalsByUser([guest]))).toEqual({
    theo: 1,
    ines: 2,
  });
});

test('an undone check-in is not credited', () => {
  const guest = buildGuest({
    check_ins: [buildCheckIn({checked_in_by: 'theo', undone_at: TEST_TIME})],
  });

  expect(countArrivalsByUser([guest]).get('theo')).toBe(0);
});
