import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {IconButton} from './IconButton';
import type {IconButtonProps} from './IconButton';

export function BackButton({variant}: Pick<IconButtonProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
