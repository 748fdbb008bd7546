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
  return { name: getDeviceName(), languageTags: getLocales().map(locale => locale.languageTag) };
}
