import type {AxiosInstance} from 'axios';
import type {Schemas, TeamMember} from '../types/entities';

export async function fetchMembers(api: AxiosInstance, eventId: string) {
  const path = `/events/${eventId}/members`;
  return (await api.get<Schemas['TeamMembers']>(path)).data.members;
}

export async function inviteMember(
  api: AxiosInstance,
  eventId: string,
  invitation: Schemas['MemberInvitation'],
) {
  const path = `/events/${eventId}/members`;
  return (await api.post<TeamMember>(path, invitation)).data;
}

export async function updateMembership(
  api: AxiosInstance,
  membershipId: string,
  input: Schemas['MembershipInput'],
) {
  const path = `/memberships/${membershipId}`;
  return (await api.put<TeamMember>(path, input)).data;
}

export async function resendJoinCode(api: AxiosInstance, membershipId: string) {
  const path = `/memberships/${membershipId}/resend`;
  return (await api.post<TeamMember>(path)).data;
}

/** Removes, revokes, leaves or declines, depending on who calls it. */
export async function deleteMembership(
  api: AxiosInstance,
  membershipId: string,
) {
  await api.delete(`/memberships/${membershipId}`);
}

export async function fetchTeamInvitations(api: AxiosInstance) {
  const {data} = await api.get<Schemas['TeamInvitations']>('/team-invitations');
  return data.invitations;
}

export async function acceptMembership(
  api: AxiosInstance,
  membershipId: string,
  request: Schemas['AcceptMembershipRequest'],
) {
  const path = `/memberships/${membershipId}/accept`;
  return (await api.post<Schemas['Membership']>(path, request)).data;
}
