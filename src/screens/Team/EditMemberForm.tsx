import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {SaveFooter} from '../../components/forms/SaveFooter';
import {ListRow} from '../../components/ListRow';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {createMemberSchema} from '../../domain/team';
import type {AssignableRole} from '../../domain/team';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useUpdateMembership} from '../../queries/team';
import type {EventDetails, TeamMember} from '../../types/entities';
import {JoinCodeCard} from './JoinCodeCard';
import {getMemberName} from './labels';
import {MemberAvatar} from './MemberRow';
import {RemoveMemberButton} from './RemoveMemberButton';
import {AssignedListsField, RoleField} from './RoleFields';

interface EditMemberFormProps {
  details: EventDetails;
  /** Any member but the owner, active or invited. */
  member: TeamMember;
}

export function EditMemberForm({details, member}: EditMemberFormProps) {
  const navigation = useNavigation();
  const updateMembership = useUpdateMembership(member);
  const form = useForm({
    schema: createMemberSchema(details.lists),
    initialValues: {
      email: member.invited_email,
      role: member.role as AssignableRole,
      list_ids: member.list_ids,
    },
    async onSubmit({role, list_ids}) {
      await updateMembership.mutateAsync({role, list_ids});
      closeForm();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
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
          title={getMemberName(member)}
          detail={
            member.status === 'active'
              ? member.invited_email
              : 'Hasn’t joined yet'
          }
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
      <RoleField {...form.getFieldProps('role')} />
      {form.values.role === 'promoter' && (
        <AssignedListsField
          details={details}
          {...form.getFieldProps('list_ids')}
        />
      )}
      <RemoveMemberButton member={member} onRemoved={closeForm} />
    </Screen>
  );
}
