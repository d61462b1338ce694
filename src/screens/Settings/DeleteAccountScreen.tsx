import * as v from 'valibot';
import {useConfirmation} from '../../components/Confirmation';
import {PasswordField} from '../../components/forms/PasswordField';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {passwordSchema} from '../../domain/fieldSchemas';
import {useForm} from '../../hooks/useForm';
import {useDeleteAccount} from '../../queries/account';
import {DeletionEffects} from './DeletionEffects';
import {useUnsentChangesWarning} from './useUnsentChangesWarning';

const deleteAccountSchema = v.object({password: passwordSchema});

export function DeleteAccountScreen() {
  const deleteAccount = useDeleteAccount();
  const requestConfirmation = useConfirmation();
  const unsentChangesWarning = useUnsentChangesWarning();
  const form = useForm({
    schema: deleteAccountSchema,
    initialValues: {password: ''},
    fieldsByFailure: {wrong_password: 'password'},
    async onSubmit(request) {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message:
          'Any events you own are deleted with it, for your whole team. This can’t be undone.',
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteAccount.mutateAsync(request);
        showToast({tone: 'success', title: 'Your account was deleted'});
      }
    },
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <SaveFooter label="Delete my account" variant="danger" form={form} />
      }>
      <OfflineNotice action="Deleting your account" />
      {unsentChangesWarning && (
        <Notice tone="warning" message={unsentChangesWarning} />
      )}
      <DeletionEffects />
      <PasswordField
        label="Password"
        hint="Enter it to confirm that it’s you."
        autoComplete="current-password"
        {...form.getTextFieldProps('password')}
      />
    </Screen>
  );
}
