import type {AxiosInstance} from 'axios';
import type {Operation, Schemas} from '../types/entities';
import {ApiError} from './apiError';

export async function sendOperations(
  api: AxiosInstance,
  eventId: string,
  operations: Operation[],
  signal: AbortSignal,
): Promise<Schemas['SyncReply']> {
  const request: Schemas['SyncRequest'] = {event_id: eventId, operations};
  const {data} = await api.post<Schemas['SyncReply']>('/sync', request, {
    signal,
  });
  // Only a reply that names every operation may take them out of the outbox.
  if (
    !operations.every(
      ({op_id}, index) => data?.results?.[index]?.op_id === op_id,
    )
  ) {
    throw new ApiError(
      'invalid_response',
      'Sync reply does not match the request',
    );
  }
  return data;
}

export async function fetchChanges(
  api: AxiosInstance,
  eventId: string,
  params: {since: number; limit: number},
  signal: AbortSignal,
): Promise<Schemas['Changes']> {
  const {data} = await api.get<Schemas['Changes']>(
    `/events/${eventId}/changes`,
    {params, signal},
  );
  if (!data?.sync_epoch) {
    throw new ApiError('invalid_response', 'Changes reply has no sync_epoch');
  }
  return data;
}
