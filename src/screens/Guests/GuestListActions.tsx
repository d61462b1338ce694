import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {QuickAddButton} from '../../components/quickAdd/QuickAddButton';
import {MenuButton} from '../../components/sheets/MenuButton';
import {hasPermission} from '../../domain/permissions';
import type {EventDetails, GuestList} from '../../types/entities';
import type {EventView} from '../../types/eventView';

export function GuestListMenu({
  details: {event, membership},
  list,
}: {
  details: EventDetails;
  list: GuestList;
}) {
  const navigation = useNavigation();
  const params = {eventId: event.id, listId: list.id};
  return (
    <MenuButton
      title={list.name}
      actions={[
        {
          label: 'Edit list',
          icon: Pencil,
          isHidden: !hasPermission(membership.role, 'edit_event'),
          onPress: () => navigation.navigate('ListForm', params),
        },
        {
          label: 'Email invitations',
          icon: Mail,
          isHidden: !hasPermission(membership.role, 'edit_guests'),
          onPress: () => navigation.navigate('MailInvitations', params),
        },
      ]}
    />
  );
}

export function GuestListBottomBar({
  view,
  listId,
}: {
  view: EventView;
  listId?: string;
}) {
  const navigation = useNavigation();
  const {event, membership} = view.details;
  const params = {eventId: event.id, listId};
  return (
    <BottomBar>
      {hasPermission(membership.role, 'edit_guests') ? (
        <>
          <Button
            label="Import"
            icon={FileUp}
            variant="secondary"
            onPress={() => navigation.navigate('Import', params)}
          />
          <Button
            label="Add guest"
            icon={Plus}
            flex={1}
            onPress={() => navigation.navigate('GuestForm', params)}
          />
        </>
      ) : (
        <QuickAddButton view={view} initialListId={listId} flex={1} />
      )}
    </BottomBar>
  );
}
