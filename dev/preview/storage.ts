import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage, TokenStorage} from '../../src/services/storage';
import {previewDevice} from './device';

const TOKEN_KEY = 'ropeline-token';
const indexedStorage = createAsyncStorage('ropeline');

export const previewStorage: KeyValueStorage = {
  getMany: keys => indexedStorage.getMany(keys),
  getAllKeys: () => indexedStorage.getAllKeys(),
  removeMany: keys => indexedStorage.removeMany(keys),
  async setMany(entries) {
    if (previewDevice.getState().isStorageFull) {
      throw new Error('Simulated storage failure: disk is full');
    }
    await indexedStorage.setMany(entries);
  },
};

export const previewTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};
