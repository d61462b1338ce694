import type {AxiosInstance} from 'axios';
import type {Schemas} from '../types/entities';
import {GROUP_DELETION_TIMEOUT_MS} from './lists';

/** Without `tierId`, creates a tier. */
export async function saveTier(
  api: AxiosInstance,
  eventId: string,
  {tierId, ...input}: Schemas['TierInput'] & {tierId?: string},
) {
  const path = `/events/${eventId}/tiers`;
  await (tierId ? api.put(`${path}/${tierId}`, input) : api.post(path, input));
}

export async function deleteTier(
  api: AxiosInstance,
  eventId: string,
  {tierId, replacementId}: {tierId: string; replacementId: string},
) {
  await api.delete(`/events/${eventId}/tiers/${tierId}`, {
    params: {replacement_id: replacementId},
    timeout: GROUP_DELETION_TIMEOUT_MS,
  });
}
