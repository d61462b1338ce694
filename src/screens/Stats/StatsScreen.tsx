import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import {useMemo} from 'react';
import {EventGate} from '../../components/EventGate';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {useSyncEngine} from '../../context/session';
import {buildTimeline, MIN_INTERVAL_MS} from '../../domain/statsTimeline';
import {useActivityEntries} from '../../hooks/useActivityEntries';
import type {ScreenProps} from '../../navigation/routes';
import {useCurrentTime} from '../../sync/hooks';
import type {EventView} from '../../types/eventView';
import {AttendanceCard} from './AttendanceCard';
import {ProfitCard} from './ProfitCard';
import {StatTiles} from './StatTiles';
import {TimelineCard} from './TimelineCard';

export function StatsScreen({route}: ScreenProps<'Stats'>) {
  return (
    <EventGate
      eventId={route.params.eventId}
      title="Stats"
      permission="view_reports">
      {view => <Stats view={view} />}
    </EventGate>
  );
}

function Stats({view}: {view: EventView}) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const eventId = view.details.event.id;
  return (
    <Screen
      title="Stats"
      onRefresh={() => engine.refreshEvent(eventId)}
      headerAction={
        <IconButton
          icon={Download}
          label="Export guests"
          onPress={() => navigation.navigate('Export', {eventId})}
        />
      }>
      <SyncBanner view={view} />
      {view.download ? (
        <>
          <Notice
            tone="neutral"
            message="The figures appear once every guest is on this phone."
          />
          <Skeleton cardHeights={[104, 214, 104]} rowCount={0} />
        </>
      ) : (
        <StatsCards view={view} />
      )}
    </Screen>
  );
}

function StatsCards({view}: {view: EventView}) {
  const {details, counts} = view;
  const timeZone = details.event.time_zone;
  const timeline = useTimeline(view);
  return (
    <>
      <StatTiles attendance={counts} timeline={timeline} timeZone={timeZone} />
      <TimelineCard timeline={timeline} timeZone={timeZone} />
      <ProfitCard view={view} />
      <AttendanceCard
        title="By tier"
        groups={details.tiers}
        attendanceById={counts.byTier}
      />
      <AttendanceCard
        title="By list"
        groups={details.lists}
        attendanceById={counts.byList}
      />
    </>
  );
}

function useTimeline(view: EventView) {
  const {event} = view.details;
  const entries = useActivityEntries(view);
  // The exact time would rebuild the timeline on every render.
  const roundedTime =
    Math.floor(useCurrentTime() / MIN_INTERVAL_MS) * MIN_INTERVAL_MS;
  return useMemo(
    () => buildTimeline(entries, event, roundedTime),
    [entries, event, roundedTime],
  );
}
