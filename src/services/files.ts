export interface PickedFile {
  name: string;
  /** `null` when the file's provider does not report a size. */
  byteCount: number | null;
  /** The value that `FormData.append` uploads. */
  formDataValue: Blob | {uri: string; name: string; type: string};
}

/** Each method resolves to `null` when the user cancels. */
export interface FilePicker {
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Returns a JPEG or PNG whose longer side is at most `maxDimension` pixels. */
  pickPhoto(maxDimension: number): Promise<PickedFile | null>;
}

export interface ShareContent {
  title: string;
  message?: string;
  /** `name` includes the file extension. */
  file?: {name: string; mimeType: string; base64: string};
}

export interface Sharing {
  openShareSheet(content: ShareContent): Promise<'shared' | 'cancelled'>;
}
