import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../constants/layout';
import type {ActivityEntry} from '../../domain/activity';
import {getHeadcount} from '../../domain/arrival';
import {getTier} from '../../domain/eventDetails';
import {hasPermission} from '../../domain/permissions';
import type {EventDetails} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {formatClockTime, formatInZone} from '../../utils/formatTime';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {describeMember} from '../checkIn/messages';
import {Column, Row} from '../Flex';
import {TierMark} from '../TierMark';
import {Touchable} from '../Touchable';
import {ACTIVITY_LABELS} from './labels';
import {UndoCheckInButton} from './UndoCheckInButton';

interface ActivityRowProps {
  details: EventDetails;
  entry: ActivityEntry;
  onPress?(): void;
}

/** One check-in: when, who, by whom, its flags, and its undo for roles that have one. */
export function ActivityRow({details, entry, onPress}: ActivityRowProps) {
  const canUndo =
    entry.checkIn.undone_at === null &&
    hasPermission(details.membership.role, 'undo_any_check_in');
  const summary = <EntrySummary details={details} entry={entry} />;
  return (
    <Row gap={8}>
      <View style={styles.fill}>
        {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      </View>
      {canUndo && <UndoCheckInButton event={details.event} entry={entry} />}
    </Row>
  );
}

function EntrySummary({details, entry}: ActivityRowProps) {
  const {guest, checkIn, time, flags} = entry;
  const timeZone = details.event.time_zone;
  const tier = getTier(details, guest.tier_id);
  const color = checkIn.undone_at ? 'textSecondary' : 'text';

  return (
    <Row style={styles.summary}>
      <Column gap={2} style={styles.time}>
        <AppText variant="bodyBold" color={color} isTabular>
          {formatClockTime(time, timeZone)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatInZone(time, timeZone, 'D MMM')}
        </AppText>
      </Column>
      <Column flex={1} gap={0}>
        <Row gap={6}>
          <AppText
            variant="bodyBold"
            color={color}
            numberOfLines={2}
            style={[styles.name, checkIn.undone_at !== null && styles.undone]}>
            {guest.name}
          </AppText>
          {tier.icon !== 'none' && <TierMark tier={tier} />}
        </Row>
        <AppText variant="small" color="textSecondary">
          {joinDetails(
            describeAdmission(entry),
            `By ${describeMember(details, checkIn.checked_in_by)}`,
          )}
        </AppText>
        {checkIn.undone_at !== null && (
          <AppText variant="small" color="textSecondary">
            {`Undone at ${formatClockTime(checkIn.undone_at, timeZone)} by ${describeMember(details, checkIn.undone_by)}`}
          </AppText>
        )}
        {flags.length > 0 && (
          <Row gap={4} style={styles.flags}>
            {flags.map(flag => (
              <Badge
                key={flag}
                label={ACTIVITY_LABELS[flag]}
                tone={flag === 'double_entry' ? 'warning' : 'error'}
              />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

function describeAdmission({guest, checkIn}: ActivityEntry) {
  const headcount = getHeadcount(guest);
  const admittedCount = checkIn.admitted_count ?? headcount;
  if (admittedCount < headcount) {
    return `${admittedCount} of ${headcount}`;
  }
  return headcount > 1 && `Party of ${headcount}`;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  summary: {
    minHeight: SIZES.row,
    paddingVertical: 13,
    alignItems: 'flex-start',
  },
  time: {minWidth: 46},
  name: {minWidth: 0},
  undone: {textDecorationLine: 'line-through'},
  flags: {flexWrap: 'wrap', marginTop: 6},
});
