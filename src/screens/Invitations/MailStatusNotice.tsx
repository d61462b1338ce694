import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import {Notice} from '../../components/Notice';
import type {Guest} from '../../types/entities';
import {MAIL_FAILURE_CAUSES} from './labels';

export function MailStatusNotice({guest}: {guest: Guest}) {
  switch (guest.invitation_status) {
    case null:
      return null;
    case 'queued':
      return (
        <Notice
          tone="neutral"
          icon={Send}
          message={`Sending to ${guest.contact}…`}
        />
      );
    case 'sent':
      return (
        <Notice
          tone="success"
          icon={MailCheck}
          message={`Emailed to ${guest.contact}`}
        />
      );
    default:
      return (
        <Notice
          tone="error"
          icon={MailX}
          message={`Couldn’t email ${guest.contact}`}
          detail={MAIL_FAILURE_CAUSES[guest.invitation_status]}
        />
      );
  }
}
