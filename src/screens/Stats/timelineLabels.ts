import {MINUTES_PER_DAY} from '../../domain/statsTimeline';
import type {Timeline} from '../../domain/statsTimeline';
import {formatQuantity} from '../../utils/formatNumber';
import {formatInZone} from '../../utils/formatTime';

/** "15 minutes", "1 hour" or "2 days". */
export function formatIntervalLength(intervalMinutes: number) {
  if (intervalMinutes < 60) {
    return formatQuantity(intervalMinutes, 'minute');
  }
  return intervalMinutes < MINUTES_PER_DAY
    ? formatQuantity(intervalMinutes / 60, 'hour')
    : formatQuantity(intervalMinutes / MINUTES_PER_DAY, 'day');
}

/** "22:00", "Sat 21:00" on a chart of over a day, or "8 Jan" for whole days. */
export function formatIntervalStart(
  {intervals, intervalMinutes}: Timeline,
  index: number,
  timeZone: string,
) {
  const timePattern =
    intervals.length * intervalMinutes > MINUTES_PER_DAY
      ? 'ddd HH:mm'
      : 'HH:mm';
  return formatInZone(
    intervals[index].startTime,
    timeZone,
    intervalMinutes < MINUTES_PER_DAY ? timePattern : 'D MMM',
  );
}

/** At most `maxLabelCount` evenly spaced indices, starting at 0. */
export function getLabelIndices(intervalCount: number, maxLabelCount: number) {
  const step = Math.ceil((intervalCount - 1) / (maxLabelCount - 1));
  return Array.from(
    {length: Math.ceil(intervalCount / step)},
    (_, index) => index * step,
  );
}

/** A round whole step, and the two to four sections that reach `maxCount`. */
export function getCountAxis(maxCount: number) {
  const minStep = Math.max(maxCount / 4, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find(option => option * magnitude >= minStep) ?? 10;
  const step = factor * magnitude;
  return {step, sectionCount: Math.max(Math.ceil(maxCount / step), 2)};
}
