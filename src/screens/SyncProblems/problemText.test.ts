import {describeCause, describeChanges} from './problemText';

const CREATED_AT = '2027-01-08T21:14:00Z';

function buildProblem(
  fields = {},
  operations = [['guests.create', {plus_ones: 1}]],
) {
  return {
    timeZone: 'Europe/Berlin',
    listName: 'Main list',
    cause: 'rejected',
    failureCode: 'free_limit_reached',
    operations: operations.map(([kind, row]) => ({
      kind,
      row,
      created_at: CREATED_AT,
    })),
    ...fields,
  };
}

function buildEventState({
  role = 'owner',
  plan = 'free',
  listedCount = 24,
} = {}) {
  return {
    status: 'ready',
    view: {
      details: {event: {plan}, membership: {role}, lists: [{name: 'Crew'}]},
      counts: {listedCount},
      guests: {getById: () => undefined},
    },
  };
}

test.each([
  ['Added and checked in at 22:14', [['guests.create'], ['check_ins.create']]],
  [
    'Note changed at 22:14',
    [
      ['guests.update', {note: 'a'}],
      ['guests.update', {note: 'b'}],
    ],
  ],
  ['Details changed at 22:14', [['guests.update', {note: '', rsvp: 'no'}]]],
  [
    'Checked in, check-in undone and deleted at 22:14',
    [['check_ins.create'], ['check_ins.undo'], ['guests.delete']],
  ],
])('describes operations as "%s"', (expectedText, operations) => {
  expect(
    describeChanges(buildProblem({}, operations), Date.parse(CREATED_AT)),
  ).toBe(expectedText);
});

test.each([
  {plan: 'free', listedCount: 23, needsUpgrade: true},
  {plan: 'upgrade_pending', listedCount: 24, needsUpgrade: true},
  {plan: 'free', listedCount: 22, needsUpgrade: false},
  {plan: 'full', listedCount: 24, needsUpgrade: false},
])(
  'a party of 2 on plan $plan with $listedCount listed needs an upgrade: $needsUpgrade',
  ({needsUpgrade, ...event}) => {
    const cause = describeCause(buildProblem(), buildEventState(event));

    expect(cause.needsUpgrade ?? false).toBe(needsUpgrade);
  },
);

test('tells a member who cannot upgrade to ask the owner', () => {
  expect(
    describeCause(buildProblem(), buildEventState({role: 'door'})).message,
  ).toContain('Ask the owner');
});

test('names the list that a promoter has lost', () => {
  const cause = describeCause(
    buildProblem({failureCode: 'not_found'}),
    buildEventState({role: 'promoter'}),
  );

  expect(cause.message).toBe('You no longer have access to Main list.');
});

test('never shows an unknown failure code', () => {
  const cause = describeCause(
    buildProblem({failureCode: 'newer_code'}),
    buildEventState(),
  );

  expect(cause.message).toBe('Something went wrong. Please try again.');
});
