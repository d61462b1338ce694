import type {Guest, Rsvp} from '../types/entities';
import type {GuestIndex, GuestSearchResult} from '../types/eventView';
import {getHeadcount} from './arrival';

export type ArrivalFilter = 'all' | 'not_arrived' | 'arrived';

/** An absent field matches every guest. */
export interface GuestFilter {
  arrival: ArrivalFilter;
  listId?: string;
  tierId?: string;
  rsvp?: Rsvp;
}

/** A party that has partly arrived matches both arrival filters. */
export function filterGuests(
  guests: readonly Guest[],
  {arrival, listId, tierId, rsvp}: GuestFilter,
): Guest[] {
  return guests.filter(
    guest =>
      (listId === undefined || guest.list_id === listId) &&
      (tierId === undefined || guest.tier_id === tierId) &&
      (rsvp === undefined || guest.rsvp === rsvp) &&
      (arrival !== 'arrived' || guest.arrived_count > 0) &&
      (arrival !== 'not_arrived' || guest.arrived_count < getHeadcount(guest)),
  );
}

/** An empty `query` matches every listed guest. */
export function searchGuests(
  guests: GuestIndex,
  query: string,
): GuestSearchResult {
  return query === ''
    ? {matches: guests.getListedGuests(), similarMatches: []}
    : guests.searchByName(query);
}
