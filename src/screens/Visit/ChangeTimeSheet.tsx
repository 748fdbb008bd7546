import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow, DateField, FormSheet, TimeField, useToast } from '../../components/common';
import { type SeriesScope, SeriesScopeControl } from '../../components/series/SeriesScopeControl';
import { useSeriesToast } from '../../components/series/useSeriesToast';
import { OverlapWarning } from '../../components/visits/OverlapWarning';
import { visitSlotSchema } from '../../domain/inputSchemas';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { moveFollowingVisits } from '../../services/actions/seriesActions';
import { changeVisitTime, placeVisits } from '../../services/actions/visitScheduleActions';
import { useRunAction } from '../../store/hooks';
import type { SheetProps } from './sectionProps';

export function ChangeTimeSheet({ detail, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const { showToast } = useToast();
  const showSeriesToast = useSeriesToast();
  const runAction = useRunAction();
  const { id: visitId, practitionerId, durationMin } = detail.visit;
  const { formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(visitSlotSchema),
    defaultValues: { date: detail.visit.date, time: detail.visit.time },
  });
  const [scope, setScope] = useState<SeriesScope>('visit');
  const { errors } = formState;
  const { date: chosenDate, time } = watch();
  const date = scope === 'following' ? detail.visit.date : chosenDate;

  const saveSlot = handleSubmit(async slot => {
    if (scope === 'following') {
      const snapshot = await runAction(moveFollowingVisits, { visitId, time: slot.time });
      onClose();
      showSeriesToast(snapshot);
      return;
    }
    const previousPlacements = await runAction(changeVisitTime, { visitId, ...slot });
    onClose();
    if (previousPlacements.length > 0) {
      showToast({
        message: t('visit.toasts.moved', { day: formatDayInSentence(slot.date), time: slot.time }),
        onUndo: () => runAction(placeVisits, previousPlacements),
      });
    }
  });

  return (
    <FormSheet
      title={t('visit.actions.changeTime')}
      submitLabel={t('common.save')}
      onSubmit={saveSlot}
      onClose={onClose}
    >
      <SeriesScopeControl visit={detail.visit} value={scope} onChange={setScope} />
      <ButtonRow>
        <DateField
          label={t('visit.schedule.date')}
          value={date}
          isDisabled={scope === 'following'}
          error={errors.date && getErrorMessage(errors.date.message)}
          onChange={value => setValue('date', value, { shouldValidate: true })}
        />
        <TimeField
          label={t('visit.schedule.time')}
          value={time}
          error={errors.time && getErrorMessage(errors.time.message)}
          onChange={value => setValue('time', value, { shouldValidate: true })}
        />
      </ButtonRow>
      <OverlapWarning slot={{ visitId, practitionerId, date, time, durationMin }} />
    </FormSheet>
  );
}
