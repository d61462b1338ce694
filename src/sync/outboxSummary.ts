import type {OutboxEntry} from '../db/outboxStore';
import type {SyncProblem} from './types';

export interface OutboxSummary {
  /** Pending entries that no problem holds, in order. */
  sendableEntries: OutboxEntry[];
  pendingChangeCounts: Record<string, number>;
  problems: SyncProblem[];
  entriesByProblemId: Map<string, OutboxEntry[]>;
}

/** Separates the problems, each with its guest's later entries, from the rest. */
export function summarizeOutbox(
  entries: readonly OutboxEntry[],
): OutboxSummary {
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
      problemEntries.push(entry);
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
  };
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
