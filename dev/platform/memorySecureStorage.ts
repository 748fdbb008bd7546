import type { SecureStorage } from '../../src/services/platform/secureStorage';

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
