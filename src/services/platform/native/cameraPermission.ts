import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { CameraPermission } from '../cameraPermission';

function getPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

export const cameraPermission: CameraPermission = {
  check: async () => (await check(getPermission())) === RESULTS.GRANTED,
  request: async () => (await request(getPermission())) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
