import * as v from 'valibot';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmailField} from '../../components/forms/EmailField';
import {InlineError} from '../../components/forms/Field';
import {emailSchema} from '../../domain/fieldSchemas';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useRequestPasswordReset} from '../../queries/account';
import {AuthLayout} from './AuthLayout';

const forgotPasswordSchema = v.object({email: emailSchema});

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    schema: forgotPasswordSchema,
    initialValues: {email: route.params.email},
    async onSubmit({email}) {
      await requestReset.mutateAsync(email);
      navigation.navigate('ResetPassword', {email});
    },
  });

  function skipRequest() {
    const result = v.safeParse(forgotPasswordSchema, form.values);
    if (result.success) {
      navigation.navigate('ResetPassword', result.output);
    } else {
      // Submitting an invalid form only shows its errors.
      form.submitForm();
    }
  }

  return (
    <AuthLayout
      title="Forgot your password?"
      hasBackButton
      prompt={{
        question: 'Already have a code?',
        label: 'Enter it',
        onPress: skipRequest,
      }}>
      <AppText color="textSecondary">
        We’ll email you a code, so you can choose a new one.
      </AppText>
      <EmailField {...form.getTextFieldProps('email')} />
      <InlineError message={form.submitError} />
      <Button
        label="Email me a code"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
