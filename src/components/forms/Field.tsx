import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren} from 'react';
import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {RADII, SIZES} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {AppText} from '../AppText';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';

export interface FieldProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <AppText variant="smallBold">
          {label}
          {isOptional && (
            <AppText variant="small" color="textSecondary">
              {' optional'}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      <InlineError message={error} />
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function InlineError({message}: {message: string | undefined}) {
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);

  return message ? (
    <Row gap={6} role="alert" aria-live="polite">
      <Icon icon={CircleAlert} color="error" size={16} />
      <AppText variant="smallBold" color="error">
        {message}
      </AppText>
    </Row>
  ) : null;
}

/** The outlined box of a text or picker field. */
export function useFieldBoxStyle({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}) {
  const {colors} = useAppTheme();
  return [
    styles.box,
    {backgroundColor: colors.surface, borderColor: colors.outline},
    isFocused && [styles.focused, {borderColor: colors.primary}],
    hasError && {borderColor: colors.error},
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.field,
    paddingHorizontal: 16,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  // The padding gives way to the wider border, so the text does not move.
  focused: {borderWidth: 2, paddingHorizontal: 15, paddingVertical: 0},
});
