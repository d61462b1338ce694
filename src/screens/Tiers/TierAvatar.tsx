import UserRound from 'lucide-react-native/icons/user-round';
import {IconAvatar} from '../../components/Avatar';
import {useAppTheme} from '../../constants/theme';
import {getTierColors, TIER_ICONS} from '../../constants/tierStyle';
import type {Tier} from '../../types/entities';

export function TierAvatar({tier}: {tier: Tier}) {
  return (
    <IconAvatar
      icon={TIER_ICONS[tier.icon] ?? UserRound}
      colors={getTierColors(tier.color, useAppTheme())}
    />
  );
}
