import {deleteTier, saveTier} from '../api/tiers';
import {useEventMutation} from './useEventMutation';

export function useSaveTier(eventId: string) {
  return useEventMutation(eventId, saveTier);
}

export function useDeleteTier(eventId: string) {
  return useEventMutation(eventId, deleteTier);
}
