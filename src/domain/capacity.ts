import type {EventView} from '../types/eventView';
import {findList} from './eventDetails';

export const FREE_HEADCOUNT_LIMIT = 24;

type CapacityView = Pick<EventView, 'details' | 'counts'>;

export interface HeadcountIncrease {
  listId: string;
  /** People added to the list. */
  listDelta: number;
  /** People added to the event: 0 for a move between lists. */
  eventDelta: number;
}

export type HeadcountVerdict =
  | 'allowed'
  | 'free_limit_exceeded'
  | 'list_capacity_exceeded'
  | 'needs_confirmation';

/** Negative when the event is over capacity. */
export function getRemainingEventCapacity({details, counts}: CapacityView) {
  return details.event.capacity - counts.arrivedCount;
}

export function isEventFull(view: CapacityView) {
  return getRemainingEventCapacity(view) <= 0;
}

/** `Infinity` for a list without a capacity; negative when it is over capacity. */
export function getRemainingListCapacity(
  {details, counts}: CapacityView,
  listId: string,
) {
  const capacity = findList(details, listId)?.capacity;
  return capacity ? capacity - counts.byList[listId].listedCount : Infinity;
}

export function isListFull(view: CapacityView, listId: string) {
  return getRemainingListCapacity(view, listId) <= 0;
}

/** `Infinity` on the full plan. A pending upgrade counts as free. */
export function getRemainingFreeHeadcount({details, counts}: CapacityView) {
  return details.event.plan === 'full'
    ? Infinity
    : Math.max(FREE_HEADCOUNT_LIMIT - counts.listedCount, 0);
}

/** Only a promoter is stopped by a list's capacity; other roles confirm. */
export function assessHeadcountIncrease(
  view: CapacityView,
  {listId, listDelta, eventDelta}: HeadcountIncrease,
): HeadcountVerdict {
  if (eventDelta > getRemainingFreeHeadcount(view)) {
    return 'free_limit_exceeded';
  }
  if (listDelta <= Math.max(getRemainingListCapacity(view, listId), 0)) {
    return 'allowed';
  }
  return view.details.membership.role === 'promoter'
    ? 'list_capacity_exceeded'
    : 'needs_confirmation';
}
