// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { registerHeadlessTask } from './src/services/platform/native/backgroundTasks';
import { createNativePlatform } from './src/services/platform/native/createNativePlatform';
import { syncInBackground } from './src/services/services';

const platform = createNativePlatform();

function NativeApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
registerHeadlessTask(() => syncInBackground(platform));
