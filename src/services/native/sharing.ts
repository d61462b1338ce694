import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {ShareOptions} from 'react-native-share';
import type {ShareContent, Sharing} from '../files';

/** At 4 bytes a code point, this stays below the 255 bytes of a file name. */
const MAX_BASE_NAME_LENGTH = 60;

/** The library uses the name as a path, so "AC/DC.csv" would not be written. */
function sanitizeFileName(name: string) {
  const extensionIndex = name.lastIndexOf('.');
  const baseName = name.slice(0, extensionIndex).replace(/[/\\:*?"<>|]/g, '-');
  return {
    baseName: [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join(''),
    extension: name.slice(extensionIndex),
  };
}

function getFileOptions({file, message}: ShareContent): ShareOptions {
  if (!file) {
    return {};
  }
  // The Android module cannot parse a parameter such as "; charset=utf-8".
  const [type] = file.mimeType.split(';');
  const url = `data:${type};base64,${file.base64}`;
  const {baseName, extension} = sanitizeFileName(file.name);
  // On Android, `urls` sends ACTION_SEND_MULTIPLE, whose receivers may drop the
  // message. `url` sends ACTION_SEND, and appends the extension of `type`.
  if (Platform.OS === 'android' && message) {
    return {type, url, filename: baseName};
  }
  return {type, urls: [url], filenames: [baseName + extension]};
}

export const sharing: Sharing = {
  async openShareSheet(content) {
    const {success} = await Share.open({
      ...getFileOptions(content),
      title: content.title,
      subject: content.title,
      message: content.message,
      failOnCancel: false,
      // The library's Android FileProvider does not cover the external cache.
      useInternalStorage: true,
    });
    return success ? 'shared' : 'cancelled';
  },
};
