import {Button} from '../Button';
import {Column} from '../Flex';
import {InlineError} from './Field';

interface SaveFooterProps {
  label: string;
  form: {submitError?: string; isSubmitting: boolean; submitForm(): void};
}

/** A form's submit button, with the cause of a failed save above it. */
export function SaveFooter({label, form}: SaveFooterProps) {
  return (
    <Column flex={1}>
      <InlineError message={form.submitError} />
      <Button
        label={label}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Column>
  );
}
