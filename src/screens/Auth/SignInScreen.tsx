import * as v from 'valibot';
import {Button} from '../../components/Button';
import {EmailField} from '../../components/forms/EmailField';
import {InlineError} from '../../components/forms/Field';
import {PasswordField} from '../../components/forms/PasswordField';
import {Notice} from '../../components/Notice';
import {useSessionState} from '../../context/session';
import {emailSchema, passwordSchema} from '../../domain/fieldSchemas';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useSignIn} from '../../queries/account';
import {AuthLayout} from './AuthLayout';

const signInSchema = v.object({email: emailSchema, password: passwordSchema});

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const expiredProfile = useSessionState(state => state.expiredProfile);
  const signIn = useSignIn();
  const form = useForm({
    schema: signInSchema,
    initialValues: {email: expiredProfile?.email ?? '', password: ''},
    onSubmit: signIn.mutateAsync,
  });

  return (
    <AuthLayout
      title="Sign in"
      prompt={{
        question: 'New here?',
        label: 'Create an account',
        onPress: () => navigation.navigate('SignUp'),
      }}>
      {expiredProfile && (
        <Notice
          tone="warning"
          message="You were signed out. Sign in again, and any changes waiting on this phone will be sent."
        />
      )}
      <EmailField {...form.getTextFieldProps('email', 'password')} />
      <PasswordField
        label="Password"
        autoComplete="current-password"
        {...form.getTextFieldProps('password')}
      />
      <InlineError message={form.submitError} />
      <Button
        label="Sign in"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        label="Forgot password?"
        variant="text"
        layout="compact"
        onPress={() =>
          navigation.navigate('ForgotPassword', {email: form.values.email})
        }
      />
    </AuthLayout>
  );
}
