import type {DownloadProgress} from '../../types/eventView';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';

interface SyncNotice {
  kind: 'storage' | 'offline' | 'stale' | 'sending' | 'download' | 'problems';
  message: string;
  detail?: string;
  /** The text of the compact badge. */
  shortMessage: string;
}

interface SyncConditions {
  isOnline: boolean;
  isStale: boolean;
  /** Changes have been waiting for longer than a normal send takes. */
  isSendDelayed: boolean;
  hasStorageFailure: boolean;
  pendingChangeCount: number;
  problemCount: number;
  /** Already formatted in the event's time zone. */
  lastSyncTime: string | null;
  download: DownloadProgress | null;
}

/** Returns no notice when everything is in sync. */
export function buildSyncNotices(conditions: SyncConditions): SyncNotice[] {
  const {hasStorageFailure, download, problemCount} = conditions;
  return [
    hasStorageFailure ? STORAGE_NOTICE : null,
    buildConnectionNotice(conditions),
    download && buildDownloadNotice(download, conditions.isOnline),
    problemCount > 0 ? buildProblemsNotice(problemCount) : null,
  ].filter(notice => notice !== null);
}

const STORAGE_NOTICE: SyncNotice = {
  kind: 'storage',
  message: 'Couldn’t save to this phone',
  detail: 'Free up space before you close Ropeline.',
  shortMessage: 'Couldn’t save to this phone',
};

function buildConnectionNotice({
  isOnline,
  isStale,
  isSendDelayed,
  pendingChangeCount,
  lastSyncTime,
}: SyncConditions): SyncNotice | null {
  const hasPendingChanges = pendingChangeCount > 0;
  const pendingText = `${formatQuantity(pendingChangeCount, 'change')} waiting to send`;
  const shortPendingText = `${formatCount(pendingChangeCount)} waiting`;

  if (isOnline && !isStale) {
    return isSendDelayed
      ? {kind: 'sending', message: pendingText, shortMessage: shortPendingText}
      : null;
  }
  const cause = isOnline ? 'Can’t reach Ropeline' : 'Offline';
  return {
    kind: isOnline ? 'stale' : 'offline',
    message: joinDetails(cause, hasPendingChanges && pendingText),
    detail: lastSyncTime ? `Last synced at ${lastSyncTime}` : undefined,
    shortMessage: joinDetails(
      lastSyncTime ? `As of ${lastSyncTime}` : cause,
      hasPendingChanges && shortPendingText,
    ),
  };
}

function buildDownloadNotice(
  {loadedGuestCount, totalGuestCount}: DownloadProgress,
  isOnline: boolean,
): SyncNotice {
  const progress = `${formatCount(loadedGuestCount)} of ${formatQuantity(totalGuestCount, 'guest')}`;
  return {
    kind: 'download',
    message: joinDetails(
      isOnline ? 'Downloading' : 'Guest list incomplete',
      progress,
    ),
    shortMessage: `${progress} downloaded`,
  };
}

function buildProblemsNotice(problemCount: number): SyncNotice {
  const message = formatQuantity(problemCount, 'sync problem');
  return {
    kind: 'problems',
    message: `${message} to review`,
    shortMessage: message,
  };
}
