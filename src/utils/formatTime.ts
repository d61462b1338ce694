import moment from 'moment-timezone';
import type {Schedule} from '../types/entities';

const EVENING_START_HOUR = 17;

type Instant = string | number | Date;

export function formatInZone(
  instant: Instant,
  timeZone: string,
  pattern: string,
) {
  return moment(instant).tz(timeZone).format(pattern);
}

/** "21:04". */
export function formatClockTime(instant: Instant, timeZone: string) {
  return formatInZone(instant, timeZone, 'HH:mm');
}

/** "Fri 8 Jan, 21:00". */
export function formatDateTime(instant: Instant, timeZone: string) {
  return formatInZone(instant, timeZone, 'ddd D MMM, HH:mm');
}

/** "21:04" for a time in the last 20 hours, and "21:04, 6 Jan" before that. */
export function formatPastTime(
  instant: Instant,
  timeZone: string,
  currentTime: number,
) {
  const isRecent = moment(currentTime).diff(instant, 'hours') < 20;
  return formatInZone(instant, timeZone, isRecent ? 'HH:mm' : 'HH:mm, D MMM');
}

/** "Fri 8 Jan, 21:00–03:00", with the end date for an event of a day or more. */
export function formatSchedule({starts_at, ends_at, time_zone}: Schedule) {
  const start = formatDateTime(starts_at, time_zone);
  return moment(ends_at).diff(starts_at, 'hours') < 24
    ? `${start}–${formatClockTime(ends_at, time_zone)}`
    : `${start} – ${formatDateTime(ends_at, time_zone)}`;
}

/** Calendar days in the event's zone; negative after the start date. */
export function countDaysUntilStart(
  {starts_at, time_zone}: Schedule,
  currentTime: number,
) {
  const getDayStart = (instant: Instant) =>
    moment(instant).tz(time_zone).startOf('day');
  return Math.round(
    getDayStart(starts_at).diff(getDayStart(currentTime), 'days', true),
  );
}

/** "Tonight, 21:00", "Tomorrow, 10:00" or "Sat 16 Jan, 20:00". */
export function formatRelativeStart(schedule: Schedule, currentTime: number) {
  const start = moment(schedule.starts_at).tz(schedule.time_zone);
  const dayNames = [
    start.hour() >= EVENING_START_HOUR ? 'Tonight' : 'Today',
    'Tomorrow',
  ];
  const dayName = dayNames[countDaysUntilStart(schedule, currentTime)];
  return dayName
    ? `${dayName}, ${formatClockTime(schedule.starts_at, schedule.time_zone)}`
    : formatDateTime(schedule.starts_at, schedule.time_zone);
}
