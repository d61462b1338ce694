import {useNavigation} from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useCurrentTime, useEventSyncStatus} from '../../sync/hooks';
import type {DownloadProgress} from '../../types/eventView';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import {formatPastTime} from '../../utils/formatTime';
import {AppText} from '../AppText';
import {Notice} from '../Notice';
import {ProgressBar} from '../ProgressBar';
import {usePopup} from './popupContext';
import {ResultLayout, useDismissAction} from './ResultLayout';
import type {ResultHeading} from './ResultLayout';

export const NOT_LISTED_HEADING: ResultHeading = {
  tone: 'error',
  icon: CircleX,
  title: 'Not on any list',
};

export function UnknownCodeResult() {
  const {event, membership} = usePopup().view.details;
  // A promoter's device has no guests from the other lists.
  const isPromoter = membership.role === 'promoter';
  const message = isPromoter
    ? 'None of your guests has this code.'
    : `No guest at ${event.name} has this code.`;
  return (
    <ResultLayout
      {...NOT_LISTED_HEADING}
      title={isPromoter ? 'Not on your lists' : NOT_LISTED_HEADING.title}
      announcement={message}
      actions={useNoMatchActions()}>
      <AppText color="textSecondary">{message}</AppText>
      <StaleDataNotice />
    </ResultLayout>
  );
}

export function IncompleteDownloadResult({
  progress: {loadedGuestCount, totalGuestCount},
}: {
  progress: DownloadProgress;
}) {
  const {isStale} = useEventSyncStatus(usePopup().view.details.event.id);
  const message =
    'This code isn’t on this phone yet. The result appears here as the list arrives.';
  return (
    <ResultLayout
      tone="warning"
      icon={CloudDownload}
      title="Still downloading guests"
      announcement={message}
      actions={useNoMatchActions()}>
      <AppText color="textSecondary">{message}</AppText>
      <ProgressBar
        label="Guests downloaded"
        value={loadedGuestCount}
        max={totalGuestCount}
        height={8}
      />
      <AppText variant="smallBold" isTabular>
        {`${formatCount(loadedGuestCount)} of ${formatQuantity(totalGuestCount, 'guest')}`}
      </AppText>
      {isStale && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message="The download continues when you’re back online."
        />
      )}
    </ResultLayout>
  );
}

function StaleDataNotice() {
  const {event} = usePopup().view.details;
  const {isStale, lastSyncedAt} = useEventSyncStatus(event.id);
  const currentTime = useCurrentTime();
  return isStale && lastSyncedAt !== null ? (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={`Last updated at ${formatPastTime(lastSyncedAt, event.time_zone, currentTime)}. Guests added since then aren’t on this phone yet.`}
    />
  ) : null;
}

function useNoMatchActions() {
  const navigation = useNavigation();
  const {view, isOverCamera} = usePopup();
  const dismissAction = useDismissAction();
  const eventId = view.details.event.id;
  const searchAction = {
    label: 'Search by name',
    onPress: () => navigation.navigate('Search', {eventId}, {pop: true}),
  };
  return isOverCamera ? [searchAction, dismissAction] : [dismissAction];
}
