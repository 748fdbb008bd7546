import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

/** react-native-draggable-flatlist causes these warnings at every mount. */
const LIBRARY_WARNING_PATTERN =
  /outdated JSX transform|Dependencies should only be used on the web|InteractionManager has been deprecated/;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./modalMock'));

// The first render of a test file also compiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup first yields to the event loop, where a list's timer would run outside act().
afterEach(cleanupAsync);

const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(message))) {
    warn(message, ...details);
  }
};
