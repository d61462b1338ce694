import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useEffect, useState} from 'react';
import {useCurrentTime, useIsOnline, useSyncState} from '../../sync/hooks';
import type {EventView} from '../../types/eventView';
import {formatPastTime} from '../../utils/formatTime';
import {buildSyncNotices} from './syncNotices';

/** A normal send, or the pull after a return to the foreground, ends within this time. */
const NOTICE_DELAY_MS = 3_000;

const APPEARANCE_BY_KIND = {
  storage: {tone: 'error', icon: HardDrive},
  offline: {tone: 'warning', icon: CloudOff},
  stale: {tone: 'warning', icon: CloudAlert},
  sending: {tone: 'neutral', icon: CloudUpload},
  download: {tone: 'primary', icon: CloudDownload},
  problems: {tone: 'error', icon: CircleAlert},
} as const;

/** The notices of one event, or without `view` those of all events. */
export function useSyncNotices(view: EventView | undefined) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const event = view?.details.event;
  const status = useSyncState(state => event && state.statuses[event.id]);
  const pendingChangeCount = useSyncState(
    state => (status ?? state).pendingChangeCount,
  );
  const problemCount = useSyncState(
    ({problems, hasUnreadableChanges}) =>
      problems.filter(problem => !event || problem.eventId === event.id)
        .length + (hasUnreadableChanges ? 1 : 0),
  );
  const isStale = status?.isStale ?? false;

  return buildSyncNotices({
    isOnline: useIsOnline(),
    isStale: useDelayedFlag(isStale, isStale),
    isSendDelayed: useDelayedFlag(pendingChangeCount > 0, false),
    hasStorageFailure: useSyncState(state => state.hasStorageFailure),
    pendingChangeCount,
    problemCount,
    lastSyncTime:
      event && status?.lastSyncedAt
        ? formatPastTime(status.lastSyncedAt, event.time_zone, currentTime)
        : null,
    download: view?.download ?? null,
  }).map(notice => ({
    ...notice,
    ...APPEARANCE_BY_KIND[notice.kind],
    onPress:
      notice.kind === 'problems'
        ? () => navigation.navigate('SyncProblems')
        : undefined,
  }));
}

/** Follows `flag`, but turns true only after it has stayed true for `NOTICE_DELAY_MS`. */
function useDelayedFlag(flag: boolean, initialValue: boolean) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(initialValue);
  useEffect(() => {
    if (!flag) {
      setHasDelayElapsed(false);
      return;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [flag]);
  return flag && hasDelayElapsed;
}
