import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addCivilMinutes } from '../../domain/civilDates';
import { type OverlapRequest, useGetOverlapsQuery } from '../../store/queries/visitQueries';
import { Notice } from '../common';
import { formatPatientName } from './names';

/** Warns of the visits that `slot` overlaps. An overlap never blocks a save. */
export function OverlapWarning({ slot }: { slot: OverlapRequest }): ReactNode {
  const { t } = useTranslation();
  const { currentData: overlaps = [] } = useGetOverlapsQuery(slot);
  const lines = overlaps.map(({ visit, patient }) =>
    t('visit.schedule.overlap', {
      name: formatPatientName(patient),
      startTime: visit.time,
      endTime: addCivilMinutes(visit.time, visit.durationMin),
    }),
  );
  return lines.length > 0 && <Notice tone="warning" message={lines.join('\n')} />;
}
