import * as v from 'valibot';
import type {Guest, Role} from '../types/entities';
import {getChangedFields} from '../utils/changedFields';
import {getHeadcount} from './arrival';
import type {HeadcountIncrease} from './capacity';
import {guestDetailsSchema} from './guestSchema';

export const guestFormSchema = v.object({
  ...guestDetailsSchema.entries,
  list_id: v.pipe(v.string(), v.nonEmpty('Choose a list')),
  tier_id: v.string(),
  rsvp: v.picklist(['pending', 'yes', 'maybe', 'no']),
});

export type GuestFormValues = v.InferOutput<typeof guestFormSchema>;

export function getFormValues(guest: Guest): GuestFormValues {
  const {name, contact, plus_ones, note, list_id, tier_id, rsvp} = guest;
  return {
    name,
    contact: contact ?? '',
    plus_ones,
    note,
    list_id,
    tier_id,
    rsvp,
  };
}

/**
 * The fields to send for the parsed `output` of the form: only the user's edits,
 * so that another device's edits to other fields survive. Normalization by the
 * schema alone, such as lowercasing an address, is not an edit.
 */
export function getUpdateFields(
  savedValues: GuestFormValues,
  output: GuestFormValues,
) {
  const parsed = v.safeParse(guestFormSchema, savedValues);
  return getChangedFields(parsed.success ? parsed.output : savedValues, output);
}

/** The saved values of the fields that `role` may no longer change. */
export function getLockedValues(
  guest: Guest,
  role: Role,
): Partial<GuestFormValues> {
  const {list_id, tier_id, plus_ones} = guest;
  return isGuestLocked(guest, role) ? {list_id, tier_id, plus_ones} : {};
}

/** `guest` is `undefined` for a new guest. */
export function getHeadcountIncrease(
  guest: Guest | undefined,
  values: GuestFormValues,
): HeadcountIncrease {
  const headcount = getHeadcount(values);
  const eventDelta = headcount - (guest ? getHeadcount(guest) : 0);
  return {
    listId: values.list_id,
    listDelta: guest?.list_id === values.list_id ? eventDelta : headcount,
    eventDelta,
  };
}

/**
 * Whether `role` can neither delete the guest nor change the tier, list or
 * plus-ones, which would rewrite capacity and profit.
 */
export function isGuestLocked(guest: Guest, role: Role) {
  return role === 'promoter' && guest.arrived_count > 0;
}
