import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type {MenuAction} from '../../components/sheets/MenuButton';
import {showToast} from '../../components/Toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useLeaveEvent} from '../../queries/team';
import {useEventSyncStatus} from '../../sync/hooks';
import type {EventDetails} from '../../types/entities';
import {formatQuantity} from '../../utils/formatNumber';

export function useLeaveEventAction({
  event,
  membership,
}: EventDetails): MenuAction {
  const navigation = useNavigation();
  const leaveEvent = useLeaveEvent(membership);
  const {pendingChangeCount} = useEventSyncStatus(event.id);
  const consequence =
    pendingChangeCount > 0
      ? `You have ${formatQuantity(pendingChangeCount, 'change')} waiting to send, which won’t arrive once you leave.`
      : 'The guests you added and checked in stay.';

  const [confirmLeaving] = useConfirmedAction({
    title: 'Leave this event?',
    message: `${consequence} To come back, you’ll need a new invitation.`,
    confirmLabel: 'Leave',
    failureTitle: 'Couldn’t leave the event',
    async action() {
      await leaveEvent.mutateAsync();
      navigation.navigate('Events', undefined, {pop: true});
      showToast({tone: 'success', title: `You left ${event.name}`});
    },
  });

  return {
    label: 'Leave event',
    icon: LogOut,
    isDestructive: true,
    isHidden: membership.role === 'owner',
    onPress: confirmLeaving,
  };
}
