import moment from 'moment-timezone';
import type {Schedule} from '../types/entities';
import type {ActivityEntry} from './activity';
import {getEventPhase} from './eventPhase';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const MIN_INTERVAL_MS = 5 * MINUTE_MS;

/** Each step gives a chart of 5 to 37 intervals. */
const INTERVAL_STEPS = [
  {maxSpanHours: 1, intervalMinutes: 5},
  {maxSpanHours: 2, intervalMinutes: 10},
  {maxSpanHours: 6, intervalMinutes: 15},
  {maxSpanHours: 12, intervalMinutes: 30},
  {maxSpanHours: 36, intervalMinutes: 60},
  {maxSpanHours: 96, intervalMinutes: 180},
  {maxSpanHours: 192, intervalMinutes: 360},
];
const MIN_INTERVAL_COUNT = 5;
const MAX_DAILY_INTERVAL_COUNT = 36;
/** How long before the start and after the end an arrival is still charted. */
const EVENT_MARGIN_MS = 6 * HOUR_MS;

type Arrival = Pick<ActivityEntry, 'time' | 'arrivalCount'>;

interface TimelineInterval {
  /** Epoch milliseconds. */
  startTime: number;
  arrivalCount: number;
}

export interface Timeline {
  intervalMinutes: number;
  intervals: TimelineInterval[];
  /** The earliest interval with the most arrivals. */
  busiestIndex: number;
  /** People who arrived far outside the event's hours and are in no interval. */
  outlierCount: number;
}

/**
 * Counts arrivals per interval, from the first to the last, or to `currentTime`
 * while the event is in progress. Returns `null` when nobody has arrived.
 */
export function buildTimeline(
  entries: readonly Arrival[],
  schedule: Schedule,
  currentTime: number,
): Timeline | null {
  const allArrivals = entries.filter(entry => entry.arrivalCount > 0);
  if (allArrivals.length === 0) {
    return null;
  }
  const arrivals = excludeOutliers(allArrivals, schedule);
  const isInProgress = getEventPhase(schedule, currentTime) === 'in_progress';
  let firstTime = Infinity;
  let lastTime = isInProgress ? currentTime : -Infinity;
  for (const {time} of arrivals) {
    firstTime = Math.min(firstTime, time);
    lastTime = Math.max(lastTime, time);
  }

  const intervalMinutes = chooseIntervalMinutes(lastTime - firstTime);
  const intervalMs = intervalMinutes * MINUTE_MS;
  const intervals = createIntervals(
    Math.min(firstTime, lastTime - (MIN_INTERVAL_COUNT - 1) * intervalMs),
    lastTime,
    intervalMinutes,
    schedule.time_zone,
  );
  for (const {time, arrivalCount} of arrivals) {
    findInterval(intervals, intervalMs, time).arrivalCount += arrivalCount;
  }

  const counts = intervals.map(interval => interval.arrivalCount);
  return {
    intervalMinutes,
    intervals,
    busiestIndex: counts.indexOf(Math.max(...counts)),
    outlierCount: sumArrivals(allArrivals) - sumArrivals(intervals),
  };
}

/** One trial check-in a week early would compress the event into one interval. */
function excludeOutliers(arrivals: readonly Arrival[], schedule: Schedule) {
  const minTime = Date.parse(schedule.starts_at) - EVENT_MARGIN_MS;
  const maxTime = Date.parse(schedule.ends_at) + EVENT_MARGIN_MS;
  const inRange = arrivals.filter(
    ({time}) => time >= minTime && time <= maxTime,
  );
  return inRange.length > 0 ? inRange : arrivals;
}

function chooseIntervalMinutes(spanMs: number) {
  const spanHours = spanMs / HOUR_MS;
  return (
    INTERVAL_STEPS.find(step => spanHours <= step.maxSpanHours)
      ?.intervalMinutes ??
    Math.ceil(spanHours / 24 / MAX_DAILY_INTERVAL_COUNT) * MINUTES_PER_DAY
  );
}

/** Empty intervals that cover the range and start at round times in `timeZone`. */
function createIntervals(
  firstTime: number,
  lastTime: number,
  intervalMinutes: number,
  timeZone: string,
): TimelineInterval[] {
  const dayStart = moment(firstTime).tz(timeZone).startOf('day');
  // Across a clock change, intervals of up to an hour keep their length, and
  // longer ones keep their wall-clock start.
  const getStartTime = (index: number) =>
    intervalMinutes <= 60
      ? dayStart.valueOf() + index * intervalMinutes * MINUTE_MS
      : dayStart
          .clone()
          .hour((index * intervalMinutes) / 60)
          .valueOf();

  const intervals: TimelineInterval[] = [];
  for (let index = 0; getStartTime(index) <= lastTime; index++) {
    if (getStartTime(index + 1) > firstTime) {
      intervals.push({startTime: getStartTime(index), arrivalCount: 0});
    }
  }
  return intervals;
}

function findInterval(
  intervals: TimelineInterval[],
  intervalMs: number,
  time: number,
) {
  // A clock change moves a time by at most one interval from this quotient.
  const quotient = Math.floor((time - intervals[0].startTime) / intervalMs);
  let index = Math.min(quotient + 1, intervals.length - 1);
  while (intervals[index].startTime > time) {
    index--;
  }
  return intervals[index];
}

function sumArrivals(items: readonly {arrivalCount: number}[]) {
  return items.reduce((total, item) => total + item.arrivalCount, 0);
}
