import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/Toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useDeleteEvent} from '../../queries/events';
import type {Event} from '../../types/entities';

interface DeleteEventButtonProps {
  event: Event;
  /** Called before the app returns to Events. */
  onDeleted(): void;
}

export function DeleteEventButton({event, onDeleted}: DeleteEventButtonProps) {
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent(event.id);

  const [confirmAndDelete, isDeleting] = useConfirmedAction({
    title: 'Delete this event?',
    message: `“${event.name}”, its guests and its check-ins will be removed for your whole team. This can’t be undone.`,
    confirmLabel: 'Delete for everyone',
    failureTitle: 'Couldn’t delete the event',
    async action() {
      await deleteEvent.mutateAsync();
      onDeleted();
      navigation.navigate('Events', undefined, {pop: true});
      showToast({tone: 'success', title: 'Event deleted'});
    },
  });

  return (
    <IconButton
      icon={Trash}
      label="Delete event"
      isDisabled={isDeleting}
      onPress={confirmAndDelete}
    />
  );
}
