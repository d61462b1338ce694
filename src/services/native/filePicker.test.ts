import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

describe('pickSpreadsheet', () => {
  test('returns the picked file as a form data value', async () => {
    const file = {uri: 'content://files/1', name: 'vip.csv', type: 'text/csv'};
    pick.mockResolvedValue([{...file, size: 120}]);

    expect(await filePicker.pickSpreadsheet()).toEqual({
      name: 'vip.csv',
      byteCount: 120,
      formDataValue: file,
    });
  });

  test('gives a file without metadata the name and type that an upload needs', async () => {
    pick.mockResolvedValue([
      {uri: 'content://files/1', name: null, type: null, size: null},
    ]);

    expect(await filePicker.pickSpreadsheet()).toMatchObject({
      byteCount: null,
      formDataValue: {name: 'Guest list', type: 'application/octet-stream'},
    });
  });

  test('returns null when the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickSpreadsheet()).toBeNull();
  });

  test('rejects with any other error', async () => {
    const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
    pick.mockRejectedValue(error);

    await expect(filePicker.pickSpreadsheet()).rejects.toBe(error);
  });
});

describe('pickPhoto', () => {
  function setPickedType(type) {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///cache/1', fileSize: 900, type}],
    });
  }

  test('limits both sides to maxDimension', async () => {
    setPickedType('image/jpeg');

    await filePicker.pickPhoto(1600);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({maxWidth: 1600, maxHeight: 1600}),
    );
  });

  test.each([
    ['image/png', 'image/png', 'photo.png'],
    ['image/jpg', 'image/jpeg', 'photo.jpeg'],
    ['image/heic', 'image/jpeg', 'photo.jpeg'],
  ])('returns %s as %s', async (pickedType, type, name) => {
    setPickedType(pickedType);

    expect(await filePicker.pickPhoto(1600)).toEqual({
      name,
      byteCount: 900,
      formDataValue: {uri: 'file:///cache/1', name, type},
    });
  });

  test('rejects a GIF, which iOS neither converts nor resizes', async () => {
    setPickedType('image/gif');

    await expect(filePicker.pickPhoto(1600)).rejects.toThrow('image/gif');
  });

  test('returns null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await filePicker.pickPhoto(1600)).toBeNull();
  });

  test.each(['permission', 'others'])(
    'rejects with the error code %s',
    async errorCode => {
      launchImageLibrary.mockResolvedValue({errorCode});

      await expect(filePicker.pickPhoto(1600)).rejects.toThrow(errorCode);
    },
  );
});
