import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../PlatformContext';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface Props {
  mode: 'date' | 'time';
  title: string;
  /** A civil value: `yyyy-MM-dd` in date mode, `HH:mm` in time mode. */
  initialValue: string;
  onConfirm(value: string): void;
  onClose(): void;
}

/** Asks for one value with the platform's picker. Render it only while it is open. */
export function DateTimePrompt({
  mode,
  title,
  initialValue,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { presentation, Picker } = usePlatform().dateTimePicker;
  const [draftValue, setDraftValue] = useState(initialValue);

  function confirmValue(value: string): void {
    onClose();
    onConfirm(value);
  }

  const picker = (
    <Picker
      mode={mode}
      value={draftValue}
      accessibilityLabel={title}
      // Both regions use 24-hour times and start the week on Monday.
      languageTag={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
      onChange={presentation === 'dialog' ? confirmValue : setDraftValue}
      onDismiss={onClose}
    />
  );
  if (presentation === 'dialog') {
    return picker;
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />}
    >
      {picker}
    </BottomSheet>
  );
}
