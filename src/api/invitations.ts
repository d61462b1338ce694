import type {AxiosInstance} from 'axios';
import type {Schemas} from '../types/entities';

/** The server queues a long list in many short transactions. */
const MAILING_TIMEOUT_MS = 35_000;

export async function mailInvitations(
  api: AxiosInstance,
  eventId: string,
  mailing: Schemas['InvitationMailing'],
) {
  await api.post(`/events/${eventId}/invitation-mailings`, mailing, {
    timeout: MAILING_TIMEOUT_MS,
  });
}
