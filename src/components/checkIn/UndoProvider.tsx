import {useCallback, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {createRequiredContext} from '../../context/createRequiredContext';
import {useServices} from '../../context/services';
import type {CheckInReference} from '../../sync/types';
import {SheetHost} from '../sheets/SheetHost';
import {UndoBar} from './UndoBar';
import type {UndoEntry} from './UndoBar';

const UNDO_TIMEOUT_MS = 10_000;

const [Provider, usePushEntry] =
  createRequiredContext<(entry: UndoEntry) => void>('Undo');

/** Returns a function that confirms a check-in with a vibration and the undo bar. */
export function useAnnounceCheckIn() {
  const pushEntry = usePushEntry();
  const {haptics} = useServices();
  return useCallback(
    (reference: CheckInReference) => {
      haptics.playFeedback('impact');
      pushEntry({reference, expiresAt: Date.now() + UNDO_TIMEOUT_MS});
    },
    [haptics, pushEntry],
  );
}

/**
 * Shows the undo bar over every screen. Entries form a stack, so undoing the
 * latest check-in reveals the previous one until that expires too.
 */
export function UndoProvider({children}: PropsWithChildren) {
  const [entries, setEntries] = useState<UndoEntry[]>([]);
  const pushEntry = useCallback(
    (entry: UndoEntry) =>
      setEntries(previous => [...previous.filter(isUnexpired), entry]),
    [],
  );
  const removeEntry = useCallback(
    (entry: UndoEntry) =>
      setEntries(previous =>
        previous.filter(other => other !== entry && isUnexpired(other)),
      ),
    [],
  );
  const latestEntry = entries.at(-1);

  // Sheets render into this host, below the bar. Dialogs use an outer host.
  return (
    <Provider value={pushEntry}>
      <SheetHost>{children}</SheetHost>
      {latestEntry && (
        <UndoBar
          key={latestEntry.reference.checkInId}
          entry={latestEntry}
          onDismiss={removeEntry}
        />
      )}
    </Provider>
  );
}

function isUnexpired(entry: UndoEntry) {
  return entry.expiresAt > Date.now();
}
