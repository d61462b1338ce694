import type {Guest, Operation} from '../../src/types/entities';

function selectOperations<Kind extends Operation['kind']>(
  operations: Operation[],
  kind: Kind,
) {
  return operations.filter(
    (operation): operation is Extract<Operation, {kind: Kind}> =>
      operation.kind === kind,
  );
}

/**
 * The guests that a set of accepted operations must produce, by id. It shares
 * no code with the app or the server, and ignores the order of arrival.
 */
export function computeExpectedGuests(operations: Operation[]) {
  const getRowIds = (kind: Operation['kind']) =>
    selectOperations(operations, kind).map(({row}) => row.id);
  const deletedIds = getRowIds('guests.delete');
  const undoneIds = getRowIds('check_ins.undo');
  const updates = selectOperations(operations, 'guests.update').sort(
    (first, second) =>
      first.created_at + first.op_id < second.created_at + second.op_id
        ? -1
        : 1,
  );

  const guests: Record<string, ReturnType<typeof summarizeGuest>> = {};
  for (const {row: createdRow} of selectOperations(
    operations,
    'guests.create',
  )) {
    const {id} = createdRow;
    const {name, note, rsvp, plus_ones} = Object.assign(
      {note: '', rsvp: 'pending', plus_ones: 0},
      createdRow,
      ...updates.map(({row}) => row).filter(row => row.id === id),
    );
    const checkIns = selectOperations(operations, 'check_ins.create')
      .map(({row}) => row)
      .filter(row => row.guest_id === id && !undoneIds.includes(row.id));
    const admittedCount = checkIns.reduce(
      (total, row) => total + (row.admitted_count ?? Infinity),
      0,
    );
    const isDeleted = deletedIds.includes(id);
    if (!isDeleted || checkIns.length > 0) {
      guests[id] = {
        name,
        note,
        rsvp,
        listedCount: isDeleted ? 0 : plus_ones + 1,
        arrivedCount: Math.min(admittedCount, plus_ones + 1),
        checkedInAt: checkIns.map(row => row.checked_in_at).sort()[0] ?? null,
        checkInIds: checkIns.map(row => row.id).sort(),
      };
    }
  }
  return guests;
}

export function summarizeGuest(guest: Guest) {
  return {
    name: guest.name,
    note: guest.note,
    rsvp: guest.rsvp,
    listedCount: guest.deleted_at ? 0 : guest.plus_ones + 1,
    arrivedCount: guest.arrived_count,
    checkedInAt:
      guest.checked_in_at && new Date(guest.checked_in_at).toISOString(),
    checkInIds: guest.check_ins
      .filter(checkIn => !checkIn.undone_at)
      .map(checkIn => checkIn.id)
      .sort(),
  };
}
