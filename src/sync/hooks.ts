import {useEffect, useReducer} from 'react';
import {useStore} from 'zustand';
import {useSyncEngine} from '../context/session';
import {selectEventView} from './state';
import type {EventState, EventSyncStatus, SyncState} from './types';

const LOADING_STATE: EventState = {status: 'loading'};
const UNSYNCED_STATUS: EventSyncStatus = {
  lastSyncedAt: null,
  isStale: false,
  pendingChangeCount: 0,
};
const CLOCK_REFRESH_MS = 15_000;

export function useSyncState<Selected>(select: (state: SyncState) => Selected) {
  return useStore(useSyncEngine().store, select);
}

export function useIsOnline() {
  return useSyncState(state => state.isOnline);
}

/** Loads the event if necessary, and follows its state. */
export function useEventState(eventId: string): EventState {
  const engine = useSyncEngine();
  useEffect(() => {
    engine.openEvent(eventId);
  }, [engine, eventId]);
  return useSyncState(state => state.events[eventId] ?? LOADING_STATE);
}

/** Follows an event that is already loaded, and loads nothing. */
export function useLoadedEventView(eventId: string) {
  return useSyncState(state => selectEventView(state, eventId));
}

export function useEventSyncStatus(eventId: string): EventSyncStatus {
  return useSyncState(state => state.statuses[eventId] ?? UNSYNCED_STATUS);
}

/** The server's time in epoch milliseconds. The caller re-renders every 15 s. */
export function useCurrentTime(): number {
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setInterval(requestRender, CLOCK_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncEngine().getCurrentTime();
}
