import {deleteList, saveList} from '../api/lists';
import {useEventMutation} from './useEventMutation';

export function useSaveList(eventId: string) {
  return useEventMutation(eventId, saveList);
}

export function useDeleteList(eventId: string) {
  return useEventMutation(eventId, deleteList);
}
