import type {ColorName} from '../constants/colors';
import type {Guest} from '../types/entities';
import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

interface GuestNameProps extends Pick<
  AppTextProps,
  'variant' | 'numberOfLines'
> {
  guest: Pick<Guest, 'name' | 'plus_ones'>;
  plusOnesColor: ColorName;
}

/** "Amara Okafor +2". */
export function GuestName({
  guest,
  variant,
  numberOfLines,
  plusOnesColor,
}: GuestNameProps) {
  return (
    <AppText variant={variant} numberOfLines={numberOfLines}>
      <AppText variant={variant}>{guest.name}</AppText>
      {guest.plus_ones > 0 && (
        <AppText variant={variant} color={plusOnesColor}>
          {`\u00a0+${guest.plus_ones}`}
        </AppText>
      )}
    </AppText>
  );
}
