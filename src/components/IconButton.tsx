import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {RADII, SIZES} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {Icon} from './Icon';
import {DISABLED_STYLE, Touchable} from './Touchable';

const VARIANTS = {
  surface: {foreground: 'text', background: 'surface', border: 'outline'},
  band: {foreground: 'text', background: 'bandControl', border: 'transparent'},
  cover: {
    foreground: 'onCover',
    background: 'coverControl',
    border: 'coverControlOutline',
  },
} as const;

export interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** What the button is drawn on. */
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps) {
  const {colors} = useAppTheme();
  const {foreground, background, border} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        {backgroundColor: colors[background], borderColor: colors[border]},
        isDisabled && DISABLED_STYLE,
      ]}>
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
