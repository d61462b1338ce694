import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {ListRow} from '../../components/ListRow';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import type {AssignableRole} from '../../domain/team';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useUpdateMembership} from '../../queries/team';
import type {EventDetails, TeamMember} from '../../types/entities';
import {JoinCodeCard} from './JoinCodeCard';
import {MemberAvatar} from './MemberRow';
import {RemoveMemberButton} from './RemoveMemberButton';
import {RoleFields} from './RoleFields';
import {useMemberForm} from './useMemberForm';

interface EditMemberFormProps {
  details: EventDetails;
  /** Any member but the owner, active or invited. */
  member: TeamMember;
}

export function EditMemberForm({details, member}: EditMemberFormProps) {
  const closeScreen = useCloseScreen();
  const updateMembership = useUpdateMembership(member);
  const form = useMemberForm(
    details.lists,
    {
      email: member.invited_email,
      role: member.role as AssignableRole,
      list_ids: member.list_ids,
    },
    ({role, list_ids}) =>
      updateMembership.mutateAsync({role, list_ids}).then(closeForm),
  );
  const allowLeaving = useDiscardGuard(form.isDirty);

  function closeForm() {
    allowLeaving();
    closeScreen();
  }

  return (
    <Screen
      title="Team member"
      footer={
        form.isDirty ? (
          <SaveFooter label="Save" form={form} />
        ) : (
          <Button label="Done" flex={1} onPress={closeForm} />
        )
      }>
      <OfflineNotice action="Changing the team" />
      <RowGroup>
        <ListRow
          title={member.display_name ?? 'Waiting to join'}
          detail={member.invited_email}
          leading={<MemberAvatar member={member} />}
        />
      </RowGroup>
      {member.join_code && (
        <JoinCodeCard
          member={member}
          joinCode={member.join_code}
          eventName={details.event.name}
        />
      )}
      <RoleFields details={details} form={form} />
      <RemoveMemberButton member={member} onRemoved={closeForm} />
    </Screen>
  );
}
