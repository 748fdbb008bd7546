import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2001-01-15';
/** iOS has no 24-hour option, and takes the clock format from the locale. */
const TIME_LOCALE = 'en-GB';

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);
}

function reportValue({ mode, onChange }: DateTimePickerProps, date: Date): void {
  onChange(format(date, VALUE_FORMATS[mode]));
}

/** Opens the dialog once. The library's component would reset the selection on every render. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(latestProps.current),
      is24Hour: true,
      onValueChange: (_event, date) => reportValue(latestProps.current, date),
      onDismiss: () => latestProps.current.onDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, accessibilityLabel, languageTag } = props;
  return (
    <SystemPicker
      accessibilityLabel={accessibilityLabel}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={mode === 'date' ? languageTag : TIME_LOCALE}
      mode={mode}
      onValueChange={(_event, date) => reportValue(props, date)}
      style={styles.picker}
      value={parseValue(props)}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
