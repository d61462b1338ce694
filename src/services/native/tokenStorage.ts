import * as Keychain from 'react-native-keychain';
import type {TokenStorage} from '../storage';

const SERVICE = 'app.ropeline.session';

/** iOS keeps the item across a reinstall; `restoreSession` then ignores it. */
export const tokenStorage: TokenStorage = {
  async getToken() {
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
  },
  async removeToken() {
    await Keychain.resetGenericPassword({service: SERVICE});
  },
};
