import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import {Avatar, IconAvatar} from '../../components/Avatar';
import {RoleBadge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {ROLE_LABELS} from '../../constants/labels';
import type {TeamMember} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {describeMailFailure} from './labels';

interface MemberRowProps {
  member: TeamMember;
  detail: string;
  /** Omits the avatar and moves the role to the second line, so that the name fits. */
  isNarrow: boolean;
}

export function MemberRow({member, detail, isNarrow}: MemberRowProps) {
  const navigation = useNavigation();

  function openMember() {
    navigation.navigate('MemberForm', {
      eventId: member.event_id,
      membershipId: member.id,
    });
  }

  return (
    <ListRow
      title={member.display_name ?? member.invited_email}
      detail={joinDetails(isNarrow && ROLE_LABELS[member.role], detail)}
      maxDetailLineCount={2}
      leading={!isNarrow && <MemberAvatar member={member} />}
      trailing={!isNarrow && <RoleBadge memberRole={member.role} />}
      onPress={member.role === 'owner' ? undefined : openMember}
    />
  );
}

export function MemberAvatar({member}: {member: TeamMember}) {
  return member.display_name ? (
    <Avatar name={member.display_name} />
  ) : (
    <IconAvatar
      icon={Mail}
      tone={describeMailFailure(member) ? 'warning' : 'neutral'}
    />
  );
}
