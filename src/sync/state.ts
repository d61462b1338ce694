import {shallow} from 'zustand/vanilla/shallow';
import type {SyncContext} from './context';
import type {EventCollection} from './eventCollection';
import type {OutboxSummary} from './outboxSummary';
import type {SyncState} from './types';

export const INITIAL_STATE: SyncState = {
  isOnline: true,
  hasStorageFailure: false,
  hasUnreadableChanges: false,
  eventList: {status: 'loading'},
  events: {},
  statuses: {},
  pendingChangeCount: 0,
  problems: [],
};

/** Builds the store's state. Unchanged values keep their identity, so nothing re-renders for them. */
export function buildState(
  previous: SyncState,
  {clock, monitor, timing, isOnline}: SyncContext,
  collection: EventCollection,
  {pendingChangeCounts, problems, hasUnreadableEntries}: OutboxSummary,
): SyncState {
  const events: SyncState['events'] = {};
  const statuses: SyncState['statuses'] = {};
  collection.syncsByEventId.forEach((sync, eventId) => {
    const {lastSyncedAt, lastPageAt} = sync;
    const isOverdue =
      lastPageAt !== null &&
      clock.getCurrentTime() - lastPageAt > timing.staleAfterMs;
    events[eventId] = reuseIfEqual(previous.events[eventId], sync.getState());
    statuses[eventId] = reuseIfEqual(previous.statuses[eventId], {
      lastSyncedAt,
      isStale: !isOnline() || isOverdue,
      pendingChangeCount: pendingChangeCounts[eventId] ?? 0,
    });
  });

  return reuseIfEqual(previous, {
    isOnline: isOnline(),
    hasStorageFailure: monitor.hasStorageFailure,
    hasUnreadableChanges: hasUnreadableEntries,
    eventList: reuseIfEqual(previous.eventList, collection.getListState()),
    events: reuseIfEqual(previous.events, events),
    statuses: reuseIfEqual(previous.statuses, statuses),
    pendingChangeCount: Object.values(pendingChangeCounts).reduce(
      (total, count) => total + count,
      0,
    ),
    problems: reuseIfEqual(previous.problems, problems),
  });
}

export function selectEventView(state: SyncState, eventId: string) {
  const eventState = state.events[eventId];
  return eventState?.status === 'ready' ? eventState.view : undefined;
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}
