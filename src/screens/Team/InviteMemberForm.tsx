import {EmailField} from '../../components/forms/EmailField';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useInviteMember} from '../../queries/team';
import type {EventDetails, TeamMember} from '../../types/entities';
import {RoleFields} from './RoleFields';
import {useMemberForm} from './useMemberForm';

interface InviteMemberFormProps {
  details: EventDetails;
  onInvited(member: TeamMember): void;
}

export function InviteMemberForm({details, onInvited}: InviteMemberFormProps) {
  const inviteMember = useInviteMember(details.event.id);
  const form = useMemberForm(
    details.lists,
    {email: '', role: 'door', list_ids: []},
    values => inviteMember.mutateAsync(values).then(onInvited),
  );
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
      <RoleFields details={details} form={form} />
    </Screen>
  );
}
