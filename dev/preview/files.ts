import type {FilePicker, PickedFile, Sharing} from '../../src/services/files';
import {previewDevice} from './device';

export const previewFilePicker: FilePicker = {
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
  pickPhoto: () => pickFile('image/jpeg,image/png'),
};

export const previewSharing: Sharing = {
  async openShareSheet(content) {
    previewDevice.setState(state => ({shares: [...state.shares, content]}));
    return 'shared';
  },
};

function pickFile(accept: string) {
  return new Promise<PickedFile | null>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {name: file.name, byteCount: file.size, formDataValue: file}
          : null,
      );
    };
    input.click();
  });
}
