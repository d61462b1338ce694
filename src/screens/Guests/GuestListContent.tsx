import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useCheckInFlow} from '../../components/checkIn/useCheckInFlow';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Flex';
import {SearchField} from '../../components/forms/SearchField';
import {GuestRowList} from '../../components/GuestRowList';
import {FreeLimitNotice} from '../../components/headcount/FreeLimitNotice';
import {ListFullNotice} from '../../components/headcount/ListFullNotice';
import {ModalBackground} from '../../components/ModalBackground';
import {ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {SPACING} from '../../constants/layout';
import type {GuestFilter} from '../../domain/guestFilter';
import type {GuestList} from '../../types/entities';
import type {Attendance, EventView} from '../../types/eventView';
import {GuestFilters} from './GuestFilters';
import {GuestListBottomBar, GuestListMenu} from './GuestListActions';
import {ListSummary} from './ListSummary';
import {useGuestSections} from './useGuestSections';

interface GuestListContentProps {
  view: EventView;
  /** Absent for the guests of every list. */
  list?: GuestList;
  initialFilter: GuestFilter;
}

export function GuestListContent({
  view,
  list,
  initialFilter,
}: GuestListContentProps) {
  const {details} = view;
  const eventId = details.event.id;
  const navigation = useNavigation();
  const {requestCheckIn, result, popup} = useCheckInFlow(view);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const sections = useGuestSections(view.guests, filter, query);
  const attendance = sumAttendance(view, list ? [list] : details.lists);
  const hasGuests = attendance.listedCount > 0;
  const openGuest = useCallback(
    (guestId: string) => navigation.navigate('GuestForm', {eventId, guestId}),
    [eventId, navigation],
  );

  function clearFilters() {
    setQuery('');
    setFilter({arrival: 'all', listId: list?.id});
  }

  const header = (
    <Column style={styles.header}>
      <SyncBanner view={view} />
      <ListSummary list={list} {...attendance} />
      {list && <ListFullNotice view={view} listId={list.id} />}
      <FreeLimitNotice view={view} />
      {hasGuests && (
        <>
          <SearchField
            label={list ? 'Search this list' : 'Search all lists'}
            value={query}
            onChangeText={setQuery}
          />
          <GuestFilters
            tiers={details.tiers}
            filter={filter}
            onChange={setFilter}
          />
        </>
      )}
    </Column>
  );
  const emptyState = hasGuests ? (
    <EmptyState
      icon={SearchX}
      title="No guests match"
      message="Try another name, or fewer filters.">
      <Button label="Show everyone" variant="tonal" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={UserPlus}
      title="No guests – add the first"
      message="Everyone you add appears on every door phone at once."
    />
  );

  return (
    <ScreenFrame>
      <ModalBackground isCovered={result !== null}>
        <ScreenHeader
          title={list?.name ?? 'All guests'}
          action={list && <GuestListMenu details={details} list={list} />}
        />
        <GuestRowList
          view={view}
          flow={{openGuest, requestCheckIn}}
          sections={sections}
          detail={list ? 'rsvp' : 'list'}
          filterKey={JSON.stringify(filter)}
          header={header}
          emptyState={view.download ? <Skeleton /> : emptyState}
        />
        <GuestListBottomBar view={view} listId={list?.id} />
      </ModalBackground>
      {popup}
    </ScreenFrame>
  );
}

/** A promoter's event totals include lists that they cannot see. */
function sumAttendance(
  {counts}: EventView,
  lists: readonly GuestList[],
): Attendance {
  const sumField = (field: keyof Attendance) =>
    lists.reduce((total, {id}) => total + counts.byList[id][field], 0);
  return {
    listedCount: sumField('listedCount'),
    arrivedCount: sumField('arrivedCount'),
  };
}

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.gap},
});
