import {EventGate} from '../../components/EventGate';
import {ScreenFrame, ScrollContent} from '../../components/Screen';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {useSyncEngine} from '../../context/session';
import {getEventPhase} from '../../domain/eventPhase';
import {hasPermission} from '../../domain/permissions';
import type {ScreenProps} from '../../navigation/routes';
import {useCurrentTime} from '../../sync/hooks';
import type {EventView} from '../../types/eventView';
import {CapacityCard} from './CapacityCard';
import {DoorActions} from './DoorActions';
import {EventHeader} from './EventHeader';
import {ListSection} from './ListSection';
import {ManagementTiles} from './ManagementTiles';
import {RsvpSection} from './RsvpSection';

export function EventHomeScreen({route}: ScreenProps<'EventHome'>) {
  return (
    <EventGate eventId={route.params.eventId} title="Event">
      {view => <EventHome view={view} />}
    </EventGate>
  );
}

function EventHome({view}: {view: EventView}) {
  const engine = useSyncEngine();
  const {event, membership} = view.details;
  const isBeforeDoors = getEventPhase(event, useCurrentTime()) === 'upcoming';
  return (
    <ScreenFrame hasDarkTop>
      <ScrollContent
        hasBottomBar
        onRefresh={() => engine.refreshEvent(event.id)}
        top={<EventHeader details={view.details} />}>
        <CapacityCard view={view} />
        <SyncBanner view={view} />
        {hasPermission(membership.role, 'view_reports') && (
          <ManagementTiles details={view.details} />
        )}
        {isBeforeDoors && <RsvpSection view={view} />}
        <ListSection view={view} />
      </ScrollContent>
      <DoorActions view={view} />
    </ScreenFrame>
  );
}
