import {useEffect, useRef, useState} from 'react';
import {IMPORT_BATCH_SIZE, importGuests} from '../api/spreadsheets';
import type {ReviewedRow} from '../domain/import/review';
import {buildNewGuest} from '../domain/import/selection';
import type {ImportChoices} from '../domain/import/selection';
import {generateId} from '../utils/generateId';
import {useEventMutation} from './useEventMutation';

interface UploadRequest {
  rows: readonly ReviewedRow[];
  choices: ImportChoices;
  /** The number of rows that an interrupted upload has already sent. */
  startIndex: number;
}

/** Uploads rows in batches until they are all sent, one fails or the caller unmounts. */
export function useGuestUpload(eventId: string) {
  const [sentCount, setSentCount] = useState(0);
  // A row keeps its id, so the server skips a batch whose reply was lost.
  const idsByRowNumber = useRef<string[]>([]).current;
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const mutation = useEventMutation(
    eventId,
    async (api, _eventId, {rows, choices, startIndex}: UploadRequest) => {
      let index = startIndex;
      setSentCount(index);
      while (index < rows.length && isMounted.current) {
        const guests = rows
          .slice(index, index + IMPORT_BATCH_SIZE)
          .map(row => ({
            ...buildNewGuest(row, choices),
            id: (idsByRowNumber[row.rowNumber] ??= generateId()),
          }));
        await importGuests(api, eventId, guests);
        index += guests.length;
        setSentCount(index);
      }
    },
  );
  return {...mutation, sentCount};
}
