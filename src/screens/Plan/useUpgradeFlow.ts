import {useState} from 'react';
import {useServices} from '../../context/services';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useCancelUpgrade,
  useRedeemReceipt,
  useRequestUpgrade,
} from '../../queries/plan';

/** Why the last action did not end on the full plan. */
export type UpgradeOutcome =
  | {
      kind:
        | 'declined'
        | 'cancelled'
        | 'nothing_to_restore'
        | 'store_unavailable'
        | 'store_failed';
    }
  | {kind: 'request_failed'; error: unknown}
  | {kind: 'receipt_failed'; error: unknown; receipt: string};

export type UpgradeFlow = ReturnType<typeof useUpgradeFlow>;

export function useUpgradeFlow(eventId: string) {
  const {billing} = useServices();
  const upgradeRequest = useRequestUpgrade(eventId);
  const cancellation = useCancelUpgrade(eventId);
  const redemption = useRedeemReceipt(eventId);
  const [outcome, setOutcome] = useState<UpgradeOutcome | null>(null);

  const reportRequestFailure = (error: unknown) =>
    setOutcome({kind: 'request_failed', error});
  const reportStoreFailure = () => setOutcome({kind: 'store_failed'});

  function redeemReceipt(receipt: string) {
    return redemption.mutateAsync(receipt).then(
      () => setOutcome(null),
      error => setOutcome({kind: 'receipt_failed', error, receipt}),
    );
  }

  function returnToFreePlan(kind: 'declined' | 'cancelled') {
    return cancellation
      .mutateAsync()
      .then(() => setOutcome({kind}), reportRequestFailure);
  }

  async function purchasePlan() {
    const result = await billing.purchaseFullPlan(eventId);
    switch (result.status) {
      case 'purchased':
        return redeemReceipt(result.purchase.receipt);
      case 'declined':
        return returnToFreePlan('declined');
      case 'unavailable':
        return setOutcome({kind: 'store_unavailable'});
    }
  }

  async function redeemStoredPurchase() {
    const result = await billing.restore();
    if (result.status === 'unavailable') {
      return setOutcome({kind: 'store_unavailable'});
    }
    const purchase = result.purchases.find(
      candidate => candidate.eventId === eventId,
    );
    return purchase
      ? redeemReceipt(purchase.receipt)
      : setOutcome({kind: 'nothing_to_restore'});
  }

  const [startUpgrade, isStarting] = useAsyncAction(async () => {
    setOutcome(null);
    const offer = await upgradeRequest
      .mutateAsync()
      .catch(reportRequestFailure);
    // The plan is already full if it was paid for elsewhere in the meantime.
    if (offer?.plan === 'upgrade_pending') {
      // Not awaited: a store may never answer, and the owner can then restore or cancel.
      purchasePlan().catch(reportStoreFailure);
    }
  });

  const [restorePurchase, isRestoring] = useAsyncAction(() => {
    if (outcome?.kind === 'receipt_failed') {
      return redeemReceipt(outcome.receipt);
    }
    setOutcome(null);
    return redeemStoredPurchase().catch(reportStoreFailure);
  });

  return {
    outcome,
    startUpgrade,
    isStarting,
    /** Resends a receipt whose upload failed, or else asks the store for one. */
    restorePurchase,
    isRestoring: isRestoring || redemption.isPending,
    cancelUpgrade: () => returnToFreePlan('cancelled'),
    isCancelling: cancellation.isPending,
    /** The store has charged the owner, so there is nothing to cancel. */
    hasReceipt: redemption.isPending || outcome?.kind === 'receipt_failed',
  };
}
