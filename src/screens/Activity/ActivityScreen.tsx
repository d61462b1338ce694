import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityRow} from '../../components/activity/ActivityRow';
import {ACTIVITY_LABELS} from '../../components/activity/labels';
import {Button} from '../../components/Button';
import {Chip, ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {EventGate} from '../../components/EventGate';
import {ScreenFrame, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {CONTENT_STYLE, SPACING} from '../../constants/layout';
import {useSyncEngine} from '../../context/session';
import type {ActivityEntry, ActivityFilter} from '../../domain/activity';
import type {ScreenProps} from '../../navigation/routes';
import type {EventDetails} from '../../types/entities';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {useActivity} from './useActivity';

const FILTERS = Object.keys(ACTIVITY_LABELS) as ActivityFilter[];

export function ActivityScreen({route}: ScreenProps<'Activity'>) {
  return (
    <EventGate
      eventId={route.params.eventId}
      title="Activity"
      permission="view_reports">
      {view => <Activity view={view} />}
    </EventGate>
  );
}

function Activity({view}: {view: EventView}) {
  const {filter, counts, entries, selectFilter, loadNextPage} =
    useActivity(view);
  const filters = FILTERS.filter(option => counts[option] > 0);
  return (
    <ScreenFrame>
      <ScreenHeader title="Activity" />
      <View style={styles.controls}>
        <SyncBanner view={view} />
        {filters.length > 1 && (
          <ChipRow>
            {filters.map(option => (
              <Chip
                key={option}
                label={joinDetails(
                  ACTIVITY_LABELS[option],
                  formatCount(counts[option]),
                )}
                isSelected={option === filter}
                onPress={() => selectFilter(option)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {entries.length > 0 ? (
        <EntryList
          key={filter}
          details={view.details}
          entries={entries}
          onEndReached={loadNextPage}
        />
      ) : (
        <ScrollContent>
          {view.download ? (
            <Skeleton />
          ) : (
            <NoCheckIns eventId={view.details.event.id} />
          )}
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}

function EntryList({
  details,
  entries,
  onEndReached,
}: {
  details: EventDetails;
  entries: ActivityEntry[];
  onEndReached(): void;
}) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const eventId = details.event.id;
  const sections = useMemo(() => [{items: entries}], [entries]);
  return (
    <SectionedList
      sections={sections}
      renderRow={entry => (
        <ActivityRow
          details={details}
          entry={entry}
          onPress={() =>
            navigation.navigate('GuestForm', {eventId, guestId: entry.guest.id})
          }
        />
      )}
      onRefresh={() => engine.refreshEvent(eventId)}
      onEndReached={onEndReached}
    />
  );
}

function NoCheckIns({eventId}: {eventId: string}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={History}
      title="No check-ins yet"
      message="Every check-in appears here, with who did it and when.">
      <Button
        label="Scan a guest"
        icon={ScanLine}
        onPress={() => navigation.navigate('Scanner', {eventId})}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: {...CONTENT_STYLE, paddingBottom: SPACING.gap},
});
