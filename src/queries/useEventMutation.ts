import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {useApi, useSyncEngine} from '../context/session';

/** Start the key of every query on one event with this. */
export function getEventQueryKey(eventId: string) {
  return ['events', eventId];
}

/**
 * An online change to an event. It settles after this device has pulled the
 * result, so the next screen already shows it.
 */
export function useEventMutation<Result, Input = void>(
  eventId: string,
  sendRequest: (
    api: AxiosInstance,
    eventId: string,
    input: Input,
  ) => Promise<Result>,
) {
  const api = useApi();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, eventId, input),
    onSuccess: () =>
      Promise.all([
        engine.refreshEvent(eventId),
        queryClient.invalidateQueries({queryKey: getEventQueryKey(eventId)}),
      ]),
  });
}
