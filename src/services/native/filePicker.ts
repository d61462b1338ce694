import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import type {FilePicker, PickedFile} from '../files';

async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({
      // A CSV file that was mailed from Windows often has the type of `xls`.
      type: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
    });
    const name = file.name ?? 'Guest list';
    const type = file.type ?? 'application/octet-stream';
    return {
      name,
      byteCount: file.size,
      formDataValue: {uri: file.uri, name, type},
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function pickPhoto(maxDimension: number): Promise<PickedFile | null> {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    // Below 1, every format except PNG and GIF is encoded again as JPEG,
    // although `type` and `fileName` can still name the original format.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  const photo = assets?.[0];
  if (!photo?.uri) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  if (photo.type === 'image/gif') {
    throw new Error('The picked photo has the unsupported type image/gif');
  }
  const format = photo.type === 'image/png' ? 'png' : 'jpeg';
  const name = `photo.${format}`;
  return {
    name,
    byteCount: photo.fileSize ?? null,
    formDataValue: {uri: photo.uri, name, type: `image/${format}`},
  };
}

export const filePicker: FilePicker = {pickSpreadsheet, pickPhoto};
