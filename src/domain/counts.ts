import type {EventDetails, Guest} from '../types/entities';
import type {Attendance, EventCounts} from '../types/eventView';
import {getHeadcount} from './arrival';

type AttendanceById = Record<string, Attendance>;

/** Keeps an event's counts current at a constant cost per changed guest. */
export class GuestCounter {
  private readonly total = createAttendance();
  private readonly byTier: AttendanceById = {};
  private readonly byList: AttendanceById = {};
  private readonly byRsvp = {pending: 0, yes: 0, no: 0, maybe: 0};

  replaceGuest(previous: Guest | undefined, next: Guest | undefined) {
    if (previous) {
      this.countGuest(previous, -1);
    }
    if (next) {
      this.countGuest(next, 1);
    }
  }

  getCounts({tiers, lists}: EventDetails): EventCounts {
    return {
      ...this.total,
      byTier: copyAttendance(tiers, this.byTier),
      byList: copyAttendance(lists, this.byList),
      byRsvp: {...this.byRsvp},
    };
  }

  private countGuest(guest: Guest, sign: 1 | -1) {
    // A deleted guest with a standing check-in is inside, but on no list.
    const listedDelta = guest.deleted_at ? 0 : sign * getHeadcount(guest);
    const tier = (this.byTier[guest.tier_id] ??= createAttendance());
    const list = (this.byList[guest.list_id] ??= createAttendance());
    for (const attendance of [this.total, tier, list]) {
      attendance.listedCount += listedDelta;
      attendance.arrivedCount += sign * guest.arrived_count;
    }
    this.byRsvp[guest.rsvp] += listedDelta;
  }
}

function createAttendance(): Attendance {
  return {listedCount: 0, arrivedCount: 0};
}

function copyAttendance(
  groups: readonly {id: string}[],
  source: AttendanceById,
) {
  return Object.fromEntries(
    groups.map(({id}) => [id, {...createAttendance(), ...source[id]}]),
  );
}
