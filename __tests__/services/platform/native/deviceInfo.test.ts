import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';

import { getDeviceInfo } from '../../../../src/services/platform/native/deviceInfo';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'br', countryCode: 'FR', languageTag: 'br-FR', isRTL: false },
    { languageCode: 'fr', countryCode: 'FR', languageTag: 'fr-FR', isRTL: false },
  ]);
});

test('lists the languages in order of preference', () => {
  expect(getDeviceInfo().languageTags).toEqual(['br-FR', 'fr-FR']);
});

test('follows a change of language', () => {
  const deviceInfo = getDeviceInfo();

  jest
    .mocked(getLocales)
    .mockReturnValue([
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false },
    ]);

  expect(deviceInfo.languageTags).toEqual(['en-GB']);
});

test('names an iOS phone "iPhone"', () => {
  expect(getDeviceInfo().name).toBe('iPhone');
});

test('names an Android device after its model', () => {
  jest.replaceProperty(Platform, 'OS', 'android' as 'ios');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Model: 'Pixel 8' } as never);

  expect(getDeviceInfo().name).toBe('Pixel 8');
});
