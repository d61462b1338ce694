import type {AxiosRequestConfig} from 'axios';
import type {PickedFile} from '../services/files';
import {ApiError} from './apiError';

export const TRANSFER_TIMEOUT_MS = 120_000;
const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

/** The options of a request that sends `file` as the multipart part "file". */
export function buildUploadRequest(file: PickedFile): AxiosRequestConfig {
  // The server closes the connection on a larger body, which would look like an outage.
  if (file.byteCount !== null && file.byteCount > MAX_UPLOAD_BYTES) {
    throw new ApiError(
      'file_too_large',
      `byteCount ${file.byteCount} exceeds ${MAX_UPLOAD_BYTES}`,
    );
  }
  const data = new FormData();
  data.append('file', file.formDataValue as Blob);
  return {
    data,
    // In React Native, axios would otherwise label the body as URL-encoded.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: TRANSFER_TIMEOUT_MS,
  };
}
