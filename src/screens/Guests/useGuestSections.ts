import {useDeferredValue, useMemo} from 'react';
import type {GuestSection} from '../../components/GuestRowList';
import {getHeadcount} from '../../domain/arrival';
import {filterGuests, searchGuests} from '../../domain/guestFilter';
import type {GuestFilter} from '../../domain/guestFilter';
import type {Guest} from '../../types/entities';
import type {GuestIndex} from '../../types/eventView';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';

/** The guests that match `filter` and `query`, then those with a similar name. */
export function useGuestSections(
  guests: GuestIndex,
  filter: GuestFilter,
  query: string,
): GuestSection[] {
  const deferredQuery = useDeferredValue(query.trim());
  return useMemo(() => {
    const {matches, similarMatches} = searchGuests(guests, deferredQuery);
    const filteredMatches = filterGuests(matches, filter);
    const isFiltered =
      deferredQuery !== '' ||
      filter.arrival !== 'all' ||
      filter.tierId !== undefined ||
      filter.rsvp !== undefined;
    return [
      {
        title: isFiltered ? describeMatches(filteredMatches) : undefined,
        guests: filteredMatches,
      },
      {title: 'Similar names', guests: filterGuests(similarMatches, filter)},
    ];
  }, [guests, filter, deferredQuery]);
}

function describeMatches(guests: readonly Guest[]) {
  const headcount = guests.reduce(
    (total, guest) => total + getHeadcount(guest),
    0,
  );
  return joinDetails(
    formatQuantity(guests.length, 'guest'),
    headcount > guests.length && `${formatCount(headcount)} with plus-ones`,
  );
}
