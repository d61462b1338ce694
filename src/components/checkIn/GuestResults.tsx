import {useNavigation} from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type {Guest} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {Notice} from '../Notice';
import {FirstCheckIn, GuestSummary, useGuestHeading} from './GuestSummary';
import {describeGuest} from './messages';
import {NOT_LISTED_HEADING} from './NoMatchResults';
import {usePopup} from './popupContext';
import {ResultLayout, useDismissAction} from './ResultLayout';

const REMOVAL_MESSAGE = 'This guest was removed from the list.';

/** A guest who is already checked in, or any guest for a role that cannot check in. */
export function GuestStatusResult({guest}: {guest: Guest}) {
  const navigation = useNavigation();
  const {details} = usePopup().view;
  const dismissAction = useDismissAction();
  const detailsAction = {
    label: 'Details',
    onPress: () =>
      navigation.navigate('GuestForm', {
        eventId: details.event.id,
        guestId: guest.id,
      }),
  };
  return (
    <ResultLayout
      {...useGuestHeading(guest)}
      announcement={describeGuest(details, guest)}
      actions={[detailsAction, dismissAction]}>
      <GuestSummary guest={guest} />
      <FirstCheckIn guest={guest} />
    </ResultLayout>
  );
}

export function RemovedGuestResult({
  guest,
  isCheckedIn,
}: {
  guest: Guest;
  isCheckedIn: boolean;
}) {
  const {title, icon} = useGuestHeading(guest);
  return (
    <ResultLayout
      {...NOT_LISTED_HEADING}
      announcement={joinDetails(
        guest.name,
        REMOVAL_MESSAGE,
        isCheckedIn && title,
      )}
      actions={[useDismissAction()]}>
      <GuestSummary guest={guest}>
        <Notice tone="error" icon={UserX} message={REMOVAL_MESSAGE} />
        {isCheckedIn && <Notice tone="warning" icon={icon} message={title} />}
      </GuestSummary>
      {isCheckedIn && <FirstCheckIn guest={guest} />}
    </ResultLayout>
  );
}
