import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import {Avatar, IconAvatar} from '../../components/Avatar';
import {RoleBadge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import type {TeamMember} from '../../types/entities';
import {getMemberName} from './labels';

interface MemberRowProps {
  member: TeamMember;
  detail: string;
}

export function MemberRow({member, detail}: MemberRowProps) {
  const navigation = useNavigation();

  function openMember() {
    navigation.navigate('MemberForm', {
      eventId: member.event_id,
      membershipId: member.id,
    });
  }

  return (
    <ListRow
      title={getMemberName(member)}
      detail={detail}
      leading={<MemberAvatar member={member} />}
      trailing={<RoleBadge memberRole={member.role} />}
      onPress={member.role === 'owner' ? undefined : openMember}
    />
  );
}

export function MemberAvatar({member}: {member: TeamMember}) {
  return member.display_name ? (
    <Avatar name={member.display_name} />
  ) : (
    <IconAvatar icon={Mail} />
  );
}
