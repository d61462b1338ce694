import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../constants/colors';
import {RADII} from '../constants/layout';
import {useAppTheme, useToneColors} from '../constants/theme';
import type {ColorPair} from '../constants/theme';
import {getTierColors, TIER_ICONS} from '../constants/tierStyle';
import {ROLE_LABELS} from '../constants/labels';
import type {Role, Tier} from '../types/entities';
import {AppText} from './AppText';
import {Dot} from './Dot';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Overrides `tone`. */
  colors?: ColorPair;
  icon?: LucideIcon;
  dotColor?: string;
  isLarge?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  colors,
  icon: Glyph,
  dotColor,
  isLarge,
}: BadgeProps) {
  const toneColors = useToneColors(tone);
  const {foreground, background} = colors ?? toneColors;
  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        {backgroundColor: background},
      ]}>
      {dotColor && <Dot color={dotColor} />}
      {Glyph && (
        <View aria-hidden>
          <Glyph color={foreground} size={isLarge ? 18 : 13} />
        </View>
      )}
      <AppText
        variant={isLarge ? 'bodyBold' : 'captionBold'}
        numberOfLines={1}
        style={{color: foreground}}>
        {label}
      </AppText>
    </View>
  );
}

export function TierBadge({
  tier,
  isLarge,
}: {
  tier: Pick<Tier, 'name' | 'color' | 'icon'>;
  isLarge?: boolean;
}) {
  const colors = getTierColors(tier.color, useAppTheme());
  return (
    <Badge
      label={tier.name}
      colors={colors}
      icon={TIER_ICONS[tier.icon]}
      isLarge={isLarge}
    />
  );
}

export function RoleBadge({memberRole}: {memberRole: Role}) {
  return (
    <Badge
      label={ROLE_LABELS[memberRole]}
      tone={memberRole === 'owner' ? 'primary' : 'neutral'}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  large: {gap: 6, paddingHorizontal: 12, paddingVertical: 6, borderRadius: 12},
});
