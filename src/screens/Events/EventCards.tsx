import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge, RoleBadge} from '../../components/Badge';
import {useCardStyle} from '../../components/Card';
import {Cover} from '../../components/Cover';
import {Column, Row} from '../../components/Flex';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {DARK_COLORS} from '../../constants/colors';
import {RADII, SPACING} from '../../constants/layout';
import {getEventPhase} from '../../domain/eventPhase';
import {useCurrentTime} from '../../sync/hooks';
import type {EventSummary} from '../../types/entities';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {formatInZone, formatRelativeStart} from '../../utils/formatTime';

export function FeaturedEventCard({summary}: {summary: EventSummary}) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const {event, role, checked_in_headcount} = summary;
  return (
    <Touchable
      onPress={() => navigation.navigate('EventHome', {eventId: event.id})}
      style={[useCardStyle(), styles.card]}>
      <Cover event={event} style={styles.cover}>
        <Row>
          {getEventPhase(event, currentTime) === 'in_progress' && (
            <Badge
              label="Doors open"
              tone="cover"
              dotColor={DARK_COLORS.success}
            />
          )}
        </Row>
        <Column gap={0}>
          <AppText variant="headline" color="onCover" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText variant="small" color="onCover" numberOfLines={1}>
            {joinDetails(formatRelativeStart(event, currentTime), event.venue)}
          </AppText>
        </Column>
      </Cover>
      <Column gap={8} style={styles.footer}>
        <Row isSpread>
          <AppText variant="small" color="textSecondary">
            <AppText variant="title" isTabular>
              {formatAttendance(summary)}
            </AppText>
            {' checked in'}
          </AppText>
          <Row>
            <RoleBadge memberRole={role} />
          </Row>
        </Row>
        <ProgressBar
          label="Checked in"
          value={checked_in_headcount}
          max={event.capacity}
        />
      </Column>
    </Touchable>
  );
}

export function EventRow({summary}: {summary: EventSummary}) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const {event, role} = summary;
  const formatStart = (pattern: string) =>
    formatInZone(event.starts_at, event.time_zone, pattern);
  const isThisYear =
    formatStart('YYYY') === formatInZone(currentTime, event.time_zone, 'YYYY');
  return (
    <Touchable
      onPress={() => navigation.navigate('EventHome', {eventId: event.id})}>
      <Row style={styles.row}>
        <Cover event={event} isSubdued style={styles.date}>
          <AppText variant="caption" color="onCover" allowFontScaling={false}>
            {formatStart('MMM').toUpperCase()}
          </AppText>
          <AppText variant="title" color="onCover" allowFontScaling={false}>
            {formatStart('D')}
          </AppText>
        </Cover>
        <Row flex={1} gap={4} style={styles.rowContent}>
          <Column gap={0} style={styles.description}>
            <AppText variant="bodyBold" numberOfLines={2}>
              {event.name}
            </AppText>
            <AppText variant="small" color="textSecondary" numberOfLines={1}>
              {joinDetails(
                !isThisYear && formatStart('YYYY'),
                formatStart('ddd, HH:mm'),
                event.venue,
              )}
            </AppText>
          </Column>
          <Column gap={2} style={styles.attendance}>
            <AppText variant="bodyBold" isTabular>
              {formatAttendance(summary)}
            </AppText>
            <RoleBadge memberRole={role} />
          </Column>
        </Row>
      </Row>
    </Touchable>
  );
}

function formatAttendance({event, checked_in_headcount}: EventSummary) {
  return `${formatCount(checked_in_headcount)}/${formatCount(event.capacity)}`;
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.cover, overflow: 'hidden'},
  cover: {
    minHeight: 176,
    padding: SPACING.cardPadding,
    gap: SPACING.gap,
    justifyContent: 'space-between',
  },
  footer: {padding: SPACING.cardPadding, paddingTop: 14},
  date: {
    width: 60,
    height: 60,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: {paddingVertical: SPACING.gap},
  // A long count wraps below the name instead of narrowing it.
  rowContent: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  description: {flexGrow: 1, flexBasis: 110},
  attendance: {alignItems: 'flex-end'},
});
