import { openEventStream } from '../../src/services/platform/native/eventStream';
import type { Platform } from '../../src/services/platform/platform';
import { createMemoryPlatform } from '../platform/createMemoryPlatform';
import { DrawnMapView } from '../platform/DrawnMapView';
import { createMemoryAppLock } from '../platform/memoryAppLock';
import { createMemoryGeolocation } from '../platform/memoryGeolocation';
import { browserCapture } from './browserCapture';
import { browserFilePicker, browserSharing } from './browserFiles';
import { browserSecureStorage } from './browserSecureStorage';
import { browserSqlite } from './browserSqlite';
import { isSimulating, subscribeToSimulation } from './simulations';

/** The stand-ins of the browser preview. Their data survives a reload. */
export function createPreviewPlatform(): Platform {
  return createMemoryPlatform({
    ...browserCapture,
    apiUrl: `${location.origin}/api`,
    appLock: createMemoryAppLock({
      hasScreenLock: () => isSimulating('screenLock'),
      // eslint-disable-next-line no-alert -- the browser's dialog stands in for the system prompt
      isOwnerRecognised: ({ title }) => confirm(title),
    }),
    connectivity: { subscribe: listener => subscribeToSimulation('airplaneMode', listener) },
    deviceInfo: { name: 'Browser preview', languageTags: navigator.languages },
    geolocation: createMemoryGeolocation({ isGranted: () => !isSimulating('locationDenied') }),
    maps: {
      get View() {
        return isSimulating('noMap') ? null : DrawnMapView;
      },
    },
    filePicker: browserFilePicker,
    openEventStream,
    secureStorage: browserSecureStorage,
    sharing: browserSharing,
    sqlite: browserSqlite,
  });
}
