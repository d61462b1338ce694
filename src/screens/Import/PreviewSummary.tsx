import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {ProgressBar} from '../../components/ProgressBar';
import {Skeleton} from '../../components/Skeleton';
import {useAppTheme} from '../../constants/theme';
import {getLimitEffects} from '../../domain/import/limitEffects';
import type {LimitEffect} from '../../domain/import/limitEffects';
import type {EventView} from '../../types/eventView';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import type {PreviewState} from './useImportPreview';

export function PreviewSummary({
  view,
  preview,
}: {
  view: EventView;
  preview: PreviewState;
}) {
  const {rows, headcount, skippedDuplicateCount} = preview.selection;
  const problemCount = preview.review.invalidRows.length;
  if (preview.isReviewing) {
    return <Skeleton cardHeights={[120]} rowCount={0} />;
  }
  if (preview.isEmpty) {
    return null;
  }
  return (
    <Card>
      <Column gap={4}>
        <AppText color="textSecondary">
          <AppText variant="display" isTabular>
            {formatCount(rows.length)}
          </AppText>
          {rows.length === 1 ? ' guest to add' : ' guests to add'}
        </AppText>
        <Row gap={6} style={styles.badges}>
          {headcount > rows.length && (
            <Badge label={`${formatCount(headcount)} people`} />
          )}
          {skippedDuplicateCount > 0 && (
            <Badge
              tone="warning"
              label={`${formatQuantity(skippedDuplicateCount, 'duplicate')} skipped`}
            />
          )}
          {problemCount > 0 && (
            <Badge
              tone="error"
              label={formatQuantity(problemCount, 'problem')}
            />
          )}
        </Row>
      </Column>
      {getLimitEffects(view, preview.selection).map(effect => (
        <LimitBar key={effect.list?.id ?? 'plan'} effect={effect} />
      ))}
    </Card>
  );
}

function LimitBar({effect}: {effect: LimitEffect}) {
  const {colors} = useAppTheme();
  const {list, currentCount, addedCount, limit, excessCount} = effect;
  const label = `${list?.name ?? 'Free plan'} after import`;
  const totalCount = currentCount + addedCount;
  const isExceeded = excessCount > 0;
  return (
    <Column gap={6}>
      <Row isSpread>
        <Column flex={1}>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {label}
          </AppText>
        </Column>
        <AppText
          variant="smallBold"
          color={isExceeded ? 'error' : 'text'}
          isTabular
          style={styles.count}>
          {`${formatCount(totalCount)}/${formatCount(limit)}`}
        </AppText>
      </Row>
      <ProgressBar
        label={label}
        value={totalCount}
        max={limit}
        height={8}
        segments={[
          {key: 'current', value: currentCount, color: colors.textSecondary},
          {
            key: 'added',
            value: addedCount,
            color: isExceeded ? colors.error : colors.primary,
          },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: {flexWrap: 'wrap'},
  count: {flexShrink: 0},
});
