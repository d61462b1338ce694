import {StyleSheet, View} from 'react-native';
import {SHADOWS} from '../../constants/colors';
import {RADII, SIZES} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {Field} from './Field';
import type {FieldProps} from './Field';

interface SegmentedControlProps<Value extends string> extends FieldProps {
  /** Maps each value to its label, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>) {
  const {colors} = useAppTheme();
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.card,
  };
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
        {(Object.keys(labels) as Value[]).map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && selectedStyle]}>
            <AppText
              variant="smallBold"
              color={option === value ? 'text' : 'textSecondary'}
              numberOfLines={1}>
              {labels[option]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 3, borderRadius: RADII.field},
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field - 3,
  },
});
