import {getHeadcount} from '../../domain/arrival';
import {getRemainingEventCapacity} from '../../domain/capacity';
import {getCapacityWarnings, getRemainingHeadcount} from '../../domain/checkIn';
import type {Admission, CapacityWarning} from '../../domain/checkIn';
import {findList, findMemberName, getTier} from '../../domain/eventDetails';
import type {CheckIn, EventDetails, Guest} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';

const MINUTE_MS = 60_000;

/** "Amara Okafor +2". */
export function formatPartyName({
  name,
  plus_ones,
}: Pick<Guest, 'name' | 'plus_ones'>) {
  return plus_ones > 0 ? `${name} +${plus_ones}` : name;
}

/** "2 of 4 arrived", or `undefined` unless only part of the party is checked in. */
export function describePartialArrival(guest: Guest) {
  return guest.arrived_count > 0 && getRemainingHeadcount(guest) > 0
    ? `${guest.arrived_count} of ${getHeadcount(guest)} arrived`
    : undefined;
}

/** "Party of 4" or "2 of 4 arrived", and `undefined` for a lone guest. */
export function describeParty(guest: Guest) {
  return guest.plus_ones > 0
    ? (describePartialArrival(guest) ?? `Party of ${getHeadcount(guest)}`)
    : undefined;
}

/** The guest's name, tier, list and note, for a screen reader. */
export function describeGuest(details: EventDetails, guest: Guest) {
  return joinDetails(
    formatPartyName(guest),
    getTier(details, guest.tier_id).name,
    findList(details, guest.list_id)?.name,
    describePartialArrival(guest),
    guest.note,
  );
}

/** One message for each capacity warning of `admission`. */
export function describeCapacityWarnings(
  view: EventView,
  admission: Admission,
) {
  return getCapacityWarnings(view, admission).map(warning =>
    describeCapacityWarning(view, admission, warning),
  );
}

export function describeCapacityWarning(
  view: EventView,
  admission: Admission,
  warning: CapacityWarning,
) {
  const {details, counts} = view;
  const resultingCount = counts.arrivedCount + admission.admittedCount;
  const outcome = `Letting them in makes it ${formatCount(resultingCount)} of ${formatCount(details.event.capacity)}.`;
  const messages: Record<CapacityWarning, string> = {
    event_full: `The event is full. ${outcome}`,
    party_exceeds_capacity: `There’s only room for ${getRemainingEventCapacity(view)} more. ${outcome}`,
    list_full: `${findList(details, admission.listId)?.name} is full.`,
  };
  return messages[warning];
}

export function describeMember(details: EventDetails, userId: string | null) {
  return findMemberName(details, userId) ?? 'a former team member';
}

/** "Checked in by Theo Brandt, 1 h 37 min ago". */
export function describeCheckIn(
  details: EventDetails,
  {checked_in_at, checked_in_by}: CheckIn,
  {userId, currentTime}: {userId: string; currentTime: number},
) {
  const memberName =
    checked_in_by === userId ? 'you' : describeMember(details, checked_in_by);
  const elapsedTime = formatElapsedTime(
    currentTime - Date.parse(checked_in_at),
  );
  return `Checked in by ${memberName}, ${elapsedTime}`;
}

function formatElapsedTime(elapsedMs: number) {
  const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount >= 24) {
    return `${formatQuantity(Math.floor(hourCount / 24), 'day')} ago`;
  }
  const parts = [
    hourCount > 0 && `${hourCount} h`,
    minuteCount % 60 > 0 && `${minuteCount % 60} min`,
  ];
  return `${parts.filter(Boolean).join(' ')} ago`;
}
