import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, TextField } from '../common';

const PRESET_DURATIONS_MIN = [10, 15, 20, 30];
const OTHER = 'other';

interface Props {
  /** Zero while the text field is empty. */
  value: number;
  error?: string;
  onChange(durationMin: number): void;
  onBlur(): void;
}

export function DurationField({ value, error, onChange, onBlur }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOther, setIsOther] = useState(!PRESET_DURATIONS_MIN.includes(value));
  const presets = PRESET_DURATIONS_MIN.map(minutes => ({
    value: minutes,
    label: String(minutes),
  }));

  function selectChoice(newChoice: number | typeof OTHER): void {
    setIsOther(newChoice === OTHER);
    if (newChoice !== OTHER) {
      onChange(newChoice);
    }
  }

  return (
    <>
      <ChoiceChips<number | typeof OTHER>
        label={t('newAppointment.duration')}
        options={[...presets, { value: OTHER, label: t('common.other') }]}
        value={isOther ? OTHER : value}
        onChange={selectChoice}
      />
      {isOther && (
        <TextField
          label={t('newAppointment.durationInMinutes')}
          error={error}
          inputMode="numeric"
          maxLength={3}
          autoFocus
          selectTextOnFocus
          value={value ? String(value) : ''}
          onChangeText={text => onChange(Number(text.replace(/\D/g, '')))}
          onBlur={onBlur}
        />
      )}
    </>
  );
}
