import {View} from 'react-native';
import {TIER_ICONS} from '../constants/tierStyle';
import type {Tier} from '../types/entities';
import {Dot} from './Dot';

/** A tier's icon in its colour, or a dot for a tier without an icon. */
export function TierMark({
  tier,
  size = 13,
}: {
  tier: Pick<Tier, 'color' | 'icon'>;
  size?: number;
}) {
  const Glyph = TIER_ICONS[tier.icon];
  return (
    <View aria-hidden>
      {Glyph ? (
        <Glyph color={tier.color} size={size} strokeWidth={2.5} />
      ) : (
        <Dot color={tier.color} />
      )}
    </View>
  );
}
