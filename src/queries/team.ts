import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {useEffect} from 'react';
import {
  deleteMembership,
  fetchMembers,
  inviteMember,
  resendJoinCode,
  updateMembership,
} from '../api/team';
import {useApi, useSyncEngine} from '../context/session';
import type {EventDetails, Schemas, TeamMember} from '../types/entities';
import {getEventQueryKey} from './useEventMutation';

function getMembersQueryKey(eventId: string) {
  return [...getEventQueryKey(eventId), 'members'];
}

/** Refetches whenever `details` changes, as it does with every membership. */
export function useTeamMembers(details: EventDetails) {
  const api = useApi();
  const eventId = details.event.id;
  const query = useQuery({
    queryKey: getMembersQueryKey(eventId),
    queryFn: () => fetchMembers(api, eventId),
  });
  const {refetch} = query;
  useEffect(() => {
    refetch();
  }, [details, refetch]);
  return query;
}

export function useRefetchMembers(eventId: string) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({queryKey: getMembersQueryKey(eventId)});
}

export function useInviteMember(eventId: string) {
  return useMemberMutation(
    eventId,
    (api, invitation: Schemas['MemberInvitation']) =>
      inviteMember(api, eventId, invitation),
  );
}

export function useUpdateMembership({id, event_id}: TeamMember) {
  return useMemberMutation(event_id, (api, input: Schemas['MembershipInput']) =>
    updateMembership(api, id, input),
  );
}

export function useResendJoinCode({id, event_id}: TeamMember) {
  return useMemberMutation<void>(event_id, api => resendJoinCode(api, id));
}

export function useRemoveMember({id, event_id}: TeamMember) {
  const api = useApi();
  const updateMembers = useMembersUpdater(event_id);
  return useMutation({
    mutationFn: () => deleteMembership(api, id),
    onSuccess: () =>
      updateMembers(members => members.filter(member => member.id !== id)),
  });
}

export function useLeaveEvent({id, event_id}: Schemas['Membership']) {
  const api = useApi();
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: () => deleteMembership(api, id),
    // Not awaited: this pull erases the event, and the caller navigates away first.
    onSuccess() {
      engine.refreshEvent(event_id);
    },
  });
}

/** A mutation whose reply is the created or changed member. */
function useMemberMutation<Input>(
  eventId: string,
  sendRequest: (api: AxiosInstance, input: Input) => Promise<TeamMember>,
) {
  const api = useApi();
  const updateMembers = useMembersUpdater(eventId);
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: savedMember =>
      updateMembers(members =>
        members.some(member => member.id === savedMember.id)
          ? members.map(member =>
              member.id === savedMember.id ? savedMember : member,
            )
          : [...members, savedMember],
      ),
  });
}

/** Updates the cache first, so that a saved change shows even if the refetch fails. */
function useMembersUpdater(eventId: string) {
  const queryClient = useQueryClient();
  const refetchMembers = useRefetchMembers(eventId);
  return function updateMembers(
    applyChange: (members: TeamMember[]) => TeamMember[],
  ) {
    queryClient.setQueryData<TeamMember[]>(
      getMembersQueryKey(eventId),
      members => members && applyChange(members),
    );
    refetchMembers();
  };
}
