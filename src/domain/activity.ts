import type {CheckIn, Guest} from '../types/entities';
import {getHeadcount, getStandingCheckIns} from './arrival';

type ActivityFlag = 'double_entry' | 'over_capacity' | 'after_removal';
export type ActivityFilter = 'all' | ActivityFlag | 'undone';

export interface ActivityEntry {
  /** The id of `checkIn`. */
  id: string;
  guest: Guest;
  checkIn: CheckIn;
  /** `checked_in_at` in epoch milliseconds. */
  time: number;
  /** What the entry adds to `arrived_count`: 0 if it is undone or a repeat. */
  arrivalCount: number;
  /** Empty for an undone entry. */
  flags: readonly ActivityFlag[];
}

/** An unchanged guest keeps its identity, so a live update parses only changed logs. */
const entriesByGuest = new WeakMap<Guest, readonly ActivityEntry[]>();

/** Every check-in of `guests`, undone ones included, in no order. */
export function collectActivity(guests: readonly Guest[]): ActivityEntry[] {
  return guests.flatMap(guest => {
    let entries = entriesByGuest.get(guest);
    if (!entries) {
      entries = buildEntries(guest);
      entriesByGuest.set(guest, entries);
    }
    return entries;
  });
}

export function filterActivity(
  entries: readonly ActivityEntry[],
  filter: ActivityFilter,
): readonly ActivityEntry[] {
  switch (filter) {
    case 'all':
      return entries;
    case 'undone':
      return entries.filter(entry => entry.checkIn.undone_at !== null);
    default:
      return entries.filter(entry => entry.flags.includes(filter));
  }
}

/** The number of entries that each filter keeps. */
export function countActivity(
  entries: readonly ActivityEntry[],
): Record<ActivityFilter, number> {
  const counts = {
    all: entries.length,
    double_entry: 0,
    over_capacity: 0,
    after_removal: 0,
    undone: 0,
  };
  for (const {checkIn, flags} of entries) {
    counts.undone += checkIn.undone_at === null ? 0 : 1;
    for (const flag of flags) {
      counts[flag]++;
    }
  }
  return counts;
}

/** At most `limit` entries, newest first. */
export function selectNewestEntries(
  entries: readonly ActivityEntry[],
  limit: number,
): ActivityEntry[] {
  // A typed array sorts natively, so the comparator only runs on one page.
  const times = new Float64Array(entries.map(entry => entry.time)).sort();
  const cutoffTime = times[Math.max(times.length - limit, 0)];
  return entries
    .filter(entry => entry.time >= cutoffTime)
    .sort(
      (first, second) =>
        second.time - first.time ||
        (first.checkIn.id < second.checkIn.id ? 1 : -1),
    )
    .slice(0, limit);
}

function buildEntries(guest: Guest): ActivityEntry[] {
  const headcount = getHeadcount(guest);
  let remainingCount = headcount;

  const standingEntries = getStandingCheckIns(guest).map((checkIn, index) => {
    const admittedCount = checkIn.admitted_count ?? headcount;
    const arrivalCount = Math.min(admittedCount, remainingCount);
    remainingCount -= arrivalCount;

    const flags: ActivityFlag[] = [];
    if (index > 0 && arrivalCount < admittedCount) {
      flags.push('double_entry');
    }
    if (checkIn.is_over_capacity) {
      flags.push('over_capacity');
    }
    if (guest.deleted_at !== null) {
      flags.push('after_removal');
    }
    return buildEntry(guest, checkIn, arrivalCount, flags);
  });
  const undoneEntries = guest.check_ins
    .filter(checkIn => checkIn.undone_at !== null)
    .map(checkIn => buildEntry(guest, checkIn, 0, []));
  return standingEntries.concat(undoneEntries);
}

function buildEntry(
  guest: Guest,
  checkIn: CheckIn,
  arrivalCount: number,
  flags: readonly ActivityFlag[],
): ActivityEntry {
  const time = Date.parse(checkIn.checked_in_at);
  return {id: checkIn.id, guest, checkIn, time, arrivalCount, flags};
}
