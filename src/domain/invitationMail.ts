import type {Guest} from '../types/entities';
import {isEmailAddress} from './guestSchema';

export type MailStatus =
  NonNullable<Guest['invitation_status']> | 'unsent' | 'no_address';

export type GuestsByMailStatus = Record<MailStatus, Guest[]>;

export function getMailStatus({contact, invitation_status}: Guest): MailStatus {
  return (
    invitation_status ??
    (contact && isEmailAddress(contact) ? 'unsent' : 'no_address')
  );
}

export function groupByMailStatus(guests: readonly Guest[]) {
  const groups: GuestsByMailStatus = {
    no_address: [],
    unsent: [],
    queued: [],
    sent: [],
    rejected: [],
    rate_limited: [],
    failed: [],
  };
  for (const guest of guests) {
    groups[getMailStatus(guest)].push(guest);
  }
  return groups;
}

/** The number that the server queues for a list. A rejected address must be corrected first. */
export function countMailableGuests(groups: GuestsByMailStatus) {
  return (
    groups.unsent.length + groups.failed.length + groups.rate_limited.length
  );
}

export function listFailedGuests(groups: GuestsByMailStatus) {
  return groups.rejected.concat(groups.failed, groups.rate_limited);
}
