import type {AxiosInstance} from 'axios';
import type {PickedFile} from '../services/files';
import type {Schemas} from '../types/entities';
import {buildUploadRequest, TRANSFER_TIMEOUT_MS} from './upload';

/** Hermes provides it, but React Native's types omit it. */
declare function btoa(binaryText: string): string;

/** A batch is one transaction, and check-ins wait for it. */
export const IMPORT_BATCH_SIZE = 500;

/** Well below the number of arguments that a function call can take. */
const DECODE_CHUNK_BYTES = 8192;

export async function parseSpreadsheet(
  api: AxiosInstance,
  eventId: string,
  {file, sheetName}: {file: PickedFile; sheetName?: string},
) {
  const {data} = await api.request<Schemas['SpreadsheetRows']>({
    ...buildUploadRequest(file),
    method: 'post',
    url: `/events/${eventId}/spreadsheets/parse`,
    params: {sheet: sheetName},
  });
  return data;
}

export async function importGuests(
  api: AxiosInstance,
  eventId: string,
  guests: Schemas['GuestCreateRow'][],
) {
  await api.post(`/events/${eventId}/guest-imports`, {guests});
}

export async function exportGuests(
  api: AxiosInstance,
  eventId: string,
  format: Schemas['ExportFormat'],
) {
  const {data, headers} = await api.get<ArrayBuffer>(
    `/events/${eventId}/export`,
    {
      params: {format},
      timeout: TRANSFER_TIMEOUT_MS,
      responseType: 'arraybuffer',
      // An error reply arrives as bytes too, and the client needs its code.
      transformResponse: (body: ArrayBuffer, responseHeaders) =>
        String(responseHeaders['content-type']).includes('json')
          ? JSON.parse(decodeLatin1(body))
          : body,
    },
  );
  return {
    mimeType: String(headers['content-type']),
    base64: btoa(decodeLatin1(data)),
  };
}

/** One character for each byte, as `btoa` expects. Hermes has no `TextDecoder`. */
function decodeLatin1(buffer: ArrayBuffer) {
  const bytes = new Uint8Array(buffer);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_BYTES);
    // Spread syntax would iterate over every byte, which is many times slower.
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return chunks.join('');
}
