import type {OutboxEntry} from '../db/outboxStore';
import type {SyncProblem} from './types';

export interface OutboxSummary {
  /** Pending entries that no problem holds, in order. */
  sendableEntries: OutboxEntry[];
  pendingChangeCounts: Record<string, number>;
  problems: SyncProblem[];
  entriesByProblemId: Map<string, OutboxEntry[]>;
  hasUnreadableEntries: boolean;
}

/** Separates the problems, each with the entries that it holds, from the rest. */
export function summarizeOutbox(
  entries: readonly OutboxEntry[],
  hasUnreadableEntries: boolean,
): OutboxSummary {
  const deletionChangeIds = new Set(
    entries
      .filter(entry => entry.operation.kind === 'guests.delete')
      .map(entry => entry.changeId),
  );
  const sendableEntries: OutboxEntry[] = [];
  const entriesByProblemId = new Map<string, OutboxEntry[]>();
  const failures: Omit<SyncProblem, 'operations'>[] = [];

  for (const entry of entries) {
    const {eventId, guestId, labels, delivery} = entry;
    if (delivery.status === 'accepted') {
      continue;
    }
    // A guest has at most one problem, so the guest's id identifies it.
    const problemEntries = entriesByProblemId.get(guestId);
    if (problemEntries) {
      const isHeld =
        delivery.status !== 'pending' ||
        deletionChangeIds.has(entry.changeId) ||
        !isIndependentOfProblem(entry, problemEntries);
      (isHeld ? problemEntries : sendableEntries).push(entry);
    } else if (delivery.status === 'pending') {
      sendableEntries.push(entry);
    } else {
      entriesByProblemId.set(guestId, [entry]);
      failures.push({
        ...labels,
        id: guestId,
        eventId,
        guestId,
        cause: delivery.status,
        failureCode: delivery.failureCode,
      });
    }
  }

  return {
    sendableEntries,
    pendingChangeCounts: countChangesByEvent(sendableEntries),
    problems: failures.map(failure => ({
      ...failure,
      operations: (entriesByProblemId.get(failure.id) ?? []).map(
        entry => entry.operation,
      ),
    })),
    entriesByProblemId,
    hasUnreadableEntries,
  };
}

/**
 * Every door must count a guest who is inside, so a check-in or an undo waits
 * only for the operation that creates the row it refers to.
 */
function isIndependentOfProblem(
  {operation}: OutboxEntry,
  problemEntries: readonly OutboxEntry[],
) {
  return (
    operation.kind.startsWith('check_ins.') &&
    !problemEntries.some(
      ({operation: held}) =>
        held.kind === 'guests.create' || held.row.id === operation.row.id,
    )
  );
}

function countChangesByEvent(entries: readonly OutboxEntry[]) {
  const counts: Record<string, number> = {};
  entries.forEach(({eventId, changeId}, index) => {
    if (changeId !== entries[index - 1]?.changeId) {
      counts[eventId] = (counts[eventId] ?? 0) + 1;
    }
  });
  return counts;
}
