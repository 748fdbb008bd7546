import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../secureStorage';

function getService(key: string): string {
  return `app.tournelle.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: getService(key),
      // Background sync reads the tokens while the screen is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item with key "${key}".`);
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getService(key) });
  },
};
