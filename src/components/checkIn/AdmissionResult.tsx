import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {
  getRemainingHeadcount,
  needsOverCapacityConfirmation,
} from '../../domain/checkIn';
import type {Admission} from '../../domain/checkIn';
import type {Guest} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import type {ButtonProps} from '../Button';
import {Stepper} from '../forms/Stepper';
import {Notice} from '../Notice';
import {CapacityNotices} from './CapacityNotices';
import {FirstCheckIn, GuestSummary, useGuestHeading} from './GuestSummary';
import {
  describeCapacityWarnings,
  describeGuest,
  describeParty,
} from './messages';
import {usePopup} from './popupContext';
import {ResultLayout, useDismissAction} from './ResultLayout';

const RSVP_WARNING = 'This guest’s RSVP is “No”.';

/** A guest, or the rest of a party, who can be checked in. */
export function AdmissionResult({guest}: {guest: Guest}) {
  const {view, onCheckIn, onClose} = usePopup();
  const heading = useGuestHeading(guest);
  const dismissAction = useDismissAction();
  const [selectedCount, setSelectedCount] = useState(Infinity);
  const [isConfirming, setIsConfirming] = useState(false);

  const remainingCount = getRemainingHeadcount(guest);
  const admittedCount = Math.min(selectedCount, remainingCount);
  const isPartlyArrived = guest.arrived_count > 0;
  const needsConfirmation = needsOverCapacityConfirmation(view, guest.list_id);
  const admission = {listId: guest.list_id, admittedCount};

  if (isConfirming && !needsConfirmation) {
    setIsConfirming(false);
  }
  if (isConfirming) {
    return (
      <OverCapacityConfirmation
        guest={guest}
        admission={admission}
        onConfirm={() =>
          onCheckIn({admittedCount, isOverCapacityConfirmed: true})
        }
      />
    );
  }

  const checkInAction: ButtonProps = {
    label: isPartlyArrived ? `Check in ${admittedCount} more` : 'Check in',
    variant: 'primary',
    flex: 4,
    onPress: () =>
      needsConfirmation ? setIsConfirming(true) : onCheckIn({admittedCount}),
  };
  return (
    <ResultLayout
      {...heading}
      announcement={joinDetails(
        describeGuest(view.details, guest),
        guest.rsvp === 'no' && RSVP_WARNING,
        ...describeCapacityWarnings(view, admission),
      )}
      footer={
        guest.plus_ones > 0 && (
          <Stepper
            label="Arriving now"
            detail={describeParty(guest)}
            value={admittedCount}
            min={1}
            max={remainingCount}
            onChange={setSelectedCount}
          />
        )
      }
      actionDirection={isPartlyArrived ? 'column' : 'row'}
      actions={
        isPartlyArrived
          ? [checkInAction, dismissAction]
          : [{label: 'Cancel', onPress: onClose}, checkInAction]
      }>
      <GuestSummary guest={guest}>
        <CapacityNotices view={view} admission={admission} />
        {guest.rsvp === 'no' && (
          <Notice tone="warning" icon={CalendarX} message={RSVP_WARNING} />
        )}
      </GuestSummary>
      <FirstCheckIn guest={guest} />
    </ResultLayout>
  );
}

function OverCapacityConfirmation({
  guest,
  admission,
  onConfirm,
}: {
  guest: Guest;
  admission: Admission;
  onConfirm(): void;
}) {
  const {view, onClose} = usePopup();
  const actions: ButtonProps[] = [
    {label: 'Check in anyway', variant: 'danger', onPress: onConfirm},
    {label: 'Cancel', onPress: onClose},
  ];
  // "Cancel" takes the position of the button that was just pressed, which is
  // the upper one for the rest of a party.
  return (
    <ResultLayout
      tone="error"
      icon={TriangleAlert}
      title="Over capacity"
      announcement={joinDetails(...describeCapacityWarnings(view, admission))}
      followsTap
      actionDirection="column"
      actions={guest.arrived_count > 0 ? actions.reverse() : actions}>
      <GuestSummary guest={guest}>
        <CapacityNotices view={view} admission={admission} />
      </GuestSummary>
    </ResultLayout>
  );
}
