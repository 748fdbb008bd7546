import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/platform/dateTimePicker';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };

/** Stands in for the system picker, which also reports complete values only. */
export function TextDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);

  function handleChangeText(newText: string): void {
    setText(newText);
    if (VALUE_PATTERNS[mode].test(newText)) {
      onChange(newText);
    }
  }

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      onChangeText={handleChangeText}
      style={styles.input}
      testID="date-time-picker"
      value={text}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    backgroundColor: '#E4F1EF',
    borderRadius: 12,
    color: '#191919',
    fontFamily: 'Cairo-SemiBold',
    fontSize: 28,
    paddingVertical: 16,
    textAlign: 'center',
  },
});
