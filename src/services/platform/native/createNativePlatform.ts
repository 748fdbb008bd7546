import Config from 'react-native-config';

import type { Platform } from '../platform';
import { getApiUrl } from './apiUrl';
import { appLock } from './appLock';
import { backgroundTasks } from './backgroundTasks';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { getDeviceInfo } from './deviceInfo';
import { display } from './display';
import { openEventStream } from './eventStream';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';

export function createNativePlatform(): Platform {
  return {
    apiUrl: getApiUrl(Config, __DEV__),
    appLock,
    backgroundTasks,
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    deviceInfo: getDeviceInfo(),
    display,
    openEventStream,
    secureStorage,
    sqlite,
  };
}
