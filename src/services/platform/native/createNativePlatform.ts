import Config from 'react-native-config';

import type { Platform } from '../platform';
import { getApiUrl } from './apiUrl';
import { appLock } from './appLock';
import { backgroundTasks } from './backgroundTasks';
import { camera } from './camera';
import { cameraPermission } from './cameraPermission';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { getDeviceInfo } from './deviceInfo';
import { display } from './display';
import { documentScanner } from './documentScanner';
import { openEventStream } from './eventStream';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { gallery } from './gallery';
import { geolocation } from './geolocation';
import { imageProcessor } from './imageProcessor';
import { createMaps } from './maps';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { sqlite } from './sqlite';

export function createNativePlatform(): Platform {
  return {
    apiUrl: getApiUrl(Config, __DEV__),
    appLock,
    backgroundTasks,
    camera,
    cameraPermission,
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    deviceInfo: getDeviceInfo(),
    display,
    documentScanner,
    filePicker,
    fileSystem,
    gallery,
    geolocation,
    imageProcessor,
    maps: createMaps(Config.GOOGLE_MAPS_API_KEY),
    openEventStream,
    secureStorage,
    sharing,
    sqlite,
  };
}
