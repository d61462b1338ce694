import {Platform} from 'react-native';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const IMAGE = {name: 'Invitation.png', mimeType: 'image/png', base64: 'AAAA'};
const INVITATION = {title: 'Invitation', message: 'Your code', file: IMAGE};

async function captureShareOptions(content) {
  await sharing.openShareSheet(content);
  return Share.open.mock.lastCall[0];
}

function createExport(fileFields) {
  return {
    title: 'Guests',
    file: {
      name: 'Guests.csv',
      mimeType: 'text/csv',
      base64: 'AAAA',
      ...fileFields,
    },
  };
}

beforeEach(() => {
  Platform.OS = 'ios';
  Share.open.mockResolvedValue({success: true});
});

test('a completed share is reported as shared', async () => {
  expect(await sharing.openShareSheet(INVITATION)).toBe('shared');
});

test('a dismissed sheet is reported as cancelled', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) =>
    failOnCancel ? Promise.reject(new Error('Cancelled')) : {success: false},
  );

  expect(await sharing.openShareSheet(INVITATION)).toBe('cancelled');
});

test('a native failure rejects', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(sharing.openShareSheet(INVITATION)).rejects.toThrow(
    'activityError',
  );
});

test('a message is shared without a file', async () => {
  const options = await captureShareOptions({title: 'Code', message: 'K7QD'});

  expect(options.message).toBe('K7QD');
  expect(options.url ?? options.urls).toBeUndefined();
});

test.each(['android', 'ios'])('a file keeps its name on %s', async platform => {
  Platform.OS = platform;

  expect(await captureShareOptions(createExport())).toMatchObject({
    urls: ['data:text/csv;base64,AAAA'],
    filenames: ['Guests.csv'],
    useInternalStorage: true,
  });
});

test('Android shares a file with a message as a single item', async () => {
  Platform.OS = 'android';

  expect(await captureShareOptions(INVITATION)).toMatchObject({
    message: 'Your code',
    url: 'data:image/png;base64,AAAA',
    filename: 'Invitation',
  });
});

test('a path separator in a file name is replaced', async () => {
  const options = await captureShareOptions(createExport({name: 'AC/DC.csv'}));

  expect(options.filenames).toEqual(['AC-DC.csv']);
});

test('a long file name is shortened to fit 255 bytes', async () => {
  const name = `${'🎉'.repeat(80)}.csv`;

  const options = await captureShareOptions(createExport({name}));

  expect(options.filenames).toEqual([`${'🎉'.repeat(60)}.csv`]);
});

test('a MIME type parameter stays out of the data URL', async () => {
  const mimeType = 'text/csv; charset=utf-8';

  const options = await captureShareOptions(createExport({mimeType}));

  expect(options.urls).toEqual(['data:text/csv;base64,AAAA']);
});
