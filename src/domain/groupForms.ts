import * as v from 'valibot';
import type {Tier} from '../types/entities';
import {formatCount} from '../utils/formatNumber';
import {capacitySchema} from './eventForm';
import {nameSchema} from './fieldSchemas';

// A group is a tier or a guest list. The server enforces these limits, and unique names.
export const MAX_TIER_COUNT = 20;
export const MAX_LIST_COUNT = 100;

export const tierSchema = v.object({
  name: nameSchema,
  color: v.string(),
  icon: v.custom<Tier['icon']>(icon => typeof icon === 'string'),
  notify_on_arrival: v.boolean(),
  is_paying: v.boolean(),
});

/** An empty capacity means that the list has none. */
export function createListSchema(eventCapacity: number) {
  const listCapacitySchema = v.pipe(
    capacitySchema,
    v.maxValue(
      eventCapacity,
      `A list can’t hold more than the event’s ${formatCount(eventCapacity)}`,
    ),
  );
  return v.object({
    name: nameSchema,
    capacity: v.pipe(
      v.string(),
      v.transform(text => text.trim() || undefined),
      v.optional(listCapacitySchema),
    ),
  });
}
