import { getChangedFields } from './changedFields';
import { addCivilDays, type CivilDate } from './civilDates';
import { indexById } from './collections';
import { UNSENT_REV, type Visit, type VisitSeries } from './entities';
import {
  isCareSuspended,
  isNewlySuspended,
  listCurrentOccurrences,
  type Occurrence,
  type Suspension,
} from './recurrence';

// Predicts what the server's planner will do to a patient's visits, so that it shows offline.

export const FIRST_WEEK_DAYS = 7;

export interface CareSchedule {
  patient: Suspension;
  series: readonly VisitSeries[];
}

export interface ProjectionRequest {
  before: CareSchedule;
  after: CareSchedule;
  /** All of the patient's visits on the device, the withdrawn ones included. */
  visits: readonly Visit[];
  /** The visits that an earlier projection withdrew. */
  withdrawnIds: ReadonlySet<string>;
  today: CivilDate;
}

export interface Projection {
  newOccurrences: Occurrence[];
  updates: { visit: Visit; fields: Partial<RuleFields> }[];
  withdrawnIds: string[];
}

export type RuleFields = Pick<
  Visit,
  'practitionerId' | 'date' | 'time' | 'durationMin' | 'careItems' | 'carePlanItemIds'
>;

export function getRuleFields({ rule, date, time }: Occurrence): RuleFields {
  const { practitionerId, durationMin, careItems, carePlanItemIds } = rule;
  return { practitionerId, date, time, durationMin, careItems, carePlanItemIds };
}

export function projectVisits(request: ProjectionRequest): Projection {
  const { before, after, visits, withdrawnIds, today } = request;
  const previousOccurrences = indexOccurrences(before, today);
  const occurrences = indexOccurrences(after, today);
  const seriesById = indexById(after.series);
  const projection: Projection = { newOccurrences: [], updates: [], withdrawnIds: [] };

  for (const visit of visits) {
    const wasWithdrawn = withdrawnIds.has(visit.id);
    if (visit.status !== 'planned' || visit.date < today) {
      if (wasWithdrawn && visit.status === 'planned') {
        projection.withdrawnIds.push(visit.id);
      }
      continue;
    }
    const previous = previousOccurrences.get(visit.id);
    const occurrence = occurrences.get(visit.id);
    const isScheduledByUser = previous
      ? previous.date !== visit.date || previous.time !== visit.time
      : !(wasWithdrawn && visit.seriesId);
    const fields = occurrence
      ? getFollowedFields(visit, previous, occurrence, isScheduledByUser)
      : {};
    if (Object.keys(fields).length > 0) {
      projection.updates.push({ visit, fields });
    }

    const isSuspended = isCareSuspended(after.patient, visit.date);
    const endDate = seriesById.get(visit.seriesId ?? '')?.endDate ?? visit.date;
    const isWithdrawn = isScheduledByUser
      ? isNewlySuspended(after.patient, before.patient, visit.date) ||
        (isSuspended && wasWithdrawn) ||
        (!occurrence && visit.date > endDate)
      : isSuspended || !occurrence;
    if (isWithdrawn) {
      projection.withdrawnIds.push(visit.id);
    }
  }

  const visitIds = new Set(visits.map(visit => visit.id));
  projection.newOccurrences = [...occurrences.values()].filter(({ id, seriesId, date }) => {
    const wasDue = previousOccurrences.has(id) && !isCareSuspended(before.patient, date);
    const isDue = date >= today && !isCareSuspended(after.patient, date);
    return (
      isDue && !wasDue && !visitIds.has(id) && isProjected(seriesById.get(seriesId)!, date, today)
    );
  });
  return projection;
}

function indexOccurrences({ series }: CareSchedule, today: CivilDate): Map<string, Occurrence> {
  return indexById(series.flatMap(item => listCurrentOccurrences(item, today)));
}

/** The device plans the first week of a new series. The server plans the rest. */
function isProjected(series: VisitSeries, date: CivilDate, today: CivilDate): boolean {
  const firstDate = series.startDate > today ? series.startDate : today;
  return series.rev !== UNSENT_REV || date < addCivilDays(firstDate, FIRST_WEEK_DAYS);
}

/** Returns the rule's values that the visit lacks, except where a user has moved it. */
function getFollowedFields(
  visit: Visit,
  previous: Occurrence | undefined,
  occurrence: Occurrence,
  isScheduledByUser: boolean,
): Partial<RuleFields> {
  const isReassigned = previous && previous.rule.practitionerId !== visit.practitionerId;
  return getChangedFields(visit, {
    ...getRuleFields(occurrence),
    ...(isScheduledByUser && { date: visit.date, time: visit.time }),
    ...(isReassigned && { practitionerId: visit.practitionerId }),
  });
}
