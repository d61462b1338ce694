import {
  buildCheckIn,
  buildGuest,
  buildView,
  TEST_TIME,
} from '../../test/support/eventView';
import type {Guest} from '../types/entities';
import {
  canCheckInWithoutPopup,
  createScanTarget,
  findInviteCode,
  getCapacityWarnings,
  getScanResult,
  needsOverCapacityConfirmation,
} from './checkIn';

const CODE = 'Zq4mT8vKx2LwB7nRc5YhD';
const UNKNOWN_CODE = 'h3Jd9sLq0WmX5tBn7KcV2';
const ARRIVED_GUEST = buildGuest({check_ins: [buildCheckIn()]});

describe('getScanResult', () => {
  test.each<[string, Partial<Guest>, string]>([
    ['has no check-in', {}, 'valid'],
    [
      'has an undone check-in',
      {check_ins: [buildCheckIn({undone_at: TEST_TIME})]},
      'valid',
    ],
    ['is checked in', {check_ins: [buildCheckIn()]}, 'duplicate'],
    [
      'has part of the party checked in',
      {plus_ones: 3, check_ins: [buildCheckIn({admitted_count: 2})]},
      'partly_arrived',
    ],
    [
      'has the party checked in by two entries',
      {
        plus_ones: 1,
        check_ins: [
          buildCheckIn({admitted_count: 1}),
          buildCheckIn({admitted_count: 1}),
        ],
      },
      'duplicate',
    ],
  ])('classifies a guest who %s', (_, fields, expectedKind) => {
    const guest = buildGuest({...fields, qr_code: CODE});
    expect(getScanResult(buildView({guests: [guest]}), {code: CODE})).toEqual({
      kind: expectedKind,
      guest,
    });
  });

  test.each([UNKNOWN_CODE, CODE.toLowerCase(), `${CODE}0`, '', '__proto__'])(
    'the code %p is unknown',
    code => {
      const view = buildView({guests: [buildGuest({qr_code: CODE})]});
      expect(getScanResult(view, {code})).toEqual({kind: 'unknown'});
    },
  );

  test('a missing code reports progress during the first download', () => {
    const view = buildView({guests: [buildGuest()], isDownloadComplete: false});
    expect(getScanResult(view, {code: CODE})).toEqual({
      kind: 'download_incomplete',
      progress: {loadedGuestCount: 1, totalGuestCount: 2},
    });
  });

  test('a downloaded code is valid during the first download', () => {
    const view = buildView({
      guests: [buildGuest({qr_code: CODE})],
      isDownloadComplete: false,
    });
    expect(getScanResult(view, {code: CODE}).kind).toBe('valid');
  });

  test('a deleted guest with a standing check-in is removed and checked in', () => {
    const guest = {...ARRIVED_GUEST, qr_code: CODE, deleted_at: TEST_TIME};
    expect(getScanResult(buildView({guests: [guest]}), {code: CODE})).toEqual({
      kind: 'removed',
      guest,
      isCheckedIn: true,
    });
  });

  test('a guest who is deleted after the scan keeps their name', () => {
    const guest = buildGuest({qr_code: CODE});
    const target = createScanTarget(buildView({guests: [guest]}), CODE);
    expect(getScanResult(buildView(), target)).toEqual({
      kind: 'removed',
      guest,
      isCheckedIn: false,
    });
  });

  test('a guest who is downloaded after the scan becomes valid', () => {
    const target = createScanTarget(buildView(), CODE);
    const view = buildView({guests: [buildGuest({qr_code: CODE})]});
    expect(getScanResult(view, target).kind).toBe('valid');
  });
});

describe('capacity at check-in, with one guest checked in', () => {
  test.each([
    ['a party that fills the event exactly', 3, null, [], false],
    [
      'a party that crosses the capacity',
      2,
      null,
      ['party_exceeds_capacity'],
      false,
    ],
    ['a full event', 1, null, ['event_full'], true],
    ['a full list', 3, 1, ['list_full'], true],
    ['a full event and a full list', 1, 1, ['event_full', 'list_full'], true],
  ])(
    'assesses %s',
    (_, capacity, listCapacity, expectedWarnings, expectedConfirmation) => {
      const view = buildView({
        guests: [ARRIVED_GUEST],
        event: {capacity},
        listCapacity,
      });
      expect(
        getCapacityWarnings(view, {listId: 'main', admittedCount: 2}),
      ).toEqual(expectedWarnings);
      expect(needsOverCapacityConfirmation(view, 'main')).toBe(
        expectedConfirmation,
      );
    },
  );
});

describe('canCheckInWithoutPopup', () => {
  test.each(['pending', 'yes', 'maybe'] as const)(
    'is true for a lone guest with the RSVP %s',
    rsvp => {
      expect(canCheckInWithoutPopup(buildView(), buildGuest({rsvp}))).toBe(
        true,
      );
    },
  );

  test.each<[string, Partial<Guest>]>([
    ['plus-ones', {plus_ones: 1}],
    ['a note', {note: 'Table 4'}],
    ['the RSVP no', {rsvp: 'no'}],
    ['a check-in', {check_ins: [buildCheckIn()]}],
  ])('is false for a guest with %s', (_, fields) => {
    expect(canCheckInWithoutPopup(buildView(), buildGuest(fields))).toBe(false);
  });

  test.each([
    ['event', {event: {capacity: 1}}],
    ['list', {listCapacity: 1}],
  ])('is false when the %s is full', (_, options) => {
    const view = buildView({guests: [ARRIVED_GUEST], ...options});
    expect(canCheckInWithoutPopup(view, buildGuest())).toBe(false);
  });
});

describe('findInviteCode', () => {
  const view = buildView({
    guests: [buildGuest({name: 'Venkatanarasimharajuv', qr_code: CODE})],
  });

  test.each([
    ['a known code', CODE, CODE],
    ['a code with surrounding spaces', ` ${CODE}\t`, CODE],
    ['an unknown code', UNKNOWN_CODE, UNKNOWN_CODE],
    ['a known code appended to a previous query', `sam l${CODE}`, CODE],
  ])('finds %s', (_, query, expected) => {
    expect(findInviteCode(view, query)).toBe(expected);
  });

  test.each([
    ['a name', 'Sam Lee'],
    ['a listed name of 21 letters', 'Venkatanarasimharajuv'],
    ['an unlisted name of more than 21 letters', 'Wolfeschlegelsteinhausen'],
    ['an incomplete code', CODE.slice(1)],
  ])('ignores %s', (_, query) => {
    expect(findInviteCode(view, query)).toBeUndefined();
  });
});
