import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';

import type { DeviceInfo } from '../deviceInfo';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function getDeviceInfo(): DeviceInfo {
  return {
    name: getDeviceName(),
    // After a change of language, Android mounts the app again in the same JavaScript runtime.
    get languageTags() {
      return getLocales().map(locale => locale.languageTag);
    },
  };
}
