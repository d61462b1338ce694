import type {AxiosInstance} from 'axios';
import type {Schemas} from '../types/entities';

/** Without `listId`, creates a list. */
export async function saveList(
  api: AxiosInstance,
  eventId: string,
  {listId, ...input}: Schemas['GuestListInput'] & {listId?: string},
) {
  const path = `/events/${eventId}/lists`;
  await (listId ? api.put(`${path}/${listId}`, input) : api.post(path, input));
}

export async function deleteList(
  api: AxiosInstance,
  eventId: string,
  {listId, replacementId}: {listId: string; replacementId: string},
) {
  await api.delete(`/events/${eventId}/lists/${listId}`, {
    params: {replacement_id: replacementId},
  });
}
