import {useSharedValue} from 'react-native-reanimated';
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
import {EventToolbar} from './EventToolbar';
import {ListSection} from './ListSection';
import {ManagementTiles} from './ManagementTiles';
import {RsvpSection} from './RsvpSection';
import {SetupSection} from './SetupSection';

export function EventHomeScreen({route}: ScreenProps<'EventHome'>) {
  return (
    <EventGate eventId={route.params.eventId} title="Event">
      {view => <EventHome view={view} />}
    </EventGate>
  );
}

function EventHome({view}: {view: EventView}) {
  const engine = useSyncEngine();
  const scrollOffset = useSharedValue(0);
  const {event, membership} = view.details;
  const isBeforeDoors = getEventPhase(event, useCurrentTime()) === 'upcoming';
  const isEmpty = view.counts.listedCount === 0 && !view.download;
  return (
    <ScreenFrame hasDarkTop>
      <EventToolbar details={view.details} scrollOffset={scrollOffset} />
      <ScrollContent
        hasBottomBar
        onRefresh={() => engine.refreshEvent(event.id)}
        onScroll={offset => scrollOffset.set(offset)}
        top={<EventHeader event={event} />}>
        <CapacityCard view={view} />
        <SyncBanner view={view} />
        {isEmpty && hasPermission(membership.role, 'edit_event') && (
          <SetupSection eventId={event.id} />
        )}
        {hasPermission(membership.role, 'view_reports') && (
          <ManagementTiles details={view.details} />
        )}
        {isBeforeDoors && !isEmpty && <RsvpSection view={view} />}
        <ListSection view={view} />
      </ScrollContent>
      <DoorActions view={view} />
    </ScreenFrame>
  );
}
