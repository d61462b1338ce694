import {
  buildCheckIn,
  buildGuest,
  buildView,
  TEST_TIME,
} from '../../test/support/eventView';
import type {ViewOptions} from '../../test/support/eventView';
import {
  assessHeadcountIncrease,
  getRemainingEventCapacity,
  getRemainingFreeHeadcount,
  getRemainingListCapacity,
  isEventFull,
  isListFull,
} from './capacity';

function buildListedView(guestCount: number, options: ViewOptions = {}) {
  const guests = Array.from({length: guestCount}, () => buildGuest());
  return buildView({guests, ...options});
}

describe('event capacity', () => {
  const arrivedParty = buildGuest({plus_ones: 2, check_ins: [buildCheckIn()]});

  test.each([
    [4, 1, false],
    [3, 0, true],
    [2, -1, true],
  ])(
    'with 3 people checked in, capacity %i leaves %i',
    (capacity, expectedRemaining, expectedIsFull) => {
      const view = buildView({guests: [arrivedParty], event: {capacity}});
      expect(getRemainingEventCapacity(view)).toBe(expectedRemaining);
      expect(isEventFull(view)).toBe(expectedIsFull);
    },
  );

  test('guests who are not checked in do not fill the event', () => {
    expect(isEventFull(buildListedView(3, {event: {capacity: 2}}))).toBe(false);
  });

  test('only the arrived part of a party counts', () => {
    const guest = buildGuest({
      plus_ones: 3,
      check_ins: [buildCheckIn({admitted_count: 2})],
    });
    expect(getRemainingEventCapacity(buildView({guests: [guest]}))).toBe(98);
  });

  test('a deleted guest with a standing check-in counts', () => {
    const guest = {...arrivedParty, deleted_at: TEST_TIME};
    expect(getRemainingEventCapacity(buildView({guests: [guest]}))).toBe(97);
  });
});

describe('list capacity', () => {
  test.each([
    [4, false],
    [3, true],
    [2, true],
    [null, false],
  ])(
    'with a listed party of 3, capacity %p gives isListFull %p',
    (listCapacity, expected) => {
      const view = buildView({
        guests: [buildGuest({plus_ones: 2})],
        listCapacity,
      });
      expect(isListFull(view, 'main')).toBe(expected);
    },
  );

  test('a deleted guest does not count', () => {
    const guest = buildGuest({
      deleted_at: TEST_TIME,
      check_ins: [buildCheckIn()],
    });
    expect(
      getRemainingListCapacity(
        buildView({guests: [guest], listCapacity: 1}),
        'main',
      ),
    ).toBe(1);
  });

  test('a list that is not in the event details has no limit', () => {
    expect(getRemainingListCapacity(buildView(), 'deleted')).toBe(Infinity);
  });
});

describe('free limit', () => {
  test.each([
    ['free', 4],
    ['upgrade_pending', 4],
    ['full', Infinity],
  ] as const)('with 20 listed, the plan %s leaves %p', (plan, expected) => {
    expect(
      getRemainingFreeHeadcount(buildListedView(20, {event: {plan}})),
    ).toBe(expected);
  });

  test('the remaining headcount is never negative', () => {
    expect(getRemainingFreeHeadcount(buildListedView(26))).toBe(0);
  });
});

describe('assessHeadcountIncrease', () => {
  const addOne = {listId: 'main', listDelta: 1, eventDelta: 1};

  test('allows the 24th person of a free event', () => {
    expect(assessHeadcountIncrease(buildListedView(23), addOne)).toBe(
      'allowed',
    );
  });

  test('blocks the 25th person of a free event', () => {
    expect(assessHeadcountIncrease(buildListedView(24), addOne)).toBe(
      'free_limit_exceeded',
    );
  });

  test('reports the free limit before the list capacity', () => {
    expect(
      assessHeadcountIncrease(buildListedView(24, {listCapacity: 24}), addOne),
    ).toBe('free_limit_exceeded');
  });

  test('allows a move between lists at the free limit', () => {
    expect(
      assessHeadcountIncrease(buildListedView(24), {...addOne, eventDelta: 0}),
    ).toBe('allowed');
  });

  test('allows the guest who fills a list', () => {
    expect(
      assessHeadcountIncrease(buildListedView(1, {listCapacity: 2}), addOne),
    ).toBe('allowed');
  });

  test.each([
    ['owner', 'needs_confirmation'],
    ['manager', 'needs_confirmation'],
    ['door', 'needs_confirmation'],
    ['promoter', 'list_capacity_exceeded'],
  ] as const)('on a full list, the role %s gets %s', (role, expected) => {
    expect(
      assessHeadcountIncrease(
        buildListedView(2, {listCapacity: 2, role}),
        addOne,
      ),
    ).toBe(expected);
  });

  test.each([0, -1])('allows a delta of %i above both limits', delta => {
    const view = buildListedView(26, {listCapacity: 2, role: 'promoter'});
    expect(
      assessHeadcountIncrease(view, {
        listId: 'main',
        listDelta: delta,
        eventDelta: delta,
      }),
    ).toBe('allowed');
  });
});
