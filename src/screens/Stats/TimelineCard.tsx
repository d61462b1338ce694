import ChartLine from 'lucide-react-native/icons/chart-line';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import type {Timeline} from '../../domain/statsTimeline';
import {formatQuantity} from '../../utils/formatNumber';
import {TimelineChart} from './TimelineChart';
import {formatIntervalLength} from './timelineLabels';

export function TimelineCard({
  timeline,
  timeZone,
}: {
  timeline: Timeline | null;
  timeZone: string;
}) {
  return (
    <Card>
      <Row isSpread gap={0} style={styles.header}>
        <AppText variant="bodyBold" role="heading">
          Check-ins over time
        </AppText>
        {timeline && (
          <AppText variant="caption" color="textSecondary">
            {`per ${formatIntervalLength(timeline.intervalMinutes).replace(/^1 /, '')}`}
          </AppText>
        )}
      </Row>
      {timeline ? (
        <TimelineChart timeline={timeline} timeZone={timeZone} />
      ) : (
        <Column gap={6} style={styles.empty}>
          <IconAvatar icon={ChartLine} tone="primary" />
          <AppText variant="bodyBold">No check-ins yet</AppText>
          <AppText variant="small" color="textSecondary" isCentered>
            The chart starts with the first guest through the door.
          </AppText>
        </Column>
      )}
      {timeline && timeline.outlierCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Not shown: ${formatQuantity(timeline.outlierCount, 'person', 'people')} checked in long before or after the event.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexWrap: 'wrap'},
  empty: {alignItems: 'center', paddingVertical: 16, paddingHorizontal: 24},
});
