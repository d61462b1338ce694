import {
  formatIntervalStart,
  getCountAxis,
  getLabelIndices,
} from './timelineLabels';

test.each([
  [1, 1, 2],
  [5, 2, 3],
  [44, 20, 3],
  [40, 10, 4],
  [31_000, 10_000, 4],
])(
  'a peak of %i gets steps of %i in %i sections',
  (peakCount, step, sectionCount) => {
    expect(getCountAxis(peakCount)).toEqual({step, sectionCount});
  },
);

test('time labels are evenly spaced and within the limit', () => {
  expect(getLabelIndices(7, 4)).toEqual([0, 2, 4, 6]);
  expect(getLabelIndices(24, 4)).toEqual([0, 8, 16]);
});

test.each([
  [15, '21:00'],
  [180, 'Fri 21:00'],
  [1440, '8 Jan'],
])(
  'with 20 intervals of %i minutes a label reads %s',
  (intervalMinutes, expected) => {
    const intervals = Array(20).fill({
      startTime: Date.parse('2027-01-08T20:00Z'),
    });
    expect(
      formatIntervalStart({intervals, intervalMinutes}, 0, 'Europe/Berlin'),
    ).toBe(expected);
  },
);
