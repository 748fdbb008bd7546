import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A civil value: `yyyy-MM-dd` in date mode, `HH:mm` in time mode. */
  value: string;
  accessibilityLabel: string;
  languageTag: string;
  onChange(value: string): void;
  /** Called when a dialog picker closes without a value. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * `dialog` (Android): mounting `Picker` opens a system dialog, which reports one value.
   * `inline` (iOS): `Picker` is a view for the app's own sheet, and reports every adjustment.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
