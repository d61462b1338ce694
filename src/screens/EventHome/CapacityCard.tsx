import Users from 'lucide-react-native/icons/users';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {SHADOWS} from '../../constants/colors';
import {RADII} from '../../constants/layout';
import {getRemainingEventCapacity} from '../../domain/capacity';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {PhaseBadge} from './PhaseBadge';
import {MIN_WIDE_COUNT, TierCounts} from './TierCounts';

export function CapacityCard({view}: {view: EventView}) {
  const {counts, details} = view;
  const {event, tiers} = details;
  const remainingCount = getRemainingEventCapacity(view);
  const segments = tiers.map(({id, color}) => ({
    key: id,
    color,
    value: counts.byTier[id].arrivedCount,
  }));
  // A promoter's tier counts cover their own lists only.
  const areSegmentsComplete =
    segments.reduce((total, segment) => total + segment.value, 0) ===
    counts.arrivedCount;

  return (
    <Card style={styles.card}>
      <Column gap={0}>
        <Row isSpread gap={0} style={styles.countRow}>
          <Row
            gap={0}
            accessible
            aria-label={`${counts.arrivedCount} of ${event.capacity} checked in`}
            style={styles.count}>
            <AppText
              variant={
                counts.arrivedCount < MIN_WIDE_COUNT ? 'display' : 'headline'
              }
              isTabular>
              {formatCount(counts.arrivedCount)}
            </AppText>
            <AppText
              variant="title"
              color="textSecondary">{` / ${formatCount(event.capacity)}`}</AppText>
          </Row>
          <PhaseBadge event={event} />
        </Row>
        <AppText variant="small" color="textSecondary">
          {joinDetails(
            'checked in',
            counts.arrivedCount > 0 &&
              remainingCount > 0 &&
              `room for ${formatCount(remainingCount)} more`,
          )}
        </AppText>
      </Column>
      <ProgressBar
        label="Capacity"
        value={counts.arrivedCount}
        max={event.capacity}
        segments={areSegmentsComplete ? segments : undefined}
        height={12}
      />
      <TierCounts view={view} />
      {remainingCount <= 0 && (
        <Notice
          tone="error"
          icon={Users}
          message={joinDetails(
            'The event is full',
            remainingCount < 0 &&
              `${formatCount(-remainingCount)} over capacity`,
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.cover, boxShadow: SHADOWS.card},
  countRow: {alignItems: 'flex-end', flexWrap: 'wrap-reverse'},
  count: {alignItems: 'baseline', flexWrap: 'wrap', flexShrink: 1},
});
