import type {AxiosInstance} from 'axios';
import type {PickedFile} from '../services/files';
import {buildUploadRequest} from './upload';

export async function uploadCover(
  api: AxiosInstance,
  eventId: string,
  photo: PickedFile,
) {
  await api.request({
    method: 'PUT',
    url: `/events/${eventId}/cover`,
    ...buildUploadRequest(photo),
  });
}

export async function deleteCover(api: AxiosInstance, eventId: string) {
  await api.delete(`/events/${eventId}/cover`);
}
