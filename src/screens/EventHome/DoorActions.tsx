import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {hasPermission} from '../../domain/permissions';
import type {EventView} from '../../types/eventView';

export function DoorActions({view}: {view: EventView}) {
  const navigation = useNavigation();
  const {event, membership} = view.details;
  const canScan = hasPermission(membership.role, 'check_in');
  return (
    <BottomBar>
      <Button
        label="Search guests"
        icon={Search}
        variant="secondary"
        layout={canScan ? 'stacked' : 'regular'}
        flex={1}
        onPress={() => navigation.navigate('Search', {eventId: event.id})}
      />
      {canScan && (
        <Button
          label="Scan"
          icon={ScanLine}
          flex={3}
          onPress={() => navigation.navigate('Scanner', {eventId: event.id})}
        />
      )}
    </BottomBar>
  );
}
