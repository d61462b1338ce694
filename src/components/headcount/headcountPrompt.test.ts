import {
  buildCheckIn,
  buildGuest,
  buildView,
} from '../../../test/support/eventView';
import type {ViewOptions} from '../../../test/support/eventView';
import {getHeadcountPrompt} from './headcountPrompt';
import type {HeadcountRequest} from './headcountPrompt';

/** By default, the prompt for one more person on a list of `guestCount`. */
function getPrompt(
  guestCount: number,
  options?: ViewOptions,
  request?: Partial<HeadcountRequest>,
) {
  const guests = Array.from({length: guestCount}, () => buildGuest());
  return getHeadcountPrompt(buildView({guests, ...options}), {
    listId: 'main',
    listDelta: 1,
    eventDelta: 1,
    ...request,
  });
}

describe('the free limit', () => {
  test('allows the 24th person', () => {
    expect(getPrompt(23)).toBeNull();
  });

  test('blocks the 25th person and points the owner to Plan', () => {
    expect(getPrompt(24)).toMatchObject({
      verdict: 'free_limit_exceeded',
      message: expect.stringContaining('Upgrade on the Plan screen'),
    });
  });

  test.each(['manager', 'door', 'promoter'])(
    'tells the %s role to ask the owner',
    role => {
      expect(getPrompt(24, {role}).message).toContain('Ask the owner');
    },
  );

  test('counts plus-ones', () => {
    expect(getPrompt(22, {}, {eventDelta: 3}).message).toContain(
      'only room for 2 more',
    );
  });

  test('applies while an upgrade is pending', () => {
    expect(getPrompt(24, {event: {plan: 'upgrade_pending'}}).verdict).toBe(
      'free_limit_exceeded',
    );
  });

  test('does not apply on the full plan', () => {
    expect(getPrompt(24, {event: {plan: 'full'}})).toBeNull();
  });

  test('allows a move between lists', () => {
    expect(getPrompt(24, {}, {eventDelta: 0})).toBeNull();
  });
});

describe('a list’s capacity', () => {
  test('allows the person who fills it', () => {
    expect(getPrompt(1, {listCapacity: 2})).toBeNull();
  });

  test('needs a confirmation once it is reached', () => {
    expect(getPrompt(2, {listCapacity: 2})).toMatchObject({
      verdict: 'needs_confirmation',
      title: 'Over capacity',
    });
  });

  test('cannot be overridden by a promoter', () => {
    expect(getPrompt(2, {listCapacity: 2, role: 'promoter'}).verdict).toBe(
      'list_capacity_exceeded',
    );
  });

  test('allows an edit that adds nobody to a list over capacity', () => {
    expect(
      getPrompt(3, {listCapacity: 2}, {listDelta: 0, eventDelta: 0}),
    ).toBeNull();
  });
});

describe('a full event', () => {
  const options = {
    event: {capacity: 1},
    guests: [buildGuest({check_ins: [buildCheckIn()]})],
  };

  test('allows an add without a check-in', () => {
    expect(getPrompt(1, options)).toBeNull();
  });

  test('shares one confirmation with a full list', () => {
    expect(
      getPrompt(1, {...options, listCapacity: 1}, {isCheckingIn: true}),
    ).toMatchObject({
      message: 'The event is full, with 1 of 1 inside. Main list is full.',
      confirmLabel: 'Check in anyway',
    });
  });
});
