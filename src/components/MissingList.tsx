import {useNavigation} from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Replaces a screen whose list was deleted, or unassigned from the promoter. */
export function MissingList({title}: {title: string}) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={ListX}
        title="This list is no longer here"
        message="It was deleted, or it’s no longer one of yours.">
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
