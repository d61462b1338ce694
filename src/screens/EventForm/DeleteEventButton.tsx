import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import {useConfirmation} from '../../components/Confirmation';
import {IconButton} from '../../components/IconButton';
import {showFailureToast, showToast} from '../../components/Toast';
import {useDeleteEvent} from '../../queries/events';
import type {Event} from '../../types/entities';

interface DeleteEventButtonProps {
  event: Event;
  /** Called before the app returns to Events. */
  onDeleted(): void;
}

export function DeleteEventButton({event, onDeleted}: DeleteEventButtonProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deleteEvent = useDeleteEvent(event.id);

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this event?',
      message: `“${event.name}”, its guests and its check-ins will be removed for your whole team. This can’t be undone.`,
      confirmLabel: 'Delete for everyone',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteEvent.mutateAsync();
      onDeleted();
      navigation.navigate('Events', undefined, {pop: true});
      showToast({tone: 'success', title: 'Event deleted'});
    } catch (error) {
      showFailureToast('Couldn’t delete the event', error);
    }
  }

  return (
    <IconButton
      icon={Trash}
      label="Delete event"
      isDisabled={deleteEvent.isPending}
      onPress={confirmAndDelete}
    />
  );
}
