import { configure } from '@testing-library/react-native';

/** react-native-draggable-flatlist causes these warnings at every mount. */
const LIBRARY_WARNING_PATTERN =
  /outdated JSX transform|Dependencies should only be used on the web|InteractionManager has been deprecated/;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also compiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 10_000 });

const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(message))) {
    warn(message, ...details);
  }
};

// A FlatList refreshes its window on a timer of its own, which no test can wrap in act().
const { error } = console;
console.error = (message, ...details) => {
  if (!(String(message).includes('not wrapped in act') && details[0] === 'VirtualizedList')) {
    error(message, ...details);
  }
};
