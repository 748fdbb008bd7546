import { Platform } from 'react-native';

import { getApiUrl } from '../../../../src/services/platform/native/apiUrl';

afterEach(() => jest.restoreAllMocks());

test('a release build uses API_URL without its trailing slash', () => {
  expect(getApiUrl({ API_URL: 'https://api.example.org/' }, false)).toBe('https://api.example.org');
});

test.each([{ API_URL: 'http://api.example.org' }, { API_HOST: '192.168.1.20' }])(
  'a release build refuses the configuration %j',
  config => {
    expect(() => getApiUrl(config, false)).toThrow('API_URL must start with https://');
  },
);

test('a debug build reaches the development server at API_HOST', () => {
  expect(getApiUrl({ API_HOST: '192.168.1.20', API_URL: '' }, true)).toBe(
    'http://192.168.1.20:8000',
  );
});

test.each([
  ['android', 'http://10.0.2.2:8000'],
  ['ios', 'http://127.0.0.1:8000'],
])('an unconfigured debug build on %s reaches the host computer', (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os as 'ios');

  expect(getApiUrl({}, true)).toBe(expectedUrl);
});
