import {
  buildCheckIn,
  buildGuest,
  buildView,
  TEST_TIME,
} from '../../../test/support/eventView';
import {
  describeCapacityWarnings,
  describeCheckIn,
  describeParty,
} from './messages';

function describeEarlierCheckIn(checked_in_by: string, minuteCount: number) {
  return describeCheckIn(buildView().details, buildCheckIn({checked_in_by}), {
    userId: 'maya',
    currentTime: Date.parse(TEST_TIME) + minuteCount * 60_000,
  });
}

test.each([
  [-0.5, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [97, '1 h 37 min ago'],
  [1440, '1 day ago'],
  [3000, '2 days ago'],
])('a check-in %p minutes old reads %p', (minuteCount, expected) => {
  expect(describeEarlierCheckIn('theo', minuteCount)).toBe(
    `Checked in by Theo Brandt, ${expected}`,
  );
});

test.each([
  ['maya', 'you'],
  ['removed', 'a former team member'],
])('a check-in by the user %p is attributed to %p', (userId, expected) => {
  expect(describeEarlierCheckIn(userId, 0)).toBe(
    `Checked in by ${expected}, just now`,
  );
});

test.each([
  [0, null, undefined],
  [3, null, 'Party of 4'],
  [3, 2, '2 of 4 arrived'],
])(
  '%i plus-ones with admitted_count %p read %p',
  (plus_ones, admitted_count, expected) => {
    expect(
      describeParty(
        buildGuest({plus_ones, check_ins: [buildCheckIn({admitted_count})]}),
      ),
    ).toBe(expected);
  },
);

test('capacity warnings give the resulting headcount and the name of the list', () => {
  const view = buildView({
    guests: [buildGuest({check_ins: [buildCheckIn()]})],
    event: {capacity: 1},
    listCapacity: 1,
  });
  expect(
    describeCapacityWarnings(view, {listId: 'main', admittedCount: 2}),
  ).toEqual([
    'The event is full. Letting them in makes it 3 of 1.',
    'Main list is full.',
  ]);
});
