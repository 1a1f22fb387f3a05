import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../ports/TokenStorage';

const SERVICE_NAME = 'kz.nesibe.app.session';
/** iOS keeps keychain items after an uninstall. It deletes this flag, so a reinstall is signed out. */
const TOKEN_FLAG_KEY = 'hasSessionToken';

export const keychainTokenStorage: TokenStorage = {
  async readToken() {
    if ((await AsyncStorage.getItem(TOKEN_FLAG_KEY)) === null) {
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE_NAME });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword('session', token, {
      service: SERVICE_NAME,
      // Readable when iOS prewarms the app on a locked phone, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${SERVICE_NAME}`);
    }
    await AsyncStorage.setItem(TOKEN_FLAG_KEY, 'true');
  },

  async deleteToken() {
    await AsyncStorage.removeItem(TOKEN_FLAG_KEY);
    await resetGenericPassword({ service: SERVICE_NAME });
  },
};
