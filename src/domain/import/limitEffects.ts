import type {GuestList} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {FREE_HEADCOUNT_LIMIT, getRemainingFreeHeadcount} from '../capacity';
import type {ImportSelection} from './selection';

export interface LimitEffect {
  /** Absent for the free limit. */
  list?: GuestList;
  limit: number;
  currentCount: number;
  addedCount: number;
  /** Positive when the import passes `limit`. */
  excessCount: number;
}

/** The effect on the free limit, and on each list with a capacity that gets guests. */
export function getLimitEffects(
  view: Pick<EventView, 'details' | 'counts'>,
  {headcount, headcountsByListId}: ImportSelection,
) {
  const {details, counts} = view;
  const effects: LimitEffect[] = [];
  if (getRemainingFreeHeadcount(view) < Infinity && headcount > 0) {
    effects.push(
      buildEffect(FREE_HEADCOUNT_LIMIT, counts.listedCount, headcount),
    );
  }
  for (const list of details.lists) {
    const addedCount = headcountsByListId.get(list.id);
    if (list.capacity && addedCount) {
      const {listedCount} = counts.byList[list.id];
      effects.push({
        ...buildEffect(list.capacity, listedCount, addedCount),
        list,
      });
    }
  }
  return effects;
}

function buildEffect(limit: number, currentCount: number, addedCount: number) {
  return {
    limit,
    currentCount,
    addedCount,
    excessCount: currentCount + addedCount - limit,
  };
}
