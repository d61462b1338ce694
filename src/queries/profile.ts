import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {fetchProfile, updateProfile} from '../api/account';
import {useApi, useProfile, useSessionStore} from '../context/session';
import {storeProfile} from '../sync/sessionUpdates';
import type {Profile, Schemas} from '../types/entities';

const PROFILE_KEY = ['profile'];

/** Keeps the stored profile current when another device changes it. Mount it once. */
export function useProfileRefresh() {
  const api = useApi();
  const sessionStore = useSessionStore();
  useQuery({
    queryKey: PROFILE_KEY,
    async queryFn({signal}) {
      const profile = await fetchProfile(api, signal);
      await storeProfile(sessionStore, profile);
      return profile;
    },
  });
}

/** The stored profile with the pending updates applied. */
export function useOptimisticProfile(): Profile {
  const pendingUpdates = useMutationState({
    filters: {mutationKey: PROFILE_KEY, status: 'pending'},
    select: mutation => mutation.state.variables,
  });
  return Object.assign({}, useProfile(), ...pendingUpdates);
}

export function useUpdateProfile() {
  const api = useApi();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PROFILE_KEY,
    // Mutations of one scope run in order, so the last tap on a switch wins.
    scope: {id: 'profile'},
    mutationFn: (update: Schemas['ProfileUpdate']) =>
      updateProfile(api, update),
    async onSuccess(profile) {
      // A fetch that started before the update would restore the old values.
      await queryClient.cancelQueries({queryKey: PROFILE_KEY});
      await storeProfile(sessionStore, profile);
    },
  });
}
