import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ActionSheet, ToastProvider } from '../../../src/components/common';
import '../../../src/i18n/i18n';

// The preset's mock leaves `onDismiss` to the test.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('@react-native/jest-preset/jest/mocks/Modal'),
);

afterEach(() => {
  jest.restoreAllMocks();
});

function chooseAction() {
  const action = { label: 'Change time', icon: faClock, onPress: jest.fn() };
  render(<ActionSheet title="Odette Marchand" actions={[action]} onClose={jest.fn()} />, {
    wrapper: ToastProvider,
  });
  fireEvent.press(screen.getByRole('button', { name: action.label }));
  return action.onPress;
}

test('on iOS, the action runs once the sheet has been dismissed', () => {
  const onPress = chooseAction();
  expect(screen.queryByText('Change time')).not.toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('on Android, which reports no dismissal, the action runs at once', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(chooseAction()).toHaveBeenCalledTimes(1);
});
