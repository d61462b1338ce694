import * as v from 'valibot';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {TextField} from '../../components/forms/TextField';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useProfile} from '../../context/session';
import {nameSchema} from '../../domain/fieldSchemas';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useUpdateProfile} from '../../queries/profile';

const displayNameSchema = v.object({display_name: nameSchema});

export function DisplayNameScreen() {
  const closeScreen = useCloseScreen();
  const {display_name} = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    schema: displayNameSchema,
    initialValues: {display_name},
    async onSubmit(update) {
      await updateProfile.mutateAsync(update);
      allowLeaving();
      closeScreen();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  return (
    <Screen title="Your name" footer={<SaveFooter label="Save" form={form} />}>
      <OfflineNotice action="Changing your name" />
      <TextField
        label="Display name"
        hint="Your team sees this name, at every event."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        {...form.getTextFieldProps('display_name')}
      />
    </Screen>
  );
}
