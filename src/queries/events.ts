import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {createEvent, deleteEvent, updateEvent} from '../api/events';
import {useApi, useSyncEngine} from '../context/session';
import type {Schemas} from '../types/entities';
import {generateId} from '../utils/generateId';
import {useEventMutation} from './useEventMutation';

export function useCreateEvent() {
  const api = useApi();
  const engine = useSyncEngine();
  // One id per form, so a retry after a lost response creates no second event.
  const [id] = useState(generateId);
  return useMutation({
    mutationFn: (input: Schemas['EventInput']) =>
      createEvent(api, {...input, id}),
    onSuccess: () => engine.refreshEventList(),
  });
}

export function useUpdateEvent(eventId: string) {
  return useEventMutation(eventId, updateEvent);
}

export function useDeleteEvent(eventId: string) {
  const api = useApi();
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: () => deleteEvent(api, eventId),
    // Not awaited: the caller leaves before its screen turns into the no-access state.
    onSuccess() {
      engine.refreshEventList();
    },
  });
}
