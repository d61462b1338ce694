import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import type {ColorName} from '../constants/colors';
import {useAppTheme} from '../constants/theme';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../constants/typography';
import type {TextVariant} from '../constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, so that a live count does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A name in a right-to-left script would otherwise align to the right.
  text: {flexShrink: 1, textAlign: 'left'},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
