import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useRef} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {getRemainingHeadcount} from '../domain/checkIn';
import type {Guest} from '../types/entities';
import {formatClockTime} from '../utils/formatTime';
import {AppText} from './AppText';
import {Button} from './Button';
import {Row} from './Flex';
import {Icon} from './Icon';

interface GuestRowStatusProps {
  guest: Guest;
  timeZone: string;
  onCheckIn?(guestId: string): void;
}

/** The end of a guest's row: the check-in button, or the time of the check-in. */
export function GuestRowStatus({
  guest,
  timeZone,
  onCheckIn,
}: GuestRowStatusProps) {
  const animatedStyle = useCheckInAnimation(guest);
  return (
    <Animated.View style={animatedStyle}>
      {onCheckIn && getRemainingHeadcount(guest) > 0 ? (
        <Button
          label="Check in"
          aria-label={`Check in ${guest.name}`}
          variant="tonal"
          layout="compact"
          onPress={() => onCheckIn(guest.id)}
        />
      ) : (
        guest.checked_in_at && (
          <CheckInTime time={formatClockTime(guest.checked_in_at, timeZone)} />
        )
      )}
    </Animated.View>
  );
}

function CheckInTime({time}: {time: string}) {
  return (
    <Row gap={5} accessible role="img" aria-label={`Checked in at ${time}`}>
      <Icon icon={CircleCheck} color="success" size={18} />
      <AppText variant="smallBold" color="success" isTabular>
        {time}
      </AppText>
    </Row>
  );
}

function useCheckInAnimation(guest: Guest) {
  const scale = useSharedValue(1);
  const previousGuestRef = useRef(guest);

  useEffect(() => {
    const previousGuest = previousGuestRef.current;
    previousGuestRef.current = guest;
    // FlashList recycles a row for other guests, which is not a check-in.
    if (
      previousGuest.id === guest.id &&
      previousGuest.arrived_count < guest.arrived_count
    ) {
      scale.set(
        withSequence(
          withTiming(1.2, {duration: 110}),
          withTiming(1, {duration: 170}),
        ),
      );
    }
  }, [guest, scale]);

  return useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
}
