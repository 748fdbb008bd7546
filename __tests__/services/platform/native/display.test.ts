import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

import { display } from '../../../../src/services/platform/native/display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) calls the matching library function', (isEnabled, expectedFunction) => {
  display.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('fades the launch screen out', async () => {
  await display.hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
