import type { Platform } from '../../src/services/platform/platform';
import { createMemoryCapture } from './memoryCapture';
import { createMemoryAppLock } from './memoryAppLock';
import { createMemoryGeolocation } from './memoryGeolocation';
import { createMemorySecureStorage } from './memorySecureStorage';
import { createMemorySqlite } from './memorySqlite';

/**
 * A device whose storage lives as long as the returned object, and which emits no events.
 * It draws nothing, so it also runs in plain Node.
 */
export function createHeadlessPlatform(overrides: Partial<Platform> = {}): Platform {
  return {
    apiUrl: 'https://api.tournelle.test',
    appLock: createMemoryAppLock(),
    backgroundTasks: { schedule: async () => {} },
    connectivity: { subscribe: () => () => {} },
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    deviceInfo: { name: 'Test phone', languageTags: ['en-GB'] },
    display: { setKeepAwake: () => {}, hideLaunchScreen: async () => {} },
    geolocation: createMemoryGeolocation(),
    maps: { View: null },
    filePicker: { pickFile: async () => null },
    openEventStream: () => () => {},
    secureStorage: createMemorySecureStorage(),
    sharing: {
      shareText: async () => {},
      shareFile: async () => {},
      deleteSharedFiles: async () => {},
    },
    sqlite: createMemorySqlite(),
    ...createMemoryCapture(),
    ...overrides,
  };
}
