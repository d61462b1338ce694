import {Button} from '../Button';
import type {ButtonProps} from '../Button';
import {Column} from '../Flex';
import {InlineError} from './Field';

interface SaveFooterProps {
  label: string;
  variant?: ButtonProps['variant'];
  form: {submitError?: string; isSubmitting: boolean; submitForm(): void};
}

/** A form's submit button, with the cause of a failed save above it. */
export function SaveFooter({label, variant, form}: SaveFooterProps) {
  return (
    <Column flex={1}>
      <InlineError message={form.submitError} />
      <Button
        label={label}
        variant={variant}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Column>
  );
}
