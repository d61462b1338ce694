import {mailInvitations} from '../api/invitations';
import {useEventMutation} from './useEventMutation';

export function useMailInvitations(eventId: string) {
  return useEventMutation(eventId, mailInvitations);
}
