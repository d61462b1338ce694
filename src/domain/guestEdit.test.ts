import {buildCheckIn, buildGuest} from '../../test/support/eventView';
import {
  getFormValues,
  getHeadcountIncrease,
  getLockedValues,
  getUpdateFields,
  isGuestLocked,
} from './guestEdit';

const guest = buildGuest({plus_ones: 2, contact: 'sam@example.com'});
const values = getFormValues(guest);
const checkedInGuest = buildGuest({...guest, check_ins: [buildCheckIn()]});

test('only changed fields are sent, cleared ones included', () => {
  const changes = {contact: '', plus_ones: 0};
  expect(getUpdateFields(values, {...values, ...changes})).toEqual(changes);
});

test('an address that was only lowercased by the schema is not sent', () => {
  expect(
    getUpdateFields({...values, contact: 'Sam@Example.com'}, values),
  ).toEqual({});
});

test('a check-in locks the list, tier and plus-ones for a promoter', () => {
  const {list_id, tier_id, plus_ones} = values;
  expect(getLockedValues(checkedInGuest, 'promoter')).toEqual({
    list_id,
    tier_id,
    plus_ones,
  });
});

test('a guest is locked only for a promoter, and only once checked in', () => {
  expect(isGuestLocked(checkedInGuest, 'promoter')).toBe(true);
  expect(isGuestLocked(checkedInGuest, 'manager')).toBe(false);
  expect(isGuestLocked(guest, 'promoter')).toBe(false);
});

test.each([
  ['a new guest adds the whole party', undefined, {}, 3, 3],
  ['more plus-ones add the difference', guest, {plus_ones: 3}, 1, 1],
  ['a move adds the party to the list alone', guest, {list_id: 'other'}, 3, 0],
  ['another edit adds nobody', guest, {note: 'Late'}, 0, 0],
])('%s', (_, savedGuest, changes, listDelta, eventDelta) => {
  expect(
    getHeadcountIncrease(savedGuest, {...values, ...changes}),
  ).toMatchObject({listDelta, eventDelta});
});
