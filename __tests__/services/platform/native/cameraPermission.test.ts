import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { cameraPermission } from '../../../../src/services/platform/native/cameraPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
] as const)('requests the camera permission of %s', async (os, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(await cameraPermission.request()).toBe(true);
  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

test.each(['denied', 'blocked', 'unavailable'] as const)('%s is not granted', async status => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await cameraPermission.check()).toBe(false);
});
