import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../../../src/services/platform/dateTimePicker';
import { createDateTimePicker } from '../../../../src/services/platform/native/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(os: string, overrides: Partial<DateTimePickerProps> = {}) {
  jest.replaceProperty(Platform, 'OS', os as 'ios');
  const { Picker } = createDateTimePicker();
  const props: DateTimePickerProps = {
    mode: 'time',
    value: '09:20',
    accessibilityLabel: 'Time',
    languageTag: 'en-US',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  return { Picker, props, ...render(<Picker {...props} />) };
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const getPickerProps = () => jest.mocked(SystemPicker).mock.lastCall![0];

  test('shows a civil date as that day in the time zone of the device', () => {
    renderPicker('ios', { mode: 'date', value: '2027-03-28' });

    expect(getPickerProps().value).toEqual(new Date(2027, 2, 28));
  });

  test('reports a civil date', () => {
    const { props } = renderPicker('ios', { mode: 'date', value: '2027-03-28' });

    getPickerProps().onValueChange?.(changeEvent, new Date(2027, 9, 31, 23, 30));

    expect(props.onChange).toHaveBeenCalledWith('2027-10-31');
  });

  test('shows a 24-hour clock to a user of American English', () => {
    renderPicker('ios');

    expect(getPickerProps()).toMatchObject({ locale: 'en-GB' });
  });
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  test('reports a 24-hour time', () => {
    const { props } = renderPicker('android');

    getDialogOptions().onValueChange?.(changeEvent, new Date(2001, 0, 15, 18, 5));

    expect(props.onChange).toHaveBeenCalledWith('18:05');
  });

  test('keeps the dialog as it is on a new render, and calls the newest callback', () => {
    const { Picker, props, rerender } = renderPicker('android');
    const onDismiss = jest.fn();

    rerender(<Picker {...props} onDismiss={onDismiss} />);
    getDialogOptions().onDismiss?.();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker('android').unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
