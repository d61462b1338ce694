import uuid from 'react-native-uuid';
import type {Billing, Purchase} from '../../src/services/billing';

export type BillingOutcome = 'confirm' | 'decline' | 'hang' | 'unavailable';

type FakeBilling = Billing & {setOutcome(outcome: BillingOutcome): void};

/** Only the development server's verifier accepts these receipts. */
export function createFakeBilling(): FakeBilling {
  const purchases: Purchase[] = [];
  let currentOutcome: BillingOutcome = 'confirm';

  return {
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
    async purchaseFullPlan(eventId) {
      if (currentOutcome === 'decline') {
        return {status: 'declined'};
      }
      if (currentOutcome === 'unavailable') {
        return {status: 'unavailable'};
      }
      const receipt = `fake-receipt:${eventId}:${uuid.v4()}`;
      const purchase = {eventId, receipt};
      purchases.push(purchase);
      if (currentOutcome === 'hang') {
        // The store charges the user and never replies; `restore` recovers it.
        return new Promise(() => {});
      }
      return {status: 'purchased', purchase};
    },
    async restore() {
      return {status: 'restored', purchases: [...purchases]};
    },
  };
}
