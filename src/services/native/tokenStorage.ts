import * as Keychain from 'react-native-keychain';
import type {KeyValueStorage, TokenStorage} from '../storage';
import {createInstallationFlag} from './installationFlag';

const SERVICE = 'app.ropeline.session';

export function createTokenStorage(flagStorage: KeyValueStorage): TokenStorage {
  // The iOS keychain outlives an uninstall and this flag does not, so a token
  // without the flag belongs to a previous installation.
  const tokenSavedFlag = createInstallationFlag(flagStorage, 'token_saved');

  async function removeToken() {
    await Keychain.resetGenericPassword({service: SERVICE});
  }

  return {
    async getToken() {
      if (!(await tokenSavedFlag.isSet())) {
        await removeToken();
        return null;
      }
      const credentials = await Keychain.getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await Keychain.setGenericPassword('session', token, {
        service: SERVICE,
        // Available while the screen is locked; never restored to another phone.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for ${SERVICE}`);
      }
      await tokenSavedFlag.setFlag();
    },
    removeToken,
  };
}
