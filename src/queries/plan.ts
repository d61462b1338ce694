import {useQuery} from '@tanstack/react-query';
import {
  cancelUpgrade,
  fetchPlanOffer,
  redeemReceipt,
  requestUpgrade,
} from '../api/plan';
import {useApi} from '../context/session';
import {getEventQueryKey, useEventMutation} from './useEventMutation';

export function usePlanOffer(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...getEventQueryKey(eventId), 'plan'],
    queryFn: () => fetchPlanOffer(api, eventId),
  });
}

export function useRequestUpgrade(eventId: string) {
  return useEventMutation(eventId, requestUpgrade);
}

export function useCancelUpgrade(eventId: string) {
  return useEventMutation(eventId, cancelUpgrade);
}

export function useRedeemReceipt(eventId: string) {
  return useEventMutation(eventId, redeemReceipt);
}
