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
export function useQuickAddSelection(
  details: EventDetails,
  initialListId?: string,
) {
  const {storage, crashReporter} = useServices();
  const storageKey = getQuickAddKey(useProfile().id, details.event.id);
  const [stored, setStored] = useState<QuickAddSelection | null>(null);
  const [chosen, setChosen] = useState<Partial<QuickAddSelection>>({
    listId: initialListId,
  });

  useEffect(() => {
    readCachedValue<QuickAddSelection>(storage, storageKey).then(setStored);
  }, [storage, storageKey]);

  function saveSelection(nextSelection: QuickAddSelection) {
    setChosen(nextSelection);
    writeValue(storage, storageKey, nextSelection).catch(error =>
      crashReporter.reportError(error, {source: 'quick_add_selection'}),
    );
  }

  const list =
    findList(details, chosen.listId ?? stored?.listId ?? '') ??
    details.lists.at(0);
  const tier = getTier(details, chosen.tierId ?? stored?.tierId ?? '');
  const selection = list ? {listId: list.id, tierId: tier.id} : null;
  return [selection, saveSelection] as const;
}
