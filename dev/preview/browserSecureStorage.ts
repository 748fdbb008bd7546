import type { SecureStorage } from '../../src/services/platform/secureStorage';

export const browserSecureStorage: SecureStorage = {
  async getItem(key) {
    return localStorage.getItem(`keychain:${key}`);
  },
  async setItem(key, value) {
    localStorage.setItem(`keychain:${key}`, value);
  },
  async removeItem(key) {
    localStorage.removeItem(`keychain:${key}`);
  },
};
