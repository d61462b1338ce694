import ListX from 'lucide-react-native/icons/list-x';
import {UnavailableScreen} from './UnavailableScreen';

/** Replaces a screen whose list was deleted, or unassigned from the promoter. */
export function MissingList({title}: {title: string}) {
  return (
    <UnavailableScreen
      screenTitle={title}
      icon={ListX}
      title="This list is no longer here"
      message="It was deleted, or it’s no longer one of yours."
    />
  );
}
