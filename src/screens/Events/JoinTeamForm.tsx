import {useNavigation} from '@react-navigation/native';
import * as v from 'valibot';
import {Button} from '../../components/Button';
import {CodeField} from '../../components/forms/CodeField';
import {InlineError} from '../../components/forms/Field';
import {typedCodeSchema} from '../../domain/typedCode';
import {useForm} from '../../hooks/useForm';
import {useAcceptTeamInvitation} from '../../queries/teamInvitations';
import type {TeamInvitation} from '../../types/entities';

const joinSchema = v.object({join_code: typedCodeSchema});

export function JoinTeamForm({invitation}: {invitation: TeamInvitation}) {
  const navigation = useNavigation();
  const acceptInvitation = useAcceptTeamInvitation(invitation.membership_id);
  const form = useForm({
    schema: joinSchema,
    initialValues: {join_code: ''},
    fieldsByFailure: {
      invalid_join_code: 'join_code',
      join_code_expired: 'join_code',
    },
    async onSubmit(request) {
      const membership = await acceptInvitation.mutateAsync(request);
      navigation.navigate('EventHome', {eventId: membership.event_id});
    },
  });

  return (
    <>
      <CodeField
        label="Join code"
        hint={`It’s in the email we sent you. ${invitation.owner_name} has it too.`}
        isInSheet
        autoFocus
        {...form.getTextFieldProps('join_code')}
      />
      <InlineError message={form.submitError} />
      <Button
        label="Join the team"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
