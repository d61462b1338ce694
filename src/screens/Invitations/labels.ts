import type {MailStatus} from '../../domain/invitationMail';

/** Has an entry for each status that is a failure. */
export const MAIL_FAILURE_CAUSES: Partial<Record<MailStatus, string>> = {
  rejected: 'This address was refused. Check it for typos.',
  rate_limited:
    'This address has had too many invitations today. Try again tomorrow.',
  failed: 'The mail service kept failing, so nothing was sent.',
};
