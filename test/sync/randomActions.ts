import fc from 'fast-check';
import {getStandingCheckIns} from '../../src/domain/arrival';
import type {Guest, Operation} from '../../src/types/entities';
import type {EventPhone} from '../support/eventPhone';
import {CAPTIVE_PORTAL, SERVER_ERROR} from '../support/simulatedNetwork';
import type {Fault} from '../support/simulatedNetwork';

/** An operation that a user action must produce. */
export interface ExpectedOperation {
  kind: Operation['kind'];
  rowId: string;
}

function defineAction<const Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: {[Name in keyof Fields]: fc.Arbitrary<Fields[Name]>},
) {
  return {
    weight,
    arbitrary: fc.record<Fields>(fields).map(values => ({type, ...values})),
  };
}

const guestIndex = fc.nat(20);
// Large parties make many runs reach the free limit.
const plusOnes = fc.nat(10);

export const actionArbitrary = fc.oneof(
  defineAction('add', 2, {plusOnes}),
  defineAction('add_and_check_in', 2, {plusOnes}),
  defineAction('edit', 5, {
    guestIndex,
    fields: fc.record(
      {
        note: fc.stringMatching(/^[a-z]{0,4}$/),
        plus_ones: plusOnes,
        rsvp: fc.constantFrom('pending', 'yes', 'no', 'maybe'),
      },
      {requiredKeys: []},
    ),
  }),
  defineAction('delete', 2, {guestIndex}),
  defineAction('check_in', 6, {
    guestIndex,
    admittedCount: fc.constantFrom(undefined, 1, 2),
  }),
  defineAction('undo', 3, {guestIndex}),
  defineAction('set_online', 4, {isOnline: fc.boolean()}),
  defineAction('set_socket_blocked', 1, {isBlocked: fc.boolean()}),
  defineAction('inject_fault', 3, {
    fault: fc.constantFrom<Fault>(
      'lost_reply',
      'lost_reply',
      'hang',
      CAPTIVE_PORTAL,
      SERVER_ERROR,
    ),
    route: fc.constantFrom('sync', 'changes', undefined),
  }),
  defineAction('clear_faults', 2, {}),
  defineAction('restart', 2, {}),
  defineAction('retry_problems', 1, {}),
  defineAction('wait_until_idle', 4, {}),
);

export type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Does not wait for the server, so the actions of different phones overlap. */
export async function performAction(
  phone: EventPhone,
  action: Action,
): Promise<ExpectedOperation[]> {
  if ('guestIndex' in action) {
    const guests = phone.view.guests.getListedGuests();
    const guest = guests[action.guestIndex % guests.length];
    return guest ? changeGuest(phone, guest, action) : [];
  }
  if ('plusOnes' in action) {
    return addGuest(phone, action);
  }
  switch (action.type) {
    case 'set_online':
      phone.network.setOnline(action.isOnline);
      break;
    case 'set_socket_blocked':
      phone.network.setSocketBlocked(action.isBlocked);
      break;
    case 'inject_fault':
      phone.network.injectFault(action.fault, action.route);
      break;
    case 'clear_faults':
      phone.network.clearFaults();
      break;
    case 'restart':
      await phone.restartApp();
      break;
    case 'retry_problems':
      phone.engine.retryAllProblems();
      break;
    case 'wait_until_idle':
      await phone.waitUntilIdle();
  }
  return [];
}

function addGuest(
  phone: EventPhone,
  action: Extract<Action, {plusOnes: number}>,
): ExpectedOperation[] {
  const fields = {
    name: `Walk-in ${phone.getGuestNames().length}`,
    plus_ones: action.plusOnes,
  };
  if (action.type === 'add') {
    return [{kind: 'guests.create', rowId: phone.addGuest(fields)}];
  }
  const {guestId, checkInId} = phone.addAndCheckInGuest(fields);
  return [
    {kind: 'guests.create', rowId: guestId},
    {kind: 'check_ins.create', rowId: checkInId},
  ];
}

function changeGuest(
  phone: EventPhone,
  guest: Guest,
  action: Extract<Action, {guestIndex: number}>,
): ExpectedOperation[] {
  const undos = getStandingCheckIns(guest).map(({id}) => ({
    kind: 'check_ins.undo' as const,
    rowId: id,
  }));
  switch (action.type) {
    case 'edit':
      phone.updateGuest(guest.id, action.fields);
      return Object.keys(action.fields).length > 0
        ? [{kind: 'guests.update', rowId: guest.id}]
        : [];
    case 'delete':
      phone.deleteGuest(guest.id);
      return [...undos, {kind: 'guests.delete', rowId: guest.id}];
    case 'check_in':
      return [
        {
          kind: 'check_ins.create',
          rowId: phone.checkInGuest(guest.id, action).checkInId,
        },
      ];
    case 'undo':
      if (undos.length > 0) {
        phone.engine.undoCheckIn({
          eventId: phone.event.id,
          guestId: guest.id,
          checkInId: undos[0].rowId,
        });
      }
      return undos.slice(0, 1);
  }
}
