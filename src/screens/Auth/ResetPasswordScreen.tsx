import * as v from 'valibot';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CodeField} from '../../components/forms/CodeField';
import {InlineError} from '../../components/forms/Field';
import {PasswordField} from '../../components/forms/PasswordField';
import {showFailureToast, showToast} from '../../components/Toast';
import {newPasswordSchema} from '../../domain/fieldSchemas';
import {typedCodeSchema} from '../../domain/typedCode';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useRequestPasswordReset, useResetPassword} from '../../queries/account';
import {AuthLayout} from './AuthLayout';

const resetPasswordSchema = v.object({
  reset_code: typedCodeSchema,
  new_password: newPasswordSchema,
});

export function ResetPasswordScreen({route}: ScreenProps<'ResetPassword'>) {
  const {email} = route.params;
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: {reset_code: '', new_password: ''},
    fieldsByFailure: {invalid_reset_code: 'reset_code'},
    onSubmit: values => resetPassword.mutateAsync({email, ...values}),
  });
  const [resendCode] = useAsyncAction(() =>
    requestReset.mutateAsync(email).then(
      () =>
        showToast({
          tone: 'success',
          title: 'Another code is on its way',
          detail: 'Check your spam folder too.',
        }),
      error => showFailureToast('Couldn’t send another code', error),
    ),
  );

  return (
    <AuthLayout
      title="Check your email"
      hasBackButton
      prompt={{
        question: 'Nothing there?',
        label: 'Send another code',
        onPress: resendCode,
      }}>
      <AppText color="textSecondary">{`If ${email} has an account, we’ve sent it a code that works for 30 minutes.`}</AppText>
      <CodeField
        label="Reset code"
        {...form.getTextFieldProps('reset_code', 'new_password')}
      />
      <PasswordField
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        {...form.getTextFieldProps('new_password')}
      />
      <InlineError message={form.submitError} />
      <Button
        label="Save and sign in"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
