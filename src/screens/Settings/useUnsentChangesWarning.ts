import {useSyncState} from '../../sync/hooks';
import {formatQuantity} from '../../utils/formatNumber';

/** `undefined` unless erasing the user's data would lose pending changes or sync problems. */
export function useUnsentChangesWarning() {
  const unsentCount = useSyncState(
    state => state.pendingChangeCount + state.problems.length,
  );
  const hasUnreadableChanges = useSyncState(
    state => state.hasUnreadableChanges,
  );
  if (hasUnreadableChanges) {
    return 'You’ll lose the changes that this phone hasn’t been able to read or send.';
  }
  return unsentCount > 0
    ? `You’ll lose ${formatQuantity(unsentCount, 'change')} that this phone hasn’t been able to send.`
    : undefined;
}
