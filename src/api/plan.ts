import type {AxiosInstance} from 'axios';
import type {Schemas} from '../types/entities';

type PlanOffer = Schemas['PlanOffer'];

export async function fetchPlanOffer(api: AxiosInstance, eventId: string) {
  return (await api.get<PlanOffer>(`/events/${eventId}/plan`)).data;
}

export async function requestUpgrade(api: AxiosInstance, eventId: string) {
  const path = `/events/${eventId}/plan/upgrade-request`;
  return (await api.post<PlanOffer>(path)).data;
}

export async function cancelUpgrade(api: AxiosInstance, eventId: string) {
  await api.delete(`/events/${eventId}/plan/upgrade-request`);
}

export async function redeemReceipt(
  api: AxiosInstance,
  eventId: string,
  receipt: string,
) {
  await api.post(`/events/${eventId}/plan/receipts`, {receipt});
}
