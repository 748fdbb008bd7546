import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import type { AppLock } from '../appLock';

const SERVICE = 'app.tournelle.appLock';
const MIN_ANDROID_API_LEVEL_FOR_PASSCODE = 30;

function isBiometryOnly(): boolean {
  return Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL_FOR_PASSCODE;
}

function getAccessControl(): Keychain.ACCESS_CONTROL {
  // The library's Android side ignores USER_PRESENCE, and would show no prompt.
  if (Platform.OS === 'ios') {
    return Keychain.ACCESS_CONTROL.USER_PRESENCE;
  }
  return isBiometryOnly()
    ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY
    : Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
}

/** Authenticates by reading a keychain item that only the device's owner can read. */
export const appLock: AppLock = {
  async isAvailable() {
    return isBiometryOnly()
      ? (await Keychain.getSupportedBiometryType()) !== null
      : Keychain.isPasscodeAuthAvailable();
  },

  async authenticate({ title, cancelLabel }) {
    const options = {
      service: SERVICE,
      accessControl: getAccessControl(),
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      authenticationPrompt: { title, cancel: cancelLabel },
    };
    try {
      // The item is recreated each time, because a change of screen lock invalidates its key.
      await Keychain.resetGenericPassword({ service: SERVICE });
      await Keychain.setGenericPassword(SERVICE, SERVICE, options);
      return (await Keychain.getGenericPassword(options)) !== false;
    } catch {
      return false;
    }
  },
};
