import type {LucideIcon} from 'lucide-react-native';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {TONES} from '../constants/colors';
import {RADII, SIZES} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {DISABLED_STYLE, Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'text', background: 'surfaceVariant'},
  tonal: TONES.primary,
  danger: {foreground: 'onStatus', background: 'error'},
  dangerTonal: TONES.error,
  text: {foreground: 'primaryText', background: 'transparent'},
} as const;

const LABEL_VARIANTS = {
  regular: 'bodyBold',
  compact: 'smallBold',
  stacked: 'captionBold',
} as const;

/** True where `regular` buttons omit their icons, so that labels stay on one line. */
export const OmitButtonIconsContext = createContext(false);

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'disabled'
> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** `stacked` puts the icon above a small label. */
  layout?: keyof typeof LABEL_VARIANTS;
  /** The share of a row's free space. */
  flex?: number;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. See `useIsTapGuardActive`. */
  isLocked?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  layout = 'regular',
  flex,
  isBusy = false,
  isDisabled = false,
  isLocked = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const {colors} = useAppTheme();
  const isIconOmitted =
    useContext(OmitButtonIconsContext) && layout === 'regular';
  // The label of a disabled main action can give the reason, so it keeps its contrast.
  const isNeutral = isDisabled && variant === 'primary';
  const {foreground, background} = isNeutral
    ? TONES.neutral
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled || isLocked}
      {...touchableProps}
      style={[
        styles.button,
        styles[layout],
        {backgroundColor: colors[background], flexGrow: flex, flexShrink: flex},
        isDisabled && !isNeutral && DISABLED_STYLE,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator size={SIZES.icon} color={colors[foreground]} />
      ) : (
        icon &&
        !isIconOmitted && (
          <Icon
            icon={icon}
            color={foreground}
            size={layout === 'compact' ? 16 : SIZES.icon}
          />
        )
      )}
      <AppText
        variant={LABEL_VARIANTS[layout]}
        color={foreground}
        isCentered
        numberOfLines={2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingVertical: 4,
  },
  regular: {flexDirection: 'row', gap: 8, paddingHorizontal: 14},
  compact: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 14,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.control,
  },
  stacked: {gap: 2, paddingHorizontal: 8},
});
