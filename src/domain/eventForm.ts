import moment from 'moment-timezone';
import * as v from 'valibot';
import type {Event, GuestList, Schedule, Schemas} from '../types/entities';
import {formatCount} from '../utils/formatNumber';
import {createTextSchema, nameSchema} from './fieldSchemas';
import {createMoneySchema, formatMoneyInput} from './moneyInput';

const MAX_CAPACITY = 100_000;
const MAX_VENUE_LENGTH = 200;
const MIN_YEAR = 2000;
const MAX_YEAR = 2199;
const DEFAULT_START_HOUR = 20;
const DEFAULT_DURATION_HOURS = 6;

export type EventFormValues = Record<
  Exclude<keyof Schemas['EventInput'], 'id'>,
  string
>;

export const capacitySchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    text =>
      /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_CAPACITY,
    `Enter a whole number from 1 to ${MAX_CAPACITY}`,
  ),
  v.transform(Number),
);

const timestampSchema = v.pipe(
  v.string(),
  v.check(timestamp => {
    const year = new Date(timestamp).getUTCFullYear();
    return year >= MIN_YEAR && year <= MAX_YEAR;
  }, `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}`),
);

/** `lists` are the event's lists, whose capacities must fit within the event's. */
export function createEventSchema(lists: readonly GuestList[]) {
  const [largestList] = [...lists].sort(
    (first, second) => (second.capacity ?? 0) - (first.capacity ?? 0),
  );
  const minCapacity = largestList?.capacity ?? 1;
  // The rules for the end and the amounts depend on other fields.
  return v.lazy(input => {
    const {starts_at, currency} = input as EventFormValues;
    return v.object({
      name: nameSchema,
      venue: createTextSchema(MAX_VENUE_LENGTH),
      capacity: v.pipe(
        capacitySchema,
        v.minValue(
          minCapacity,
          () =>
            `“${largestList.name}” holds ${formatCount(minCapacity)}. Lower that list’s capacity first`,
        ),
      ),
      starts_at: timestampSchema,
      ends_at: v.pipe(
        timestampSchema,
        v.check(
          endsAt => Date.parse(endsAt) > Date.parse(starts_at),
          'The end must be after the start',
        ),
      ),
      time_zone: v.string(),
      currency: v.string(),
      ticket_price: createMoneySchema(currency),
      cost: createMoneySchema(currency),
    });
  });
}

/** Tonight at 20:00, or from the next full hour once that has passed. */
export function buildNewEventValues(
  currentTime: number,
  timeZone: string,
  currency: string,
): EventFormValues {
  const currentHour = moment(currentTime).tz(timeZone).startOf('hour');
  const start = moment.max(
    currentHour.clone().hour(DEFAULT_START_HOUR),
    currentHour.clone().add(1, 'hour'),
  );
  return {
    name: '',
    venue: '',
    capacity: '',
    starts_at: start.toISOString(),
    ends_at: start.clone().add(DEFAULT_DURATION_HOURS, 'hours').toISOString(),
    time_zone: timeZone,
    currency,
    ticket_price: '',
    cost: '',
  };
}

export function buildEventValues(event: Event): EventFormValues {
  return {
    name: event.name,
    venue: event.venue,
    capacity: String(event.capacity),
    starts_at: new Date(event.starts_at).toISOString(),
    ends_at: new Date(event.ends_at).toISOString(),
    time_zone: event.time_zone,
    currency: event.currency,
    ticket_price: formatMoneyInput(event.ticket_price ?? '0', event.currency),
    cost: formatMoneyInput(event.cost ?? '0', event.currency),
  };
}

/** Keeps the duration. An end that is not after the start stays, so that a new start can correct it. */
export function moveStart(schedule: Schedule, start: Date): Schedule {
  const durationMs =
    Date.parse(schedule.ends_at) - Date.parse(schedule.starts_at);
  return {
    starts_at: start.toISOString(),
    ends_at:
      durationMs > 0
        ? new Date(start.getTime() + durationMs).toISOString()
        : schedule.ends_at,
    time_zone: schedule.time_zone,
  };
}

/** Keeps the local dates and times, as a calendar does. */
export function changeTimeZone(schedule: Schedule, timeZone: string): Schedule {
  const convertTimestamp = (timestamp: string) =>
    moment
      .tz(moment(timestamp).tz(schedule.time_zone).toArray(), timeZone)
      .toISOString();
  return {
    starts_at: convertTimestamp(schedule.starts_at),
    ends_at: convertTimestamp(schedule.ends_at),
    time_zone: timeZone,
  };
}
