import {FlashList} from '@shopify/flash-list';
import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import type {ReactElement} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RSVP_LABELS} from '../constants/labels';
import {READABLE_WIDTH, SPACING} from '../constants/layout';
import {useSyncEngine} from '../context/session';
import {isListFull} from '../domain/capacity';
import {findList, getTier} from '../domain/eventDetails';
import {hasPermission} from '../domain/permissions';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {useRefreshControlProps} from '../hooks/useRefreshControlProps';
import type {Guest} from '../types/entities';
import type {EventView} from '../types/eventView';
import {joinDetails} from '../utils/formatText';
import {AppText} from './AppText';
import type {CheckInFlow} from './checkIn/useCheckInFlow';
import {GuestRow} from './GuestRow';

/** Lets the last row scroll clear of the undo bar. */
const BOTTOM_PADDING = 96;
/** FlashList would follow the first visible guest when a filter changes. */
const SCROLL_ANCHORING = {disabled: true};

export interface GuestSection {
  title?: string;
  guests: readonly Guest[];
}

/** A string is the title of a section. */
type Item = Guest | string;

interface GuestRowListProps {
  view: EventView;
  flow: Pick<CheckInFlow, 'openGuest' | 'requestCheckIn'>;
  /** Sections without guests are omitted. Memoize the array. */
  sections: readonly GuestSection[];
  /** What each row shows beside the tier. */
  detail: 'rsvp' | 'list';
  /** The list scrolls to its start when this value changes. */
  filterKey?: string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
}

/** A virtualized list of guests with pull to refresh. It fills its parent. */
export function GuestRowList({
  view,
  flow,
  sections,
  detail,
  filterKey,
  header,
  footer,
  emptyState,
}: GuestRowListProps) {
  const {event, membership} = view.details;
  const engine = useSyncEngine();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = useMemo(() => flattenSections(sections), [sections]);
  const refreshControlProps = useRefreshControlProps(() =>
    engine.refreshEvent(event.id),
  );
  const [isNarrow, handleLayout] = useIsNarrowLayout();
  const canCheckIn = hasPermission(membership.role, 'check_in');

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  function renderItem({item, index}: ListRenderItemInfo<Item>) {
    return typeof item === 'string' ? (
      <AppText
        variant="caption"
        color="textSecondary"
        role="heading"
        style={styles.sectionTitle}>
        {item}
      </AppText>
    ) : (
      <GuestRow
        guest={item}
        tier={getTier(view.details, item.tier_id)}
        detail={
          detail === 'rsvp'
            ? RSVP_LABELS[item.rsvp]
            : describeList(view, item.list_id)
        }
        timeZone={event.time_zone}
        hasAvatar={!isNarrow}
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
        onPress={flow.openGuest}
        onCheckIn={canCheckIn ? flow.requestCheckIn : undefined}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + BOTTOM_PADDING,
        }}
      />
    </View>
  );
}

function flattenSections(sections: readonly GuestSection[]) {
  return sections
    .filter(section => section.guests.length > 0)
    .reduce<Item[]>(
      (items, {title, guests}) => items.concat(title ?? [], guests),
      [],
    );
}

function getItemKey(item: Item) {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: Item) {
  return typeof item;
}

function describeList(view: EventView, listId: string) {
  return joinDetails(
    findList(view.details, listId)?.name,
    isListFull(view, listId) && 'Full',
  );
}

const styles = StyleSheet.create({
  container: {...READABLE_WIDTH, flex: 1},
  sectionTitle: {paddingTop: SPACING.gap, paddingBottom: 10},
});
