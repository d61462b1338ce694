import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import type {ReactElement} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READABLE_WIDTH, SPACING} from '../constants/layout';
import {useRefreshControlProps} from '../hooks/useRefreshControlProps';
import {AppText} from './AppText';
import {CardSegment} from './Card';

/** FlashList would keep a row that is added at the top out of view. */
const SCROLL_ANCHORING = {disabled: true};

interface Section<Item> {
  /** Only the first section may omit its title. */
  title?: string;
  items: readonly Item[];
}

interface SectionedListProps<Item> extends Pick<ViewProps, 'onLayout'> {
  /** Sections without items are omitted. Memoize the array. */
  sections: readonly Section<Item>[];
  renderRow(item: Item): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
  hasSmallTitles?: boolean;
  bottomPadding?: number;
  /** The list scrolls to its start when this value changes. */
  filterKey?: string;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
}

/** A virtualized list of titled cards with pull to refresh. It fills its parent. */
export function SectionedList<Item extends {id: string}>({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  hasSmallTitles,
  bottomPadding = SPACING.gutter,
  filterKey,
  onLayout,
  onRefresh,
  onEndReached,
}: SectionedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const listRef = useRef<FlashListRef<Item | string>>(null);
  const entries = useMemo(() => flattenSections(sections), [sections]);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={({item, index}) =>
          typeof item === 'string' ? (
            <AppText
              variant={hasSmallTitles ? 'caption' : 'heading'}
              color={hasSmallTitles ? 'textSecondary' : 'text'}
              role="heading"
              style={[
                styles.title,
                index === 0 && !header && styles.topTitle,
                hasSmallTitles && styles.smallTitle,
              ]}>
              {item}
            </AppText>
          ) : (
            <CardSegment
              isFirst={typeof entries[index - 1] !== 'object'}
              isLast={typeof entries[index + 1] !== 'object'}>
              {renderRow(item)}
            </CardSegment>
          )
        }
        keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={entry => typeof entry}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={onEndReached}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + bottomPadding,
        }}
      />
    </View>
  );
}

/** A string is the title of a section. */
function flattenSections<Item>(sections: readonly Section<Item>[]) {
  return sections
    .filter(section => section.items.length > 0)
    .reduce<(Item | string)[]>(
      (entries, {title, items}) => entries.concat(title ?? [], items),
      [],
    );
}

const styles = StyleSheet.create({
  container: {...READABLE_WIDTH, flex: 1},
  title: {paddingTop: SPACING.gutter, paddingBottom: SPACING.gap},
  topTitle: {paddingTop: 4},
  smallTitle: {paddingTop: SPACING.gap, paddingBottom: 10},
});
