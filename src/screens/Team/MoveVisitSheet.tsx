import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ChoiceChips, DateField, FormSheet } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import { OverlapWarning } from '../../components/visits/OverlapWarning';
import { canReceiveVisits, isSameCell } from '../../domain/teamSchedule';
import type { Schedule, ScheduleVisit } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { useMoveToCell } from './useMoveToCell';
import { useRowNames } from './useRowNames';

interface Props {
  visit: ScheduleVisit;
  schedule: Schedule;
  onClose(): void;
}

/** The alternative to a drag, which also reaches the days of other weeks. */
export function MoveVisitSheet({ visit, schedule, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const getRowName = useRowNames(schedule);
  const moveToCell = useMoveToCell();
  const { id: visitId, time, durationMin } = visit;
  const [cell, setCell] = useState({
    practitionerId: visit.practitionerId,
    date: visit.date < today ? today : visit.date,
  });
  const candidates = schedule.rows.filter(row => canReceiveVisits(row.practitioner, cell.date));
  const isPast = cell.date < today;
  const isValid = !isPast && candidates.some(row => row.id === cell.practitionerId);

  return (
    <FormSheet
      title={t('team.move.title')}
      submitLabel={t('team.move.title')}
      isSubmitDisabled={!isValid || isSameCell(cell, visit)}
      onSubmit={() => moveToCell(visit, cell).then(onClose)}
      onClose={onClose}
    >
      <AppText variant="bodyStrong">{`${time} · ${formatPatientName(visit.patient)}`}</AppText>
      <ChoiceChips
        label={t('team.move.practitioner')}
        options={candidates.map(row => ({ value: row.id, label: getRowName(row.practitioner) }))}
        value={cell.practitionerId}
        onChange={practitionerId => setCell({ ...cell, practitionerId })}
      />
      <DateField
        label={t('visit.schedule.date')}
        value={cell.date}
        error={isPast ? t('team.move.pastDate') : undefined}
        onChange={date => setCell({ ...cell, date })}
      />
      <OverlapWarning slot={{ ...cell, visitId, time, durationMin }} />
    </FormSheet>
  );
}
