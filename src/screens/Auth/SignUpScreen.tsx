import * as v from 'valibot';
import {Button} from '../../components/Button';
import {EmailField} from '../../components/forms/EmailField';
import {InlineError} from '../../components/forms/Field';
import {PasswordField} from '../../components/forms/PasswordField';
import {TextField} from '../../components/forms/TextField';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
} from '../../domain/fieldSchemas';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useSignUp} from '../../queries/account';
import {AuthLayout} from './AuthLayout';

const signUpSchema = v.object({
  display_name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({navigation}: ScreenProps<'SignUp'>) {
  const signUp = useSignUp();
  const form = useForm({
    schema: signUpSchema,
    initialValues: {display_name: '', email: '', password: ''},
    onSubmit: signUp.mutateAsync,
  });

  return (
    <AuthLayout
      title="Create an account"
      hasBackButton
      prompt={{
        question: 'Already have an account?',
        label: 'Sign in',
        onPress: navigation.goBack,
      }}>
      <TextField
        label="Display name"
        hint="Your team sees this name."
        autoComplete="name"
        autoCapitalize="words"
        {...form.getTextFieldProps('display_name', 'email')}
      />
      <EmailField {...form.getTextFieldProps('email', 'password')} />
      <PasswordField
        label="Password"
        hint="At least 8 characters."
        autoComplete="new-password"
        {...form.getTextFieldProps('password')}
      />
      <InlineError message={form.submitError} />
      <Button
        label="Sign up"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
