import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READABLE_WIDTH, SPACING} from '../constants/layout';
import {useRefreshControlProps} from '../hooks/useRefreshControlProps';
import {AppText} from './AppText';
import {CardSegment} from './Card';

/** FlashList would keep a row that is added at the top out of view. */
const SCROLL_ANCHORING = {disabled: true};

export interface Section<Item> {
  /** Only the first section may omit its title. */
  title?: string;
  items: readonly Item[];
}

interface SectionedListProps<Item> {
  /** Sections without items are omitted. Memoize the array. */
  sections: readonly Section<Item>[];
  renderRow(item: Item): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
}

/** A virtualized list of titled cards with pull to refresh. It fills its parent. */
export function SectionedList<Item extends {id: string}>({
  sections,
  renderRow,
  header,
  footer,
  onRefresh,
  onEndReached,
}: SectionedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const entries = useMemo(
    () =>
      sections.flatMap<Item | string>(({title, items}) =>
        title && items.length > 0 ? [title, ...items] : items,
      ),
    [sections],
  );
  return (
    <View style={styles.container}>
      <FlashList
        data={entries}
        renderItem={({item, index}) =>
          typeof item === 'string' ? (
            <AppText
              variant="heading"
              role="heading"
              style={[styles.title, index === 0 && !header && styles.topTitle]}>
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
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={onEndReached}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + SPACING.gutter,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {...READABLE_WIDTH, flex: 1},
  title: {paddingTop: SPACING.gutter, paddingBottom: SPACING.gap},
  topTitle: {paddingTop: 4},
});
