import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import {IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useSyncState} from '../../sync/hooks';
import type {EventListState} from '../../sync/types';
import {summarizeNames} from '../../utils/formatText';

export function DeletionEffects() {
  const eventList = useSyncState(state => state.eventList);
  return (
    <RowGroup>
      <ListRow
        title="Your account is erased"
        detail="You’re signed out on every phone. This can’t be undone."
        leading={<IconAvatar icon={UserX} tone="error" />}
      />
      <ListRow
        title="Events you own are deleted"
        detail={describeOwnedEvents(eventList)}
        leading={<IconAvatar icon={CalendarX} tone="error" />}
      />
      <ListRow
        title="You leave every other team"
        detail="The guests you added and checked in there stay."
        leading={<IconAvatar icon={Users} />}
      />
    </RowGroup>
  );
}

function describeOwnedEvents(eventList: EventListState) {
  const eventNames =
    eventList.status === 'ready'
      ? summarizeNames(
          eventList.summaries
            .filter(summary => summary.role === 'owner')
            .map(summary => summary.event.name),
        )
      : 'them';
  return eventNames
    ? `Your whole team loses ${eventNames}, with every guest and check-in.`
    : 'You don’t own any right now.';
}
