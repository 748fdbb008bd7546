import { Platform } from 'react-native';
import type { NativeConfig } from 'react-native-config';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the API's base address, without a trailing slash, from the variables in `.env`. */
export function getApiUrl(config: NativeConfig, isDebugBuild: boolean): string {
  const apiUrl = (config.API_URL ?? '').replace(/\/+$/, '');
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got "${apiUrl}".`);
  }
  // 10.0.2.2 is the Android emulator's alias for the host's loopback interface.
  const loopbackHost = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';
  return apiUrl || `http://${config.API_HOST || loopbackHost}:${DEVELOPMENT_API_PORT}`;
}
