import {EmailField} from '../../components/forms/EmailField';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {createMemberSchema} from '../../domain/team';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useInviteMember} from '../../queries/team';
import type {EventDetails, TeamMember} from '../../types/entities';
import {AssignedListsField, RoleField} from './RoleFields';

interface InviteMemberFormProps {
  details: EventDetails;
  onInvited(member: TeamMember): void;
}

export function InviteMemberForm({details, onInvited}: InviteMemberFormProps) {
  const inviteMember = useInviteMember(details.event.id);
  const form = useForm({
    schema: createMemberSchema(details.lists),
    initialValues: {email: '', role: 'door', list_ids: []},
    onSubmit: async values => onInvited(await inviteMember.mutateAsync(values)),
  });
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      title="Invite to the team"
      footer={<SaveFooter label="Send invitation" form={form} />}>
      <OfflineNotice action="Inviting someone" />
      <EmailField
        hint="They sign in with this address and enter a join code."
        autoComplete="off"
        {...form.getTextFieldProps('email')}
        // The role comes next, so the return key only closes the keyboard.
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
      />
      <RoleField {...form.getFieldProps('role')} />
      {form.values.role === 'promoter' && (
        <AssignedListsField
          details={details}
          {...form.getFieldProps('list_ids')}
        />
      )}
    </Screen>
  );
}
