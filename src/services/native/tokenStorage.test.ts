import * as Keychain from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

const mockKeychainItems = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only'},
  STORAGE_TYPE: {},
  setGenericPassword: jest.fn(async (username, password, options) =>
    mockKeychainItems.set(options.service, {...options, username, password}),
  ),
  getGenericPassword: jest.fn(
    async ({service}) => mockKeychainItems.get(service) ?? false,
  ),
  resetGenericPassword: async ({service}) => mockKeychainItems.delete(service),
}));

beforeEach(async () => {
  mockKeychainItems.clear();
  await tokenStorage.setToken('token-1');
});

test('a saved token is read back', async () => {
  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('the token is stored for this device only', () => {
  expect([...mockKeychainItems.values()]).toMatchObject([
    {accessible: 'this-device-only'},
  ]);
});

test('a removed token reads as null', async () => {
  await tokenStorage.removeToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('a write that the keychain refuses rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('token-2')).rejects.toThrow(
    'setGenericPassword returned false',
  );
});

test('a failed read rejects and keeps the token', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Locked'));

  await expect(tokenStorage.getToken()).rejects.toThrow('Locked');
  expect(await tokenStorage.getToken()).toBe('token-1');
});
