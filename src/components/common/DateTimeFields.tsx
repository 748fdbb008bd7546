import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import { DateTimePrompt } from './DateTimePrompt';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '08:00';

interface Props extends FieldProps {
  /** A civil value: `yyyy-MM-dd` for a date, `HH:mm` for a time. */
  value: string | null | undefined;
  onChange(value: string): void;
  /** Where the picker opens while `value` is empty. */
  initialValue?: string;
  placeholder?: string;
  isDisabled?: boolean;
}

function DateTimeField({
  mode,
  value,
  onChange,
  initialValue,
  ...fieldProps
}: Props & { mode: 'date' | 'time' }): ReactNode {
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const text = value && isDate ? formatRelativeDate(value) : value;
  return (
    <>
      <PickerField
        {...fieldProps}
        text={text || undefined}
        leading={<Icon icon={isDate ? faCalendarDay : faClock} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          mode={mode}
          title={fieldProps.label}
          initialValue={value || initialValue || (isDate ? today : DEFAULT_TIME)}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField(props: Props): ReactNode {
  return <DateTimeField mode="date" {...props} />;
}

export function TimeField(props: Props): ReactNode {
  return <DateTimeField mode="time" {...props} />;
}
