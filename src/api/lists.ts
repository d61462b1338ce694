import type {AxiosInstance} from 'axios';
import type {Schemas} from '../types/entities';

/** Above the server's 30 s deadline, because a deletion can move 100,000 guests. */
export const GROUP_DELETION_TIMEOUT_MS = 35_000;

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
    timeout: GROUP_DELETION_TIMEOUT_MS,
  });
}
