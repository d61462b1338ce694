import type {LucideIcon} from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import UserCheck from 'lucide-react-native/icons/user-check';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import type {Timeline} from '../../domain/statsTimeline';
import {calculateTurnout} from '../../domain/statsTotals';
import type {Attendance} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {formatIntervalLength, formatIntervalStart} from './timelineLabels';

const NO_VALUE = '–';

interface StatTilesProps {
  attendance: Attendance;
  timeline: Timeline | null;
  timeZone: string;
}

export function StatTiles({attendance, timeline, timeZone}: StatTilesProps) {
  const turnout = calculateTurnout(attendance);
  return (
    <Row style={styles.tiles}>
      <StatTile
        icon={UserCheck}
        label="Turnout"
        value={turnout === null ? NO_VALUE : `${turnout}%`}
        detail={
          turnout === null
            ? 'No guests listed'
            : `${formatCount(attendance.arrivedCount)} of ${formatCount(attendance.listedCount)} listed`
        }
      />
      <StatTile
        icon={Flame}
        label="Busiest"
        value={
          timeline
            ? formatIntervalStart(timeline, timeline.busiestIndex, timeZone)
            : NO_VALUE
        }
        detail={timeline ? describeBusiestInterval(timeline) : 'Nobody in yet'}
      />
    </Row>
  );
}

function describeBusiestInterval({
  intervals,
  busiestIndex,
  intervalMinutes,
}: Timeline) {
  return `${formatCount(intervals[busiestIndex].arrivalCount)} in ${formatIntervalLength(intervalMinutes)}`;
}

interface StatTileProps {
  icon: LucideIcon;
  label: string;
  value: string;
  detail: string;
}

function StatTile({icon, label, value, detail}: StatTileProps) {
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}, ${detail}`}
      style={styles.tile}>
      <Row gap={6}>
        <Icon icon={icon} color="primaryText" size={18} />
        <AppText variant="small" color="textSecondary">
          {label}
        </AppText>
      </Row>
      <AppText variant="headline" isTabular>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {flexWrap: 'wrap', alignItems: 'stretch'},
  tile: {flexGrow: 1, minWidth: '45%', gap: 2},
});
