import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import {StyleSheet} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {QuickAddButton} from '../../components/quickAdd/QuickAddButton';
import {hasPermission} from '../../domain/permissions';
import type {EventView} from '../../types/eventView';

export function DoorActions({view}: {view: EventView}) {
  const navigation = useNavigation();
  const {event, membership} = view.details;
  const canScan = hasPermission(membership.role, 'check_in');
  const sideButtonProps = {
    layout: canScan ? 'stacked' : 'regular',
    flex: 1,
    style: canScan && styles.sideButton,
  } as const;
  return (
    <BottomBar>
      <Button
        {...sideButtonProps}
        label="Search guests"
        icon={Search}
        variant="secondary"
        onPress={() => navigation.navigate('Search', {eventId: event.id})}
      />
      {canScan && (
        <Button
          label="Scan"
          icon={ScanLine}
          flex={0.36}
          onPress={() => navigation.navigate('Scanner', {eventId: event.id})}
        />
      )}
      <QuickAddButton
        {...sideButtonProps}
        view={view}
        variant={canScan ? 'secondary' : 'primary'}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Equal widths keep Scan in the centre.
  sideButton: {flexBasis: 0, paddingHorizontal: 4},
});
