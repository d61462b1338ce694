import Users from 'lucide-react-native/icons/users';
import {getRemainingListCapacity} from '../../domain/capacity';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {Notice} from '../Notice';

/** Appears while the list is at or over its capacity. */
export function ListFullNotice({
  view,
  listId,
}: {
  view: EventView;
  listId: string;
}) {
  const remainingCount = getRemainingListCapacity(view, listId);
  return remainingCount > 0 ? null : (
    <Notice
      tone="warning"
      icon={Users}
      message={joinDetails(
        'This list is full',
        remainingCount < 0 && `${formatCount(-remainingCount)} over capacity`,
      )}
    />
  );
}
