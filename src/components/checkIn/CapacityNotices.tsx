import Users from 'lucide-react-native/icons/users';
import {getCapacityWarnings} from '../../domain/checkIn';
import type {Admission} from '../../domain/checkIn';
import type {EventView} from '../../types/eventView';
import {Notice} from '../Notice';
import {describeCapacityWarning} from './messages';

/** As on Event Home, a full event has the error tone and a full list the warning tone. */
export function CapacityNotices({
  view,
  admission,
}: {
  view: EventView;
  admission: Admission;
}) {
  return getCapacityWarnings(view, admission).map(warning => (
    <Notice
      key={warning}
      tone={warning === 'list_full' ? 'warning' : 'error'}
      icon={Users}
      message={describeCapacityWarning(view, admission, warning)}
    />
  ));
}
