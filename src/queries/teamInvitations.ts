import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  acceptMembership,
  deleteMembership,
  fetchTeamInvitations,
} from '../api/team';
import {useApi, useSyncEngine} from '../context/session';
import type {Schemas} from '../types/entities';

const QUERY_KEY = ['team-invitations'];

export function useTeamInvitations() {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchTeamInvitations(api),
  });
}

export function useAcceptTeamInvitation(membershipId: string) {
  const api = useApi();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: Schemas['AcceptMembershipRequest']) =>
      acceptMembership(api, membershipId, request),
    onSuccess: () =>
      Promise.all([
        engine.refreshEventList(),
        queryClient.invalidateQueries({queryKey: QUERY_KEY}),
      ]),
  });
}

export function useDeclineTeamInvitation(membershipId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteMembership(api, membershipId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
  });
}
