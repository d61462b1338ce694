import {useEffect, useState} from 'react';
import {useServices} from '../../context/services';
import {useProfile} from '../../context/session';
import {getQuickAddKey} from '../../db/keys';
import {readCachedValue, writeValue} from '../../db/values';
import {findList, getTier} from '../../domain/eventDetails';
import type {EventDetails} from '../../types/entities';

export interface QuickAddSelection {
  listId: string;
  tierId: string;
}

/**
 * The list and the tier that this user last chose in this event. A deleted one
 * falls back to the first. The selection is `null` for a member without a list.
 */
export function useQuickAddSelection(details: EventDetails) {
  const {storage, crashReporter} = useServices();
  const storageKey = getQuickAddKey(useProfile().id, details.event.id);
  const [stored, setStored] = useState<QuickAddSelection | null>(null);

  useEffect(() => {
    // A choice made during the read is newer than the stored one.
    readCachedValue<QuickAddSelection>(storage, storageKey).then(value =>
      setStored(current => current ?? value),
    );
  }, [storage, storageKey]);

  function saveSelection(nextSelection: QuickAddSelection) {
    setStored(nextSelection);
    writeValue(storage, storageKey, nextSelection).catch(error =>
      crashReporter.reportError(error, {source: 'quick_add_selection'}),
    );
  }

  const list = findList(details, stored?.listId ?? '') ?? details.lists.at(0);
  const selection = list
    ? {listId: list.id, tierId: getTier(details, stored?.tierId ?? '').id}
    : null;
  return [selection, saveSelection] as const;
}
