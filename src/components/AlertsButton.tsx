import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from './IconButton';
import type {IconButtonProps} from './IconButton';

export function AlertsButton({variant}: Pick<IconButtonProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label="Alerts"
      variant={variant}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
