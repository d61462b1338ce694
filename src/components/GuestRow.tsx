import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {getTierColors} from '../constants/tierStyle';
import type {Guest, Tier} from '../types/entities';
import {joinDetails} from '../utils/formatText';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {TierBadge} from './Badge';
import {describePartialArrival, formatPartyName} from './checkIn/messages';
import {Column, Row} from './Flex';
import {GuestName} from './GuestName';
import {GuestRowStatus} from './GuestRowStatus';
import {Touchable} from './Touchable';

interface GuestRowProps {
  guest: Guest;
  tier: Tier;
  /** The RSVP or the list's name. */
  detail: string;
  timeZone: string;
  hasAvatar: boolean;
  onPress(guestId: string): void;
  /** Absent for a role that cannot check guests in. */
  onCheckIn?(guestId: string): void;
}

/** With stable callbacks, a check-in re-renders only the row of its guest. */
export const GuestRow = memo(function GuestRowContent({
  guest,
  tier,
  detail,
  timeZone,
  hasAvatar,
  onPress,
  onCheckIn,
}: GuestRowProps) {
  const tierColors = getTierColors(tier.color, useAppTheme());
  const partialArrival = describePartialArrival(guest);
  return (
    <Row gap={8}>
      <Touchable
        aria-label={joinDetails(
          formatPartyName(guest),
          tier.name,
          detail,
          partialArrival,
        )}
        onPress={() => onPress(guest.id)}
        style={styles.summary}>
        {hasAvatar && <Avatar name={guest.name} colors={tierColors} />}
        <Column flex={1} gap={2}>
          <GuestName
            guest={guest}
            variant="bodyBold"
            numberOfLines={3}
            plusOnesColor="textSecondary"
          />
          <Row gap={6} style={styles.details}>
            <TierBadge tier={tier} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </AppText>
          </Row>
          {partialArrival && (
            <AppText variant="captionBold" color="success">
              {partialArrival}
            </AppText>
          )}
        </Column>
      </Touchable>
      <GuestRowStatus guest={guest} timeZone={timeZone} onCheckIn={onCheckIn} />
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.row,
    paddingVertical: 10,
  },
  details: {flexWrap: 'wrap', rowGap: 2},
});
