import type {AxiosInstance} from 'axios';
import type {Event, EventSummary, Schemas} from '../types/entities';
import {ApiError} from './apiError';

export async function fetchEventSummaries(
  api: AxiosInstance,
  signal: AbortSignal,
): Promise<EventSummary[]> {
  const {data} = await api.get<Schemas['EventSummaries']>('/events', {signal});
  if (!Array.isArray(data?.events)) {
    throw new ApiError('invalid_response', 'Events reply has no events array');
  }
  return data.events;
}

export async function createEvent(
  api: AxiosInstance,
  input: Schemas['EventInput'],
) {
  return (await api.post<Event>('/events', input)).data;
}

export async function updateEvent(
  api: AxiosInstance,
  eventId: string,
  input: Schemas['EventInput'],
) {
  return (await api.put<Event>(`/events/${eventId}`, input)).data;
}

export async function deleteEvent(api: AxiosInstance, eventId: string) {
  await api.delete(`/events/${eventId}`);
}
