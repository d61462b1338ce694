import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useProfile} from '../../context/session';
import {getStandingCheckIns} from '../../domain/arrival';
import {findList, getTier} from '../../domain/eventDetails';
import {useCurrentTime} from '../../sync/hooks';
import type {Guest} from '../../types/entities';
import {formatPastTime} from '../../utils/formatTime';
import {AppText} from '../AppText';
import {TierBadge} from '../Badge';
import {Column, Row} from '../Flex';
import {GuestName} from '../GuestName';
import {Notice} from '../Notice';
import {describeCheckIn} from './messages';
import {usePopup} from './popupContext';
import type {ResultHeading} from './ResultLayout';

const MAX_HEADLINE_NAME_LENGTH = 24;

/**
 * The name, tier, list and note. `children` are warnings. They precede a long
 * name, which would push them out of view on a small screen.
 */
export function GuestSummary({
  guest,
  children,
}: PropsWithChildren<{guest: Guest}>) {
  const {details} = usePopup().view;
  const isLongName = guest.name.length > MAX_HEADLINE_NAME_LENGTH;
  return (
    <>
      {isLongName && children}
      <Column gap={8}>
        <GuestName
          guest={guest}
          variant={isLongName ? 'title' : 'headline'}
          plusOnesColor="primaryText"
        />
        <Row style={styles.details}>
          <TierBadge tier={getTier(details, guest.tier_id)} isLarge />
          <AppText color="textSecondary" numberOfLines={2}>
            {findList(details, guest.list_id)?.name}
          </AppText>
        </Row>
      </Column>
      {!isLongName && children}
      {guest.note !== '' && (
        <Notice tone="neutral" icon={StickyNote} message={guest.note} />
      )}
    </>
  );
}

/** Who checked the guest in first, and how long ago. */
export function FirstCheckIn({guest}: {guest: Guest}) {
  const {details} = usePopup().view;
  const userId = useProfile().id;
  const currentTime = useCurrentTime();
  const checkIn = getStandingCheckIns(guest).at(0);
  return (
    checkIn && (
      <AppText variant="small" color="textSecondary">
        {describeCheckIn(details, checkIn, {userId, currentTime})}
      </AppText>
    )
  );
}

export function useGuestHeading({checked_in_at}: Guest): ResultHeading {
  const {event} = usePopup().view.details;
  const currentTime = useCurrentTime();
  return checked_in_at
    ? {
        tone: 'warning',
        icon: ClockAlert,
        title: `Already checked in at ${formatPastTime(checked_in_at, event.time_zone, currentTime)}`,
      }
    : {tone: 'success', icon: CircleCheck, title: 'On the list'};
}

const styles = StyleSheet.create({
  details: {flexWrap: 'wrap', rowGap: 6},
});
