import ListX from 'lucide-react-native/icons/list-x';
import {Notice} from './Notice';

/** For a promoter who has no assigned list. */
export function NoListNotice() {
  return (
    <Notice
      tone="neutral"
      icon={ListX}
      message="You don’t have a list yet"
      detail="Ask the event’s owner to give you one."
    />
  );
}
