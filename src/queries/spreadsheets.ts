import {useMutation} from '@tanstack/react-query';
import {exportGuests, parseSpreadsheet} from '../api/spreadsheets';
import {useServices} from '../context/services';
import {useApi} from '../context/session';
import type {Event, Schemas} from '../types/entities';
import {useEventMutation} from './useEventMutation';

/** It also pulls the event, so that duplicates are found among the current guests. */
export function useParseSpreadsheet(eventId: string) {
  return useEventMutation(eventId, parseSpreadsheet);
}

/** Downloads the export and opens the share sheet with it. */
export function useShareExport(event: Event) {
  const api = useApi();
  const {sharing} = useServices();
  return useMutation({
    async mutationFn(format: Schemas['ExportFormat']) {
      const file = await exportGuests(api, event.id, format);
      const title = `${event.name} guests`;
      return sharing.openShareSheet({
        title,
        file: {...file, name: `${title}.${format}`},
      });
    },
  });
}
