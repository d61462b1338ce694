import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {PropsWithChildren} from 'react';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {useCopyText} from '../../hooks/useCopyText';
import type {Schemas} from '../../types/entities';
import {formatMoney} from '../../utils/formatMoney';
import {OutcomeNotice} from './OutcomeNotice';
import type {UpgradeFlow} from './useUpgradeFlow';

export function PendingUpgradeCard({children}: PropsWithChildren) {
  return (
    <Card>
      <Row>
        <IconAvatar icon={Hourglass} tone="warning" />
        <AppText variant="title" role="heading">
          Upgrade pending
        </AppText>
      </Row>
      <AppText color="textSecondary">
        The free limit stays until the fee is confirmed. Then it lifts on every
        phone.
      </AppText>
      {children}
    </Card>
  );
}

interface PendingUpgradeActionsProps {
  flow: UpgradeFlow;
  offer: Schemas['PlanOffer'] | undefined;
}

export function PendingUpgradeActions({
  flow,
  offer,
}: PendingUpgradeActionsProps) {
  const isStoreUnavailable = flow.outcome?.kind === 'store_unavailable';
  return (
    <>
      <OutcomeNotice outcome={flow.outcome} />
      {offer && (
        <BillingContact offer={offer} isStoreUnavailable={isStoreUnavailable} />
      )}
      {!isStoreUnavailable && (
        <Button
          label={flow.hasReceipt ? 'Send receipt' : 'Restore purchase'}
          isBusy={flow.isRestoring}
          onPress={flow.restorePurchase}
        />
      )}
      {!flow.hasReceipt && (
        <Button
          label="Cancel upgrade"
          variant="secondary"
          isBusy={flow.isCancelling}
          onPress={flow.cancelUpgrade}
        />
      )}
    </>
  );
}

interface BillingContactProps {
  offer: Schemas['PlanOffer'];
  isStoreUnavailable: boolean;
}

function BillingContact({offer, isStoreUnavailable}: BillingContactProps) {
  const fee = formatMoney(offer.fee, offer.fee_currency);
  const copyContact = useCopyText(offer.billing_contact, 'Copied');

  return (
    <>
      <AppText variant="small" color="textSecondary">
        {isStoreUnavailable
          ? `To pay the ${fee}, send the event’s name to:`
          : `For help with the ${fee} fee, contact:`}
      </AppText>
      <Button
        label={offer.billing_contact}
        aria-label={`Copy ${offer.billing_contact}`}
        icon={Copy}
        variant="tonal"
        layout="compact"
        onPress={copyContact}
      />
    </>
  );
}
