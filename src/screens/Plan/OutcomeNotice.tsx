import type {ComponentProps} from 'react';
import {Notice} from '../../components/Notice';
import {getFailureMessage} from '../../constants/failureMessages';
import type {UpgradeOutcome} from './useUpgradeFlow';

export function OutcomeNotice({outcome}: {outcome: UpgradeOutcome | null}) {
  return outcome && <Notice {...describeOutcome(outcome)} />;
}

function describeOutcome(
  outcome: UpgradeOutcome,
): ComponentProps<typeof Notice> {
  switch (outcome.kind) {
    case 'declined':
      return {
        tone: 'error',
        message: 'The purchase didn’t go through',
        detail: 'You weren’t charged. You can try again.',
      };
    case 'cancelled':
      return {
        tone: 'neutral',
        message: 'Upgrade cancelled',
        detail: 'If the store charged you, use Restore purchase.',
      };
    case 'nothing_to_restore':
      return {
        tone: 'neutral',
        message: 'No purchase found for this event',
        detail: 'Check that this phone uses the store account that paid.',
      };
    case 'store_unavailable':
      return {
        tone: 'neutral',
        message: 'Store purchases aren’t available',
        detail: 'The fee is paid to us directly.',
      };
    case 'store_failed':
      return {
        tone: 'error',
        message: 'The store couldn’t be reached',
        detail: 'If it charged you, use Restore purchase in a moment.',
      };
    case 'request_failed':
      return {
        tone: 'error',
        message: 'Couldn’t change the plan',
        detail: getFailureMessage(outcome.error),
      };
    case 'receipt_failed':
      return {
        tone: 'error',
        message: 'Your payment isn’t confirmed yet',
        detail: `${getFailureMessage(outcome.error)} You won’t be charged twice.`,
      };
  }
}
