import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';

/** The first actions on an event that has no guests. */
export function SetupSection({eventId}: {eventId: string}) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title="Add your first guest"
        detail="Each one gets their own QR code"
        leading={<IconAvatar icon={UserPlus} tone="primary" />}
        onPress={() => navigation.navigate('GuestForm', {eventId})}
      />
      <ListRow
        title="Already have a list?"
        detail="Import a file, or paste names"
        leading={<IconAvatar icon={FileUp} tone="primary" />}
        onPress={() => navigation.navigate('Import', {eventId})}
      />
    </RowGroup>
  );
}
