import type {AxiosInstance} from 'axios';
import type {Schemas} from '../types/entities';
import {ApiError} from './apiError';

export type AlertPage = Schemas['Alerts'];

/** A `null` cursor selects the newest page. */
export async function fetchAlertPage(
  api: AxiosInstance,
  cursor: number | null,
) {
  const {data} = await api.get<AlertPage>('/alerts', {
    params: {before: cursor},
  });
  if (!Array.isArray(data?.alerts)) {
    throw new ApiError('invalid_response', 'Alerts reply has no alerts array');
  }
  return data;
}

export async function markAlertsRead(
  api: AxiosInstance,
  newestAlertId: string,
) {
  const request: Schemas['MarkAlertsReadRequest'] = {
    newest_alert_id: newestAlertId,
  };
  await api.post('/alerts/read', request);
}
