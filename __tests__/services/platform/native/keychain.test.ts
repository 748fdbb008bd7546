import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import { appLock } from '../../../../src/services/platform/native/appLock';
import { secureStorage } from '../../../../src/services/platform/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const prompt = { title: 'Unlock', cancelLabel: 'Cancel' };

function setDevice(os: string, version: number) {
  jest.replaceProperty(Platform, 'OS', os as 'ios');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.restoreAllMocks();
  const items = new Map<string | undefined, Keychain.UserCredentials>();
  keychain.setGenericPassword.mockImplementation(async (username, password, options) => {
    const item = {
      username,
      password,
      service: `${options?.service}`,
      storage: 'keychain' as const,
    };
    items.set(options?.service, item);
    return item;
  });
  keychain.getGenericPassword.mockImplementation(
    async options => items.get(options?.service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(async options => items.delete(options?.service));
});

describe('secureStorage', () => {
  test('keeps one value for each key', async () => {
    await secureStorage.setItem('first', 'a');
    await secureStorage.setItem('second', 'b');

    expect(await secureStorage.getItem('first')).toBe('a');
  });

  test('returns null for a removed key', async () => {
    await secureStorage.setItem('tokens', 'a');
    await secureStorage.removeItem('tokens');

    expect(await secureStorage.getItem('tokens')).toBeNull();
  });

  test('stores items that background sync can read and that no backup holds', async () => {
    await secureStorage.setItem('tokens', 'a');

    expect(keychain.setGenericPassword.mock.lastCall?.[2]?.accessible).toBe(
      Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    );
  });

  test('rejects when a read fails, instead of reporting a missing item', async () => {
    keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

    await expect(secureStorage.getItem('tokens')).rejects.toThrow('locked');
  });

  test('rejects when the keychain declines a write', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.setItem('tokens', 'a')).rejects.toThrow('did not store');
  });
});

describe('appLock', () => {
  test.each([
    ['ios', 18, Keychain.ACCESS_CONTROL.USER_PRESENCE],
    ['android', 30, Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE],
    ['android', 29, Keychain.ACCESS_CONTROL.BIOMETRY_ANY],
  ])('on %s %d, reads an item protected by %s', async (os, version, accessControl) => {
    setDevice(os, version);

    expect(await appLock.authenticate(prompt)).toBe(true);
    expect(keychain.setGenericPassword.mock.lastCall?.[2]).toMatchObject({ accessControl });
  });

  test('fails when the user cancels the prompt', async () => {
    keychain.getGenericPassword.mockRejectedValue({ code: Keychain.ERROR_CODE.AUTH_CANCELED });

    expect(await appLock.authenticate(prompt)).toBe(false);
  });

  test.each([
    [30, true],
    [29, false],
  ])(
    'with only a passcode on Android API level %d, isAvailable is %s',
    async (version, expected) => {
      setDevice('android', version);
      keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
      keychain.getSupportedBiometryType.mockResolvedValue(null);

      expect(await appLock.isAvailable()).toBe(expected);
    },
  );
});
