import type {CheckIn, Guest, Operation, Schemas} from '../types/entities';
import {deriveArrival} from './arrival';

/**
 * Returns the guest as the server will have it after `operations`, or
 * `undefined` for a deleted guest with no standing check-in. An operation that
 * `confirmedGuest` already reflects changes nothing.
 */
export function applyOperations(
  confirmedGuest: Guest | undefined,
  operations: readonly Operation[],
  userId: string,
): Guest | undefined {
  let guest = confirmedGuest;
  for (const operation of operations) {
    if (operation.kind === 'guests.create') {
      guest ??= buildGuest(operation.row, operation.created_at, userId);
    } else if (guest) {
      guest = deriveArrival(applyChange(guest, operation, userId));
    }
  }
  return guest?.deleted_at && guest.arrived_count === 0 ? undefined : guest;
}

function applyChange(
  guest: Guest,
  operation: Exclude<Operation, {kind: 'guests.create'}>,
  userId: string,
): Guest {
  const isTarget = (checkIn: CheckIn) => checkIn.id === operation.row.id;
  switch (operation.kind) {
    case 'guests.update': {
      const updated = {...guest, ...operation.row};
      return {...updated, contact: updated.contact || null};
    }
    case 'guests.delete':
      return {...guest, deleted_at: guest.deleted_at ?? operation.created_at};
    case 'check_ins.create':
      return guest.check_ins.some(isTarget)
        ? guest
        : {
            ...guest,
            check_ins: [
              ...guest.check_ins,
              buildCheckIn(operation.row, userId),
            ],
          };
    case 'check_ins.undo':
      return {
        ...guest,
        check_ins: guest.check_ins.map(checkIn =>
          isTarget(checkIn) && checkIn.undone_at === null
            ? {...checkIn, undone_at: operation.created_at, undone_by: userId}
            : checkIn,
        ),
      };
  }
}

/** A guest with the server's defaults, and without the codes that it assigns. */
export function buildGuest(
  row: Schemas['GuestCreateRow'],
  createdAt: string,
  userId: string,
): Guest {
  return {
    ...row,
    plus_ones: row.plus_ones ?? 0,
    note: row.note ?? '',
    rsvp: row.rsvp ?? 'pending',
    contact: row.contact || null,
    qr_code: null,
    link_token: null,
    invitation_status: null,
    checked_in_at: null,
    checked_in_by: null,
    arrived_count: 0,
    check_ins: [],
    added_by: userId,
    updated_at: createdAt,
    deleted_at: null,
  };
}

function buildCheckIn(
  row: Schemas['CheckInCreateRow'],
  userId: string,
): CheckIn {
  return {
    id: row.id,
    checked_in_at: row.checked_in_at,
    checked_in_by: userId,
    admitted_count: row.admitted_count ?? null,
    is_over_capacity: false,
    undone_at: null,
    undone_by: null,
  };
}
