import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import {MenuButton} from '../../components/sheets/MenuButton';
import type {MenuAction} from '../../components/sheets/MenuButton';
import {hasPermission} from '../../domain/permissions';
import type {EventDetails} from '../../types/entities';
import {useLeaveEventAction} from './useLeaveEventAction';

const DESTINATIONS = [
  {
    label: 'Edit event',
    icon: Pencil,
    route: 'EventForm',
    permission: 'edit_event',
  },
  {label: 'Tiers', icon: Crown, route: 'Tiers', permission: 'edit_event'},
  {
    label: 'Cover photo',
    icon: Image,
    route: 'CoverPhoto',
    permission: 'edit_event',
  },
  {
    label: 'Import guests',
    icon: FileUp,
    route: 'Import',
    permission: 'edit_guests',
  },
  {
    label: 'Export guests',
    icon: Download,
    route: 'Export',
    permission: 'view_reports',
  },
  {label: 'Plan', icon: Ticket, route: 'Plan', permission: 'view_event'},
] as const;

export function EventMenu({details}: {details: EventDetails}) {
  const {event, membership} = details;
  const leaveAction = useLeaveEventAction(details);
  const navigation = useNavigation();
  const actions: MenuAction[] = DESTINATIONS.map(
    ({label, icon, route, permission}) => ({
      label,
      icon,
      isHidden: !hasPermission(membership.role, permission),
      onPress: () => navigation.navigate(route, {eventId: event.id}),
    }),
  );
  return (
    <MenuButton
      title={event.name}
      variant="cover"
      actions={[...actions, leaveAction]}
    />
  );
}
