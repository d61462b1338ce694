import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EventGate} from '../../components/EventGate';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {getFailureMessage} from '../../constants/failureMessages';
import {useSyncEngine} from '../../context/session';
import {findMemberName} from '../../domain/eventDetails';
import {hasPermission} from '../../domain/permissions';
import type {ScreenProps} from '../../navigation/routes';
import {usePlanOffer} from '../../queries/plan';
import {useIsOnline, useSyncState} from '../../sync/hooks';
import type {Event, EventDetails} from '../../types/entities';
import {formatMoney} from '../../utils/formatMoney';
import {formatQuantity} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {FullPlanCard} from './FullPlanCard';
import {OutcomeNotice} from './OutcomeNotice';
import {PendingUpgradeActions, PendingUpgradeCard} from './PendingUpgradeCard';
import {UsageCard} from './UsageCard';
import {useUpgradeFlow} from './useUpgradeFlow';

const OFFER_SUBTITLE = 'One flat fee, for an event of any size.';

export function PlanScreen({route}: ScreenProps<'Plan'>) {
  const {eventId} = route.params;
  const engine = useSyncEngine();
  return (
    <EventGate eventId={eventId} title="Plan">
      {view => (
        <Screen title="Plan" onRefresh={() => engine.refreshEvent(eventId)}>
          <UsageCard view={view} />
          <PlanSection details={view.details} />
        </Screen>
      )}
    </EventGate>
  );
}

function PlanSection({details}: {details: EventDetails}) {
  const {event, membership} = details;
  if (event.plan === 'full') {
    return <FullPlanSection eventId={event.id} />;
  }
  if (hasPermission(membership.role, 'change_plan')) {
    return <UpgradeSection event={event} />;
  }
  if (event.plan === 'upgrade_pending') {
    return <PendingUpgradeCard />;
  }
  return (
    <FullPlanCard subtitle={OFFER_SUBTITLE}>
      <Notice
        tone="primary"
        message={`Ask ${findMemberName(details, event.owner_id) ?? 'the owner'} to upgrade`}
        detail="Only the event’s owner can change the plan."
      />
    </FullPlanCard>
  );
}

function UpgradeSection({event}: {event: Event}) {
  const isOnline = useIsOnline();
  const flow = useUpgradeFlow(event.id);
  const {data: offer, error, isPending, refetch} = usePlanOffer(event.id);
  return (
    <>
      <OfflineNotice action="Changing the plan" />
      {isOnline && error && !offer && (
        <Notice
          tone="error"
          message="The price didn’t load. Tap to try again."
          detail={getFailureMessage(error)}
          onPress={refetch}
        />
      )}
      {event.plan === 'upgrade_pending' ? (
        <PendingUpgradeCard>
          <PendingUpgradeActions flow={flow} offer={offer} />
        </PendingUpgradeCard>
      ) : (
        <>
          <FullPlanCard subtitle={OFFER_SUBTITLE}>
            <OutcomeNotice outcome={flow.outcome} />
            <Button
              label={joinDetails(
                'Upgrade this event',
                offer && formatMoney(offer.fee, offer.fee_currency),
              )}
              isBusy={isPending || flow.isStarting}
              isDisabled={
                !isOnline || flow.hasReceipt || (!offer && !isPending)
              }
              onPress={flow.startUpgrade}
            />
          </FullPlanCard>
          <Button
            label="Restore purchase"
            variant="text"
            layout="compact"
            isBusy={flow.isRestoring}
            onPress={flow.restorePurchase}
          />
        </>
      )}
    </>
  );
}

function FullPlanSection({eventId}: {eventId: string}) {
  const navigation = useNavigation();
  const rejectedCount = useSyncState(
    ({problems}) =>
      problems.filter(
        problem =>
          problem.eventId === eventId &&
          problem.failureCode === 'free_limit_reached',
      ).length,
  );
  return (
    <>
      {rejectedCount > 0 && (
        <Notice
          tone="primary"
          message={`${formatQuantity(rejectedCount, 'change')} didn’t fit the free plan`}
          detail="There’s room now. Open Sync problems to try again."
          onPress={() =>
            navigation.navigate('SyncProblems', undefined, {pop: true})
          }
        />
      )}
      <FullPlanCard subtitle="Paid. This event can be any size." />
    </>
  );
}
