import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {RADII} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {
  FREE_HEADCOUNT_LIMIT,
  getRemainingFreeHeadcount,
} from '../../domain/capacity';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

const DOTS_PER_ROW = FREE_HEADCOUNT_LIMIT / 2;
const DOT_GAP = 6;
const PLAN_BADGES = {
  free: {label: 'Free', tone: 'neutral'},
  upgrade_pending: {label: 'Pending', tone: 'warning'},
  full: {label: 'Full', tone: 'success'},
} as const;

export function UsageCard({view}: {view: EventView}) {
  const {event} = view.details;
  const {listedCount} = view.counts;
  const isFull = event.plan === 'full';
  const count = isFull ? listedCount : getRemainingFreeHeadcount(view);
  const noun = count === 1 ? 'guest' : 'guests';
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText variant="bodyBold" numberOfLines={2}>
          {event.name}
        </AppText>
        <Row>
          <Badge {...PLAN_BADGES[event.plan]} />
        </Row>
      </Row>
      <Row gap={6} style={styles.count}>
        <AppText variant="display" isTabular>
          {formatCount(count)}
        </AppText>
        <AppText color="textSecondary">
          {isFull ? `${noun} listed` : `free ${noun} left`}
        </AppText>
      </Row>
      {!isFull && <UsageDots usedCount={listedCount} />}
      <AppText variant="small" color="textSecondary">
        {isFull
          ? 'Add as many as you like.'
          : `${formatCount(listedCount)} of ${FREE_HEADCOUNT_LIMIT} used. Plus-ones count too.`}
      </AppText>
    </Card>
  );
}

function UsageDots({usedCount}: {usedCount: number}) {
  const {colors} = useAppTheme();
  const getDotColor = (index: number) =>
    index < usedCount ? colors.primary : colors.surfaceVariant;
  return (
    <Column aria-hidden gap={DOT_GAP} style={styles.dots}>
      {[0, DOTS_PER_ROW].map(rowOffset => (
        <Row key={rowOffset} gap={DOT_GAP}>
          {Array.from({length: DOTS_PER_ROW}, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                {backgroundColor: getDotColor(rowOffset + index)},
              ]}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  count: {alignItems: 'baseline', flexWrap: 'wrap'},
  dots: {marginBottom: 4},
  dot: {flex: 1, aspectRatio: 1, borderRadius: RADII.round},
});
