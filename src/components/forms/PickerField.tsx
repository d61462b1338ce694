import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {OptionSheet} from '../sheets/OptionSheet';
import type {Option} from '../sheets/OptionSheet';
import {DISABLED_STYLE, Touchable} from '../Touchable';
import {Field, useFieldBoxStyle} from './Field';
import type {FieldProps} from './Field';

interface PickerFieldProps extends FieldProps {
  valueLabel: string;
  detail?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  valueLabel,
  detail,
  icon = ChevronDown,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const boxStyle = useFieldBoxStyle({hasError: Boolean(fieldProps.error)});
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[boxStyle, isDisabled && DISABLED_STYLE]}>
        <AppText numberOfLines={1} style={styles.value}>
          {valueLabel}
        </AppText>
        {detail ? (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
        <Icon icon={icon} />
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

/** A `PickerField` that opens a sheet of options. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selected?.label ?? 'Choose'}
        detail={selected?.detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1},
});
