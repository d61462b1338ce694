import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

function createEntries(keyCount) {
  return Object.fromEntries(
    Array.from({length: keyCount}, (_, index) => [`key-${index}`, `${index}`]),
  );
}

function getKeyCounts(spy) {
  return spy.mock.calls.map(([keys]) => keys.length);
}

let database;
let storage;

beforeEach(() => {
  clearAllMockStorages();
  database = createAsyncStorage('test');
  storage = createStorage('test');
});

test('getMany reads any number of keys, at most 999 a call', async () => {
  const entries = createEntries(2000);
  await database.setMany(entries);
  const getMany = jest.spyOn(database, 'getMany');

  expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
  expect(getKeyCounts(getMany)).toEqual([999, 999, 2]);
});

test('removeMany removes any number of keys, at most 999 a call', async () => {
  const entries = createEntries(1000);
  await database.setMany({...entries, other: 'value'});
  const removeMany = jest.spyOn(database, 'removeMany');

  await storage.removeMany(Object.keys(entries));

  expect(await storage.getAllKeys()).toEqual(['other']);
  expect(getKeyCounts(removeMany)).toEqual([999, 1]);
});

test('setMany writes 999 keys in one transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany(createEntries(999));

  expect(setMany.mock.calls).toEqual([[createEntries(999)]]);
});

test('setMany refuses 1000 keys and writes none', async () => {
  await expect(storage.setMany(createEntries(1000))).rejects.toThrow(
    'entries has 1000 keys',
  );
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a slow write does not overwrite a later one', async () => {
  const {setMany} = database;
  jest.spyOn(database, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => setImmediate(resolve));
    await setMany(entries);
  });

  await Promise.all([
    storage.setMany({key: 'first'}),
    storage.setMany({key: 'second'}),
  ]);

  expect(await storage.getMany(['key'])).toEqual({key: 'second'});
});

test('a failed write rejects and does not block the next one', async () => {
  jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(storage.setMany({key: 'first'})).rejects.toThrow('Disk full');
  await storage.setMany({key: 'second'});

  expect(await storage.getMany(['key'])).toEqual({key: 'second'});
});
