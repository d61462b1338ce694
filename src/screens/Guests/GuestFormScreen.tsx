import UserX from 'lucide-react-native/icons/user-x';
import {EventGate} from '../../components/EventGate';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {UnavailableScreen} from '../../components/UnavailableScreen';
import {hasPermission} from '../../domain/permissions';
import type {ScreenProps} from '../../navigation/routes';
import type {EventView} from '../../types/eventView';
import {GuestDetails} from './GuestDetails';
import {GuestForm} from './GuestForm';

export function GuestFormScreen({route}: ScreenProps<'GuestForm'>) {
  const {eventId, guestId, listId} = route.params;
  return (
    <EventGate
      eventId={eventId}
      title={guestId ? 'Guest' : 'New guest'}
      permission={guestId ? 'view_event' : 'edit_guests'}>
      {view =>
        guestId ? (
          <ExistingGuest key={guestId} view={view} guestId={guestId} />
        ) : (
          <GuestForm view={view} initialListId={listId} />
        )
      }
    </EventGate>
  );
}

function ExistingGuest({view, guestId}: {view: EventView; guestId: string}) {
  const guest = view.guests.getById(guestId);
  if (guest) {
    const canEdit =
      guest.deleted_at === null &&
      hasPermission(view.details.membership.role, 'edit_guests');
    return canEdit ? (
      <GuestForm view={view} guest={guest} />
    ) : (
      <GuestDetails view={view} guest={guest} />
    );
  }
  return view.download ? (
    <Screen title="Guest">
      <SyncBanner view={view} />
      <Skeleton cardHeights={[96]} rowCount={3} />
    </Screen>
  ) : (
    <UnavailableScreen
      screenTitle="Guest"
      icon={UserX}
      title="This guest was removed"
      message="Someone on the team deleted them, or moved them off your lists."
    />
  );
}
