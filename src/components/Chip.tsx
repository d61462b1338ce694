import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {RADII, SPACING} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** A small mark before the label, such as a `TierMark`. */
  leading?: ReactNode;
  /** The chip opens a list of options instead of being one. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  leading,
  hasMenu,
}: ChipProps) {
  const {colors} = useAppTheme();
  const foreground = isSelected ? 'background' : 'text';
  const fill = isSelected
    ? {backgroundColor: colors.text, borderColor: colors.text}
    : {backgroundColor: colors.surface, borderColor: colors.outline};
  return (
    <Touchable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, leading ? styles.withLeading : null, fill]}>
        {leading}
        <AppText variant="smallBold" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {hasMenu && <Icon icon={ChevronDown} color={foreground} size={16} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways into the screen's gutters. It works inside a sheet. */
export function ChipRow({
  ref,
  children,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {paddingVertical: 4},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 36,
    maxWidth: 220,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  withLeading: {paddingHorizontal: 9, gap: 4},
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -4,
  },
  rowContent: {gap: 6, paddingHorizontal: SPACING.gutter},
});
