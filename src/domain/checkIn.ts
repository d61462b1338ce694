import type {Guest} from '../types/entities';
import type {DownloadProgress, EventView} from '../types/eventView';
import {getHeadcount} from './arrival';
import {getRemainingEventCapacity, isEventFull, isListFull} from './capacity';

const INVITE_CODE_LENGTH = 21;
const INVITE_CODE_PATTERN = new RegExp(`^[0-9A-Za-z]{${INVITE_CODE_LENGTH}}$`);

/** A guest as last seen, or a code that matched no guest when it was scanned. */
export type ScanTarget = {guest: Guest} | {code: string};

export type ScanResult =
  | {kind: 'valid'; guest: Guest}
  | {kind: 'partly_arrived'; guest: Guest}
  | {kind: 'duplicate'; guest: Guest}
  | {kind: 'removed'; guest: Guest; isCheckedIn: boolean}
  | {kind: 'unknown'}
  | {kind: 'download_incomplete'; progress: DownloadProgress};

export type CapacityWarning =
  'event_full' | 'party_exceeds_capacity' | 'list_full';

/** `admittedCount` people from one list who are about to be checked in. */
export interface Admission {
  listId: string;
  admittedCount: number;
}

export function createScanTarget(view: EventView, code: string): ScanTarget {
  const guest = view.guests.getByCode(code);
  return guest ? {guest} : {code};
}

export function getScanResult(view: EventView, target: ScanTarget): ScanResult {
  if ('guest' in target) {
    const guest = view.guests.getById(target.guest.id);
    return guest
      ? getGuestResult(guest)
      : {kind: 'removed', guest: target.guest, isCheckedIn: false};
  }
  const guest = view.guests.getByCode(target.code);
  if (guest) {
    return getGuestResult(guest);
  }
  return view.download
    ? {kind: 'download_incomplete', progress: view.download}
    : {kind: 'unknown'};
}

function getGuestResult(guest: Guest): ScanResult {
  if (guest.deleted_at) {
    return {kind: 'removed', guest, isCheckedIn: guest.arrived_count > 0};
  }
  if (guest.arrived_count === 0) {
    return {kind: 'valid', guest};
  }
  return getRemainingHeadcount(guest) > 0
    ? {kind: 'partly_arrived', guest}
    : {kind: 'duplicate', guest};
}

/** The members of a party who are not checked in. */
export function getRemainingHeadcount(guest: Guest) {
  return getHeadcount(guest) - guest.arrived_count;
}

export function getCapacityWarnings(
  view: EventView,
  {listId, admittedCount}: Admission,
): CapacityWarning[] {
  const warnings: CapacityWarning[] = [];
  if (isEventFull(view)) {
    warnings.push('event_full');
  } else if (admittedCount > getRemainingEventCapacity(view)) {
    warnings.push('party_exceeds_capacity');
  }
  if (isListFull(view, listId)) {
    warnings.push('list_full');
  }
  return warnings;
}

/** A party that only crosses the event's capacity needs no confirmation. */
export function needsOverCapacityConfirmation(view: EventView, listId: string) {
  return isEventFull(view) || isListFull(view, listId);
}

/** True for a lone guest with no note and no warning. */
export function canCheckInWithoutPopup(view: EventView, guest: Guest) {
  return (
    getGuestResult(guest).kind === 'valid' &&
    guest.plus_ones === 0 &&
    guest.note === '' &&
    guest.rsvp !== 'no' &&
    !needsOverCapacityConfirmation(view, guest.list_id)
  );
}

/** Returns the invite code that `query` holds, or `undefined` for a name. */
export function findInviteCode({guests}: EventView, query: string) {
  const text = query.trim();
  // A keyboard-type scanner appends its code to the previous query.
  const suffix = text.slice(-INVITE_CODE_LENGTH);
  if (guests.getByCode(suffix)) {
    return suffix;
  }
  const isUnknownCode =
    INVITE_CODE_PATTERN.test(text) &&
    guests.searchByName(text).matches.length === 0;
  return isUnknownCode ? text : undefined;
}
