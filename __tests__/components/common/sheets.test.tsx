import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, ScrollView, TextInput } from 'react-native';
import {
  BottomSheet,
  Button,
  TextField,
  ToastProvider,
  useToast,
} from '../../../src/components/common';
import '../../../src/i18n/i18n';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

function NoteSheet({ error }: { error?: string }) {
  const { showToast } = useToast();
  return (
    <BottomSheet title="Odette Marchand" onClose={jest.fn()}>
      <TextField label="Note" error={error} autoFocus />
      <Button label="Notify" onPress={() => showToast({ message: 'Change refused' })} />
    </BottomSheet>
  );
}

function renderSheet(error?: string) {
  render(<NoteSheet error={error} />, { wrapper: ToastProvider });
}

/** Focuses the 100 pt input, `top` points down the content, and shrinks the sheet to 200 pt. */
function openKeyboard(top: number) {
  const input = screen.UNSAFE_getByType(TextInput).instance;
  input.isFocused = () => true;
  input.measureLayout = (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, top, 300, 100);
  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });
}

test('a toast raised under a sheet is shown once the sheet closes', () => {
  renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Notify' }));
  act(() => jest.advanceTimersByTime(60_000));

  screen.rerender(<></>);

  expect(screen.getByText('Change refused')).toBeOnTheScreen();
});

test('an input takes the focus only once its sheet is presented', () => {
  renderSheet();
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', false);
  expect(focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');

  expect(focus).toHaveBeenCalledTimes(1);
});

test('an input that the keyboard hides is scrolled into view', () => {
  renderSheet();

  openKeyboard(400);

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test('an input that stays visible above the keyboard is not scrolled', () => {
  renderSheet();

  openKeyboard(20);

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).not.toHaveBeenCalled();
});

test('VoiceOver announces a field’s error', () => {
  renderSheet('This text is too long.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Note, This text is too long.',
    { queue: true },
  );
});
