import Smartphone from 'lucide-react-native/icons/smartphone';
import * as v from 'valibot';
import {PasswordField} from '../../components/forms/PasswordField';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {newPasswordSchema, passwordSchema} from '../../domain/fieldSchemas';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useChangePassword} from '../../queries/account';

const changePasswordSchema = v.pipe(
  v.object({
    current_password: passwordSchema,
    new_password: newPasswordSchema,
    repeated_password: v.string(),
  }),
  v.forward(
    v.partialCheck(
      [['new_password'], ['repeated_password']],
      values => values.repeated_password === values.new_password,
      'The two passwords don’t match',
    ),
    ['repeated_password'],
  ),
);

export function ChangePasswordScreen() {
  const closeScreen = useCloseScreen();
  const changePassword = useChangePassword();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: {
      current_password: '',
      new_password: '',
      repeated_password: '',
    },
    fieldsByFailure: {wrong_password: 'current_password'},
    async onSubmit({current_password, new_password}) {
      await changePassword.mutateAsync({current_password, new_password});
      allowLeaving();
      closeScreen();
      showToast({tone: 'success', title: 'Password changed'});
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  return (
    <Screen
      title="Change password"
      footer={<SaveFooter label="Save new password" form={form} />}>
      <OfflineNotice action="Changing your password" />
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        {...form.getTextFieldProps('current_password', 'new_password')}
      />
      <PasswordField
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        {...form.getTextFieldProps('new_password', 'repeated_password')}
      />
      <PasswordField
        label="Repeat new password"
        autoComplete="new-password"
        {...form.getTextFieldProps('repeated_password')}
      />
      <Notice
        tone="neutral"
        icon={Smartphone}
        message="You stay signed in on this phone"
        detail="Your other phones will need the new password."
      />
    </Screen>
  );
}
