import * as v from 'valibot';
import type {Guest, GuestList, Schemas} from '../types/entities';
import {collectActivity} from './activity';
import {emailSchema} from './fieldSchemas';

export type AssignableRole = Schemas['AssignableRole'];

export const ASSIGNABLE_ROLES: readonly AssignableRole[] = [
  'manager',
  'door',
  'promoter',
];

export interface MemberValues {
  email: string;
  role: AssignableRole;
  list_ids: string[];
}

/** Drops the ids that are not in `lists`: a list can be deleted while the form is open. */
export function createMemberSchema(lists: readonly GuestList[]) {
  return v.pipe(
    v.object({
      email: emailSchema,
      role: v.picklist(ASSIGNABLE_ROLES),
      list_ids: v.pipe(
        v.array(v.string()),
        v.filterItems(listId => lists.some(list => list.id === listId)),
      ),
    }),
    v.forward(
      v.partialCheck(
        [['role'], ['list_ids']],
        ({role, list_ids}) => role !== 'promoter' || list_ids.length > 0,
        'Choose at least one list',
      ),
      ['list_ids'],
    ),
  );
}

/** Maps each user id to the number of people whom that user checked in. */
export function countArrivalsByUser(guests: readonly Guest[]) {
  const counts = new Map<string, number>();
  for (const {checkIn, arrivalCount} of collectActivity(guests)) {
    const userId = checkIn.checked_in_by;
    counts.set(userId, (counts.get(userId) ?? 0) + arrivalCount);
  }
  return counts;
}
