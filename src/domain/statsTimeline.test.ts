import fc from 'fast-check';
import {formatClockTime} from '../utils/formatTime';
import {buildTimeline} from './statsTimeline';

const HOUR_MS = 3_600_000;
const SCHEDULE = {
  starts_at: '2027-01-08T21:00+01:00',
  ends_at: '2027-01-09T03:00+01:00',
  time_zone: 'Europe/Berlin',
};
const END_TIME = Date.parse(SCHEDULE.ends_at);

function buildArrivals(...instants: string[]) {
  return instants.map(instant => ({
    time: Date.parse(instant),
    arrivalCount: 1,
  }));
}

/** The timeline of a past event that lasted from its first arrival to its last. */
function buildPastTimeline(instants: string[], timeZone = 'Europe/Berlin') {
  const schedule = {
    starts_at: instants[0],
    ends_at: instants.at(-1),
    time_zone: timeZone,
  };
  return buildTimeline(buildArrivals(...instants), schedule, Infinity);
}

function formatIntervals({intervals}, timeZone = 'Europe/Berlin') {
  return intervals
    .map(
      ({startTime, arrivalCount}) =>
        `${formatClockTime(startTime, timeZone)}=${arrivalCount}`,
    )
    .join(' ');
}

test('there is no timeline while no entry counts', () => {
  expect(
    buildTimeline([{time: END_TIME, arrivalCount: 0}], SCHEDULE, END_TIME),
  ).toBeNull();
});

test('one check-in gives enough intervals to draw a line', () => {
  expect(formatIntervals(buildPastTimeline(['2027-01-08T21:07+01:00']))).toBe(
    '20:45=0 20:50=0 20:55=0 21:00=0 21:05=1',
  );
});

test.each([
  ['a two-hour dinner', '2027-01-08T21:00Z', 10],
  ['a club night', '2027-01-09T01:00Z', 15],
  ['a three-day festival', '2027-01-11T19:00Z', 180],
  ['a month-long exhibition', '2027-02-08T19:00Z', 1440],
])('the interval suits %s', (_, lastInstant, expectedMinutes) => {
  expect(
    buildPastTimeline(['2027-01-08T19:00Z', lastInstant]).intervalMinutes,
  ).toBe(expectedMinutes);
});

test('intervals start at round times in the event’s zone', () => {
  const timeline = buildPastTimeline(
    ['2027-01-08T10:20+05:45', '2027-01-09T04:00+05:45'],
    'Asia/Kathmandu',
  );
  expect(formatIntervals(timeline, 'Asia/Kathmandu')).toMatch(
    /^10:00=1 11:00=0/,
  );
});

test('the repeated hour of a clock change has its own intervals', () => {
  const timeline = buildPastTimeline([
    '2026-10-25T00:00+02:00',
    '2026-10-25T02:40+02:00',
    '2026-10-25T02:10+01:00',
    '2026-10-25T07:00+01:00',
  ]);
  expect(formatIntervals(timeline)).toContain(
    '02:00=0 02:30=1 02:00=1 02:30=0 03:00=0',
  );
});

test('three-hour intervals keep their wall-clock starts across a clock change', () => {
  const timeline = buildPastTimeline([
    '2027-03-26T18:00+01:00',
    '2027-03-28T06:10+02:00',
    '2027-03-29T02:00+02:00',
  ]);
  expect(formatIntervals(timeline)).toContain(
    '00:00=0 03:00=0 06:00=1 09:00=0',
  );
});

test('the timeline of an event in progress runs to the current time', () => {
  const timeline = buildTimeline(
    buildArrivals(SCHEDULE.starts_at),
    SCHEDULE,
    Date.parse('2027-01-08T22:41+01:00'),
  );
  expect(formatIntervals(timeline)).toMatch(/^21:00=1 .* 22:40=0$/);
});

test('a check-in a week before the event does not stretch the timeline', () => {
  const arrivals = buildArrivals('2027-01-01T12:00Z', SCHEDULE.starts_at);
  expect(buildTimeline(arrivals, SCHEDULE, END_TIME)).toMatchObject({
    intervalMinutes: 5,
    outlierCount: 1,
  });
});

test('the busiest interval has the most people, not the most entries', () => {
  const party = {time: END_TIME, arrivalCount: 3};
  const arrivals = [
    ...buildArrivals(SCHEDULE.starts_at, SCHEDULE.starts_at),
    party,
  ];
  const {intervals, busiestIndex} = buildTimeline(arrivals, SCHEDULE, END_TIME);
  expect(intervals[busiestIndex]).toEqual({
    startTime: END_TIME,
    arrivalCount: 3,
  });
});

test('every arrival is counted in the interval that contains it', () => {
  const zoneAndClockChange = fc.constantFrom(
    ['Europe/Berlin', '2026-10-25T01:00Z'],
    ['Europe/Athens', '2027-03-28T01:00Z'],
    ['America/Santiago', '2026-09-06T04:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  );
  fc.assert(
    fc.property(
      zoneAndClockChange,
      fc.constantFrom(1, 5, 30, 90, 180, 2000),
      fc.array(fc.integer({min: -500, max: 500}), {minLength: 1}),
      ([timeZone, clockChange], spanHours, positions) => {
        const times = positions.map(
          position =>
            Date.parse(clockChange) + (position * spanHours * HOUR_MS) / 1000,
        );
        const {intervals} = buildPastTimeline(
          times.map(time => new Date(time).toISOString()).sort(),
          timeZone,
        );
        const indices = times.map(time =>
          intervals.findLastIndex(interval => interval.startTime <= time),
        );
        expect(
          intervals.flatMap((interval, index) =>
            Array(interval.arrivalCount).fill(index),
          ),
        ).toEqual(indices.sort((first, second) => first - second));
      },
    ),
    {seed: 1},
  );
});
