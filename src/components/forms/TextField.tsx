import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useAppTheme} from '../../constants/theme';
import {FONTS, MAX_FONT_SCALE} from '../../constants/typography';
import {Icon} from '../Icon';
import {SheetTextInput} from '../sheets/SheetTextInput';
import type {InputProps} from '../sheets/SheetTextInput';
import {Field, useFieldBoxStyle} from './Field';
import type {FieldProps} from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Makes the enclosing `Sheet` rise above the keyboard. */
  isInSheet?: boolean;
  /** A `multiline` field with a height scrolls instead of growing. */
  height?: number;
  /** Starts a `multiline` field at the height of one line. */
  isCompact?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon,
  trailing,
  isInSheet,
  height,
  isCompact,
  ...inputProps
}: TextFieldProps) {
  const {colors, dark} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({hasError: Boolean(error), isFocused});
  const Input = isInSheet ? SheetTextInput : TextInput;
  return (
    <Field {...{label, isLabelHidden, isOptional, hint, error}}>
      <View style={boxStyle}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          accessibilityLabel={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isCompact && styles.compact,
            {color: colors.text, height},
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height would push the text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  multiline: {minHeight: 84, paddingVertical: 14, textAlignVertical: 'top'},
  compact: {minHeight: 48, maxHeight: 120, paddingVertical: 13},
});
