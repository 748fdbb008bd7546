import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common';
import { formatColleagueName, formatPatientName } from '../../components/visits/names';
import { addCivilMinutes } from '../../domain/civilDates';
import type { ScheduleCell } from '../../domain/teamSchedule';
import { useFormatters } from '../../i18n/useFormatters';
import type { ActionContext } from '../../services/actions/action';
import {
  type MoveInput,
  moveVisits,
  type Placement,
  placeVisits,
} from '../../services/actions/visitScheduleActions';
import { useRunAction } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import type { ScheduleVisit } from '../../store/queries/teamQueries';
import { type Overlap, type OverlapRequest, readOverlaps } from '../../store/queries/visitQueries';

async function moveAndFindOverlaps(
  context: ActionContext,
  { move, slot }: { move: MoveInput; slot: OverlapRequest },
): Promise<{ previousPlacements: Placement[]; overlaps: Overlap[] }> {
  const previousPlacements = await moveVisits(context, move);
  const overlaps = await readOverlaps(
    { reader: context.transaction, member: context.member },
    slot,
  );
  return { previousPlacements, overlaps };
}

/** Returns a function that moves a visit, then offers Undo and names the visit that it overlaps. */
export function useMoveToCell(): (visit: ScheduleVisit, cell: ScheduleCell) => Promise<void> {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const { data: practitioners } = useGetPractitionersQuery();

  return async ({ id: visitId, time, durationMin, patient }, { practitionerId, date }) => {
    const { previousPlacements, overlaps } = await runAction(moveAndFindOverlaps, {
      move: { visitIds: [visitId], practitionerId, date },
      slot: { visitId, practitionerId, date, time, durationMin },
    });
    const assignee = practitioners?.find(({ id }) => id === practitionerId);
    const outcome = t('team.move.done', {
      patient: formatPatientName(patient),
      name: formatColleagueName(assignee?.displayName ?? null),
      day: formatDayInSentence(date),
    });
    const warnings = overlaps.slice(0, 1).map(overlap =>
      t('visit.schedule.overlap', {
        name: formatPatientName(overlap.patient),
        startTime: overlap.visit.time,
        endTime: addCivilMinutes(overlap.visit.time, overlap.visit.durationMin),
      }),
    );
    showToast({
      message: [outcome, ...warnings].join('\n'),
      onUndo: () => runAction(placeVisits, previousPlacements),
    });
  };
}
