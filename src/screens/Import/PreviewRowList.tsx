import {FlashList} from '@shopify/flash-list';
import FileSearch from 'lucide-react-native/icons/file-search';
import {useMemo, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Flex';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {READABLE_WIDTH, SPACING} from '../../constants/layout';
import type {ReviewedRow} from '../../domain/import/review';
import type {InvalidRow} from '../../domain/import/rows';
import type {EventDetails} from '../../types/entities';
import {formatCount} from '../../utils/formatNumber';
import {GuestPreviewRow, ProblemRow} from './PreviewRows';
import type {PreviewState} from './useImportPreview';

const FILTER_LABELS = {
  all: 'All',
  invalidRows: 'Problems',
  duplicateRows: 'Duplicates',
  newRows: 'New',
};

type Filter = keyof typeof FILTER_LABELS;
type PreviewRow = ReviewedRow | InvalidRow;

interface PreviewRowListProps {
  details: EventDetails;
  preview: PreviewState;
}

/** Every row of the source, those that need attention first. `children` scroll above them. */
export function PreviewRowList({
  details,
  preview,
  children,
}: PropsWithChildren<PreviewRowListProps>) {
  const {review, selection} = preview;
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const rowsByFilter: Record<Filter, PreviewRow[]> = useMemo(
    () => ({
      ...review,
      all: [review.invalidRows, review.duplicateRows, review.newRows].flat(),
    }),
    [review],
  );
  const filters = (Object.keys(FILTER_LABELS) as Filter[]).filter(
    name => rowsByFilter[name].length > 0,
  );
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const rows = rowsByFilter[filter];
  const isSkippingDuplicates = selection.skippedDuplicateCount > 0;
  const duplicateAction = {
    label: isSkippingDuplicates ? 'Keep all duplicates' : 'Skip all duplicates',
    onPress: () =>
      preview.setRowsSelected(review.duplicateRows, isSkippingDuplicates),
  };

  const header = (
    <Column style={styles.header}>
      {children}
      {!preview.isEmpty && (
        <SectionHeader
          title="Guests"
          action={review.duplicateRows.length > 1 ? duplicateAction : undefined}
        />
      )}
      {filters.length > 2 && (
        <ChipRow>
          {filters.map(name => (
            <Chip
              key={name}
              label={`${FILTER_LABELS[name]} · ${formatCount(rowsByFilter[name].length)}`}
              isSelected={name === filter}
              onPress={() => setSelectedFilter(name)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
  return (
    <View style={styles.container}>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        getItemType={row => ('cause' in row ? 'problem' : 'guest')}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {'cause' in item ? (
              <ProblemRow row={item} />
            ) : (
              <GuestPreviewRow row={item} details={details} preview={preview} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          preview.isReviewing ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon={FileSearch}
              title="No guests in here"
              message="Each guest needs a row or a line with their name."
            />
          )
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {...READABLE_WIDTH, flex: 1},
  content: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter},
  header: {paddingBottom: SPACING.gap},
});
