import {getStandingCheckIns} from '../domain/arrival';
import {findList} from '../domain/eventDetails';
import type {NewGuest, Operation} from '../types/entities';
import type {EventView} from '../types/eventView';
import {generateId} from '../utils/generateId';
import type {ServerClock} from './clock';
import type {NewOutboxEntry, Outbox} from './outbox';
import type {CheckInOptions, GuestCommands} from './types';

/** Translates each user action into operations and appends them to the outbox. */
export function createGuestCommands(
  outbox: Outbox,
  clock: ServerClock,
  findView: (eventId: string) => EventView | undefined,
): GuestCommands {
  function createHeader(createdAt = clock.createTimestamp()) {
    return {op_id: generateId(), created_at: createdAt};
  }

  function buildCreate(guest: NewGuest, createdAt?: string): Operation {
    return {
      ...createHeader(createdAt),
      kind: 'guests.create',
      row: {...guest, id: generateId()},
    };
  }

  function buildCheckIn(
    guestId: string,
    options: CheckInOptions = {},
  ): Operation {
    const header = createHeader();
    const row = {
      id: generateId(),
      guest_id: guestId,
      checked_in_at: header.created_at,
      admitted_count: options.admittedCount,
      over_capacity_confirmed: options.isOverCapacityConfirmed,
    };
    return {...header, kind: 'check_ins.create', row};
  }

  function buildUndo(checkInId: string): Operation {
    return {...createHeader(), kind: 'check_ins.undo', row: {id: checkInId}};
  }

  /** Builds the entries of one user action on one guest. */
  function buildEntries(
    eventId: string,
    guestId: string,
    operations: Operation[],
    newGuest?: NewGuest,
  ): NewOutboxEntry[] {
    const view = findView(eventId);
    const guest = newGuest ?? view?.guests.getById(guestId);
    const labels = {
      eventName: view?.details.event.name ?? '',
      timeZone: view?.details.event.time_zone ?? 'UTC',
      guestName: guest?.name ?? '',
      listName:
        (view && guest && findList(view.details, guest.list_id)?.name) ?? '',
    };
    const party = guest && {
      list_id: guest.list_id,
      tier_id: guest.tier_id,
      plus_ones: guest.plus_ones,
    };
    const changeId = operations[0].op_id;
    return operations.map(operation => ({
      eventId,
      guestId,
      changeId,
      operation,
      labels,
      party: operation.kind === 'check_ins.create' ? party : undefined,
    }));
  }

  return {
    addGuests(eventId, guests) {
      // At 1 ms per guest, a long list would push later timestamps into the future.
      const createdAt = clock.createTimestamp();
      const entries = guests.flatMap(guest => {
        const create = buildCreate(guest, createdAt);
        return buildEntries(eventId, create.row.id, [create], guest);
      });
      outbox.appendEntries(entries);
      return entries.map(entry => entry.guestId);
    },

    addAndCheckInGuest(eventId, guest, options) {
      const create = buildCreate(guest);
      const guestId = create.row.id;
      const checkIn = buildCheckIn(guestId, options);
      outbox.appendEntries(
        buildEntries(eventId, guestId, [create, checkIn], guest),
      );
      return {eventId, guestId, checkInId: checkIn.row.id};
    },

    updateGuest(eventId, guestId, fields) {
      const presentFields = Object.entries(fields).filter(
        ([, value]) => value !== undefined,
      );
      if (presentFields.length > 0) {
        const row = {...Object.fromEntries(presentFields), id: guestId};
        outbox.appendEntries(
          buildEntries(eventId, guestId, [
            {...createHeader(), kind: 'guests.update', row},
          ]),
        );
      }
    },

    deleteGuest(eventId, guestId) {
      const guest = findView(eventId)?.guests.getById(guestId);
      const operations = (guest ? getStandingCheckIns(guest) : []).map(
        checkIn => buildUndo(checkIn.id),
      );
      operations.push({
        ...createHeader(),
        kind: 'guests.delete',
        row: {id: guestId},
      });
      outbox.appendEntries(buildEntries(eventId, guestId, operations));
    },

    checkInGuest(eventId, guestId, options) {
      const checkIn = buildCheckIn(guestId, options);
      outbox.appendEntries(buildEntries(eventId, guestId, [checkIn]));
      return {eventId, guestId, checkInId: checkIn.row.id};
    },

    undoCheckIn({eventId, guestId, checkInId}) {
      outbox.appendEntries(
        buildEntries(eventId, guestId, [buildUndo(checkInId)]),
      );
    },
  };
}
