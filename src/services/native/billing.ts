import type {Billing} from '../billing';

/** No store billing library is linked. A store adapter replaces this object. */
export const unavailableBilling: Billing = {
  purchaseFullPlan: async () => ({status: 'unavailable'}),
  restore: async () => ({status: 'unavailable'}),
};
