import type {CheckIn, Guest} from '../types/entities';

export function getHeadcount(guest: {plus_ones?: number}): number {
  return 1 + (guest.plus_ones ?? 0);
}

/** The entries that are not undone, earliest first. The id breaks a tie. */
export function getStandingCheckIns(guest: Guest): CheckIn[] {
  return guest.check_ins
    .filter(checkIn => checkIn.undone_at === null)
    .sort(
      (first, second) =>
        Date.parse(first.checked_in_at) - Date.parse(second.checked_in_at) ||
        (first.id < second.id ? -1 : 1),
    );
}

/** Recomputes the arrival fields from the check-in log, as the server does. */
export function deriveArrival(guest: Guest): Guest {
  const headcount = getHeadcount(guest);
  const checkIns = getStandingCheckIns(guest);
  const admittedTotal = checkIns.reduce(
    (total, checkIn) => total + (checkIn.admitted_count ?? headcount),
    0,
  );
  return {
    ...guest,
    checked_in_at: checkIns[0]?.checked_in_at ?? null,
    checked_in_by: checkIns[0]?.checked_in_by ?? null,
    arrived_count: Math.min(admittedTotal, headcount),
  };
}
