import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ChoiceChips, FormSheet, TextField, useToast } from '../../components/common';
import { cancelVisit } from '../../services/actions/visitStatusActions';
import { useRunAction } from '../../store/hooks';
import type { SheetProps } from './sectionProps';

const REASONS = ['absent', 'refused', 'inHospital', 'other'] as const;

export function CancelVisitSheet({ detail, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const [reason, setReason] = useState<(typeof REASONS)[number] | null>(null);
  const [otherText, setOtherText] = useState('');
  const options = REASONS.map(value => ({
    value,
    label: t(`visit.cancellation.reasons.${value}`),
  }));
  const reasonText =
    reason === 'other' ? otherText.trim() : options.find(option => option.value === reason)?.label;

  async function confirmCancellation(): Promise<void> {
    await runAction(cancelVisit, {
      visitId: detail.id,
      reason: t('visit.cancellation.note', { reason: reasonText }),
    });
    onClose();
    showToast({ message: t('visit.toasts.cancelled') });
  }

  return (
    <FormSheet
      title={t('visit.actions.cancel')}
      submitLabel={t('visit.actions.cancel')}
      isDestructive
      isSubmitDisabled={!reasonText}
      hasUnsavedInput={otherText.trim() !== ''}
      onSubmit={confirmCancellation}
      onClose={onClose}
    >
      <AppText color="textMuted">{t('visit.cancellation.message')}</AppText>
      <ChoiceChips
        label={t('visit.cancellation.reason')}
        options={options}
        value={reason}
        onChange={value => setReason(value)}
      />
      {reason === 'other' && (
        <TextField
          label={t('visit.cancellation.otherReason')}
          value={otherText}
          onChangeText={setOtherText}
          autoFocus
        />
      )}
    </FormSheet>
  );
}
