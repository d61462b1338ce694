import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Field} from '../../components/forms/Field';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {RADII, SIZES} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {TIER_PALETTE} from '../../constants/tierPalette';
import {getTierColors, TIER_ICONS} from '../../constants/tierStyle';
import type {Tier} from '../../types/entities';

const ICON_NAMES = Object.keys(TIER_ICONS) as Tier['icon'][];

interface ChoiceProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function TierColorField({value, onChange}: ChoiceProps<string>) {
  return (
    <RadioGrid label="Colour">
      {TIER_PALETTE.map(({name, color}) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}>
          <View style={[styles.tile, styles.swatch, {backgroundColor: color}]}>
            {color === value && <Icon icon={Check} color="onCover" size={22} />}
          </View>
        </Touchable>
      ))}
    </RadioGrid>
  );
}

export function TierIconField({
  value,
  onChange,
  tierColor,
}: ChoiceProps<Tier['icon']> & {tierColor: string}) {
  const theme = useAppTheme();
  const selectedColors = {
    ...getTierColors(tierColor, theme),
    border: tierColor,
  };
  const defaultColors = {
    foreground: theme.colors.textSecondary,
    background: theme.colors.surface,
    border: theme.colors.outline,
  };
  return (
    <RadioGrid label="Icon">
      {ICON_NAMES.map(name => {
        const Glyph = TIER_ICONS[name] ?? Ban;
        const isSelected = name === value;
        const {foreground, background, border} = isSelected
          ? selectedColors
          : defaultColors;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name === 'none' ? 'No icon' : name}
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            style={styles.cell}>
            <View
              style={[
                styles.tile,
                isSelected && styles.selected,
                {backgroundColor: background, borderColor: border},
              ]}>
              <Glyph color={foreground} size={SIZES.icon} />
            </View>
          </Touchable>
        );
      })}
    </RadioGrid>
  );
}

function RadioGrid({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  // Slightly under a sixth, so that rounding never wraps the sixth column.
  cell: {width: '16.66%', padding: 4},
  tile: {
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  swatch: {borderWidth: 0},
  selected: {borderWidth: 2},
});
