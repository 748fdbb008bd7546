import { fireEvent, render, screen } from '@testing-library/react-native';
import { PHONE_WIDTH, setWindowWidth } from '../../../dev/testing/windowSize';
import { FloatingButton, ToastProvider, useToast } from '../../../src/components/common';
import '../../../src/i18n/i18n';

const onUndo = jest.fn();

function AddButton() {
  const { showToast } = useToast();
  return <FloatingButton label="Add" onPress={() => showToast({ message: 'Added', onUndo })} />;
}

beforeEach(() => {
  setWindowWidth(PHONE_WIDTH);
  render(<AddButton />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByLabelText('Add'));
});

test('a tap on its message dismisses a toast without undoing', () => {
  fireEvent.press(screen.getByText('Added'));

  expect(screen.queryByText('Added')).toBeNull();
  expect(onUndo).not.toHaveBeenCalled();
});

test('the floating button moves above a toast', () => {
  fireEvent(screen.getByTestId('toast'), 'layout', { nativeEvent: { layout: { height: 48 } } });

  expect(screen.getByLabelText('Add')).toHaveStyle({ marginBottom: 64 });
});
