import {deleteCover, uploadCover} from '../api/covers';
import {useEventMutation} from './useEventMutation';

export function useUploadCover(eventId: string) {
  return useEventMutation(eventId, uploadCover);
}

export function useDeleteCover(eventId: string) {
  return useEventMutation(eventId, deleteCover);
}
