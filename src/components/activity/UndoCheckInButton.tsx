import Undo2 from 'lucide-react-native/icons/undo-2';
import {useSyncEngine} from '../../context/session';
import type {ActivityEntry} from '../../domain/activity';
import type {Event} from '../../types/entities';
import {formatClockTime} from '../../utils/formatTime';
import {useConfirmation} from '../Confirmation';
import {IconButton} from '../IconButton';
import {showToast} from '../Toast';

/** Undoes one entry at any later time, after a confirmation. */
export function UndoCheckInButton({
  event,
  entry: {guest, checkIn, time},
}: {
  event: Event;
  entry: ActivityEntry;
}) {
  const engine = useSyncEngine();
  const requestConfirmation = useConfirmation();

  async function undoCheckIn() {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this check-in?',
      message: `The ${formatClockTime(time, event.time_zone)} entry for ${guest.name} will no longer count. It stays in Activity, marked as undone.`,
      confirmLabel: 'Undo check-in',
      isDestructive: true,
    });
    if (isConfirmed) {
      engine.undoCheckIn({
        eventId: event.id,
        guestId: guest.id,
        checkInId: checkIn.id,
      });
      showToast({tone: 'neutral', title: 'Check-in undone'});
    }
  }

  return (
    <IconButton
      icon={Undo2}
      label={`Undo check-in of ${guest.name}`}
      onPress={undoCheckIn}
    />
  );
}
