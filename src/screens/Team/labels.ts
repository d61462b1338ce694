import moment from 'moment-timezone';
import type {GuestList, TeamMember} from '../../types/entities';
import {formatCount} from '../../utils/formatNumber';
import {summarizeNames} from '../../utils/formatText';

type MailStatus = NonNullable<TeamMember['mail_status']>;

const MAIL_FAILURES: Partial<Record<MailStatus, string>> = {
  rejected:
    'That address refused the email. Check its spelling, or share the code yourself.',
  rate_limited:
    'We’ve sent too many of these emails for now. Share the code yourself.',
  failed:
    'The email couldn’t be sent. Share the code yourself, or send a new one.',
};

/** `undefined` unless the join code could not be mailed. */
export function describeMailFailure({mail_status}: TeamMember) {
  return mail_status ? MAIL_FAILURES[mail_status] : undefined;
}

export function isJoinCodeExpired(member: TeamMember, currentTime: number) {
  return moment(member.join_code_expires_at).isSameOrBefore(currentTime);
}

/** "Expires in 6 days". */
export function describeExpiry(member: TeamMember, currentTime: number) {
  return isJoinCodeExpired(member, currentTime)
    ? 'Code expired'
    : `Expires ${moment(member.join_code_expires_at).from(currentTime)}`;
}

/** The second line of an invited member's row. */
export function describeInvitation(member: TeamMember, currentTime: number) {
  return describeMailFailure(member) && !isJoinCodeExpired(member, currentTime)
    ? 'Email not sent'
    : describeExpiry(member, currentTime);
}

/** The second line of an active member's row. */
export function describeMember(
  {role, list_ids}: Pick<TeamMember, 'role' | 'list_ids'>,
  lists: readonly GuestList[],
  arrivalCount: number,
) {
  if (role === 'owner') {
    return 'You';
  }
  if (role === 'promoter') {
    const assignedLists = lists.filter(list => list_ids.includes(list.id));
    return summarizeNames(assignedLists.map(list => list.name)) || 'No lists';
  }
  return role === 'door' && arrivalCount > 0
    ? `${formatCount(arrivalCount)} checked in`
    : 'All lists';
}
