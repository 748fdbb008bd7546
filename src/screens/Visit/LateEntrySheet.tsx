import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FormSheet, TimeField } from '../../components/common';
import { useCareChecklist } from '../../components/visits/useCareChecklist';
import { getCompletionInput } from '../../components/visits/useVisitProgress';
import { addCivilMinutes } from '../../domain/civilDates';
import { useFormatters } from '../../i18n/useFormatters';
import { recordLateEntry } from '../../services/actions/visitStatusActions';
import { useRunAction } from '../../store/hooks';
import type { SheetProps } from './sectionProps';

export function LateEntrySheet({ detail, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const runAction = useRunAction();
  const careItems = useCareChecklist(detail);
  const { date, startedAt, durationMin } = detail.visit;
  const startTime = startedAt ? formatTime(startedAt) : detail.visit.time;
  const endTime = addCivilMinutes(startTime, durationMin);
  // The entry stays on the visit's date, so an end past midnight must not wrap to its morning.
  const [time, setTime] = useState(endTime > startTime ? endTime : '23:59');

  async function saveEntry(): Promise<void> {
    await runAction(recordLateEntry, { ...getCompletionInput(detail, careItems), time });
    onClose();
  }

  return (
    <FormSheet
      title={t('visit.actions.recordLateEntry')}
      submitLabel={t('common.save')}
      onSubmit={saveEntry}
      onClose={onClose}
    >
      <AppText color="textMuted">
        {t('visit.lateEntry.message', { day: formatDate(date, 'long') })}
      </AppText>
      <TimeField label={t('visit.lateEntry.time')} value={time} onChange={setTime} />
    </FormSheet>
  );
}
