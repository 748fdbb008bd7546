import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../common';

/** Inserts the slashes of `dd/MM/yyyy`, and pads a pasted "9/3/1942". */
function maskDateText(text: string): string {
  const digits = text.replace(/\b(\d)(?=\D)/g, '0$1').replace(/\D/g, '');
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('/');
}

interface Props extends Pick<TextFieldProps, 'error' | 'onBlur' | 'ref'> {
  /** `yyyy-MM-dd` once the date is complete, and the typed text until then. */
  value: string;
  onChange(value: string): void;
}

/** A typed date: a calendar picker takes too many taps to reach 1942. */
export function BirthDateField({ value, onChange, ...textFieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...textFieldProps}
      label={t('patientForm.birthDate')}
      placeholder={t('patientForm.datePlaceholder')}
      inputMode="numeric"
      value={value.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1')}
      onChangeText={text =>
        onChange(maskDateText(text).replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$2-$1'))
      }
    />
  );
}
