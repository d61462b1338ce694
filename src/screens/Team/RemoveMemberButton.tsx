import UserMinus from 'lucide-react-native/icons/user-minus';
import {Button} from '../../components/Button';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useRemoveMember} from '../../queries/team';
import type {TeamMember} from '../../types/entities';

const TEXTS_BY_STATUS = {
  active: {
    label: 'Remove from team',
    title: 'Remove them from the team?',
    message:
      'They lose access at once, and anything their phone hasn’t sent yet won’t arrive. The guests they added and checked in stay.',
    confirmLabel: 'Remove',
    failureTitle: 'Couldn’t remove them',
  },
  invited: {
    label: 'Revoke invitation',
    title: 'Revoke this invitation?',
    message: 'Their join code stops working. You can invite them again later.',
    confirmLabel: 'Revoke',
    failureTitle: 'Couldn’t revoke the invitation',
  },
};

interface RemoveMemberButtonProps {
  member: TeamMember;
  onRemoved(): void;
}

export function RemoveMemberButton({
  member,
  onRemoved,
}: RemoveMemberButtonProps) {
  const {label, ...texts} = TEXTS_BY_STATUS[member.status];
  const removeMember = useRemoveMember(member);
  const [confirmRemoval, isRemoving] = useConfirmedAction({
    ...texts,
    action: () => removeMember.mutateAsync().then(onRemoved),
  });
  return (
    <Button
      label={label}
      icon={UserMinus}
      variant="dangerTonal"
      isBusy={isRemoving}
      onPress={confirmRemoval}
    />
  );
}
