import * as v from 'valibot';
import type {GuestList} from '../types/entities';
import {
  buildNewEventValues,
  changeTimeZone,
  createEventSchema,
  moveStart,
} from './eventForm';
import type {EventFormValues} from './eventForm';

const SCHEDULE = {
  starts_at: '2027-01-08T19:00:00.000Z',
  ends_at: '2027-01-09T01:00:00.000Z',
  time_zone: 'Europe/Berlin',
};

function parseForm(values: Partial<EventFormValues>, lists: GuestList[] = []) {
  return v.safeParse(createEventSchema(lists), {
    ...SCHEDULE,
    name: 'Ember Nights',
    venue: '',
    capacity: '100',
    currency: 'EUR',
    ticket_price: '',
    cost: '',
    ...values,
  });
}

describe('validation', () => {
  test('a name and a capacity are enough', () => {
    expect(parseForm({})).toMatchObject({
      success: true,
      output: {capacity: 100, ticket_price: '0', cost: '0'},
    });
  });

  test.each([
    ['name', 'is blank', '  '],
    ['name', 'has 81 characters', 'a'.repeat(81)],
    ['venue', 'has 201 characters', 'a'.repeat(201)],
    ['capacity', 'is empty', ''],
    ['capacity', 'is 0', '0'],
    ['capacity', 'is 100001', '100001'],
    ['capacity', 'has a separator', '1.000'],
    ['starts_at', 'is before 2000', '1999-12-31T23:00:00.000Z'],
    ['ends_at', 'equals starts_at', SCHEDULE.starts_at],
  ])('%s is refused when it %s', (field, _condition, value) => {
    const {issues} = parseForm({[field]: value});

    expect(issues?.map(v.getDotPath)).toEqual([field]);
  });

  test('amounts follow the decimals of the chosen currency', () => {
    const {issues} = parseForm({currency: 'JPY', ticket_price: '12.50'});

    expect(issues?.[0].message).toBe('JPY has no decimals');
  });

  test('a capacity below that of a list names the largest list', () => {
    const {issues} = parseForm({capacity: '30'}, [
      {id: 'main', name: 'Main list', capacity: null},
      {id: 'press', name: 'Press', capacity: 40},
      {id: 'crew', name: 'Crew', capacity: 60},
    ]);

    expect(issues?.[0].message).toContain('“Crew” holds 60');
  });
});

describe('schedule', () => {
  test.each([
    ['at 20:00 in its zone', '2027-01-08T03:00Z', '2027-01-08T14:30:00.000Z'],
    [
      'at the next full hour after 20:00',
      '2027-01-08T16:45Z',
      '2027-01-08T17:30:00.000Z',
    ],
  ])('a new event starts %s', (_rule, currentTime, expected) => {
    const values = buildNewEventValues(
      Date.parse(currentTime),
      'Asia/Kolkata',
      'INR',
    );

    expect(values.starts_at).toBe(expected);
  });

  test('moving the start keeps the duration, also across a clock change', () => {
    const {ends_at} = moveStart(SCHEDULE, new Date('2027-03-27T22:00Z'));

    expect(ends_at).toBe('2027-03-28T04:00:00.000Z');
  });

  test('moving the start keeps an end that was before it', () => {
    const schedule = {...SCHEDULE, ends_at: '2027-01-08T16:00:00.000Z'};

    expect(moveStart(schedule, new Date('2027-01-08T10:00Z')).ends_at).toBe(
      schedule.ends_at,
    );
  });

  test('changing the zone keeps the local times', () => {
    expect(changeTimeZone(SCHEDULE, 'America/New_York')).toEqual({
      starts_at: '2027-01-09T01:00:00.000Z',
      ends_at: '2027-01-09T07:00:00.000Z',
      time_zone: 'America/New_York',
    });
  });
});
