import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../constants/colors';
import {RADII, SIZES} from '../constants/layout';
import {useToneColors} from '../constants/theme';
import type {ColorPair} from '../constants/theme';
import {getInitials} from '../utils/formatText';
import {AppText} from './AppText';

/** A person's initials. Pass `getTierColors` as `colors` for a guest. */
export function Avatar({name, colors}: {name: string; colors?: ColorPair}) {
  const neutralColors = useToneColors('neutral');
  const {foreground, background} = colors ?? neutralColors;
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles.round, {backgroundColor: background}]}>
      <AppText
        variant="smallBold"
        allowFontScaling={false}
        style={{color: foreground}}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

/** An icon on a tinted square, for the start of a row. `colors` overrides `tone`. */
export function IconAvatar({
  icon: Glyph,
  tone = 'neutral',
  colors,
}: {
  icon: LucideIcon;
  tone?: Tone;
  colors?: ColorPair;
}) {
  const toneColors = useToneColors(tone);
  const {foreground, background} = colors ?? toneColors;
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: background}]}>
      <Glyph color={foreground} size={SIZES.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 42,
    height: 42,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {borderRadius: RADII.round},
});
