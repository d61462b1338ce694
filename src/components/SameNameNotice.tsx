import UserCheck from 'lucide-react-native/icons/user-check';
import {useDeferredValue, useMemo} from 'react';
import {findList} from '../domain/eventDetails';
import type {EventView} from '../types/eventView';
import {Notice} from './Notice';

/** Repeating a longer name would push the field off a small screen. */
const MAX_REPEATED_NAME_LENGTH = 32;

/** Appears when a listed guest has the name that is being typed. */
export function SameNameNotice({
  view: {guests, details},
  name,
}: {
  view: EventView;
  name: string;
}) {
  // The search scans every name, so it must not delay a keystroke.
  const deferredName = useDeferredValue(name);
  const guest = useMemo(
    () => guests.findSameName(deferredName).at(0),
    [guests, deferredName],
  );
  // Right after an add, the deferred name matches the guest who was just added.
  if (!guest || deferredName !== name) {
    return null;
  }
  const subject =
    guest.name.length > MAX_REPEATED_NAME_LENGTH ? 'This name' : guest.name;
  const listName = findList(details, guest.list_id)?.name ?? 'a list';
  const arrivalSuffix = guest.arrived_count > 0 ? ', and checked in' : '';
  return (
    <Notice
      tone="warning"
      icon={UserCheck}
      message={`${subject} is already on ${listName}${arrivalSuffix}`}
    />
  );
}
