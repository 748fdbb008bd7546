import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

import type { Display } from '../display';

export const display: Display = {
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
};
