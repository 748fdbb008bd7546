import { canPlanSeries } from '../../domain/carePlan';
import { getChangedFields } from '../../domain/changedFields';
import { addCivilDays, type CivilDate } from '../../domain/civilDates';
import type { VisitSeries } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { findRule, listTimes } from '../../domain/recurrence';
import { FIRST_WEEK_DAYS } from '../../domain/visitProjection';
import { listPatientRecords } from '../database/repositories/patientCare';
import { listRecords } from '../database/repositories/records';
import { listRoundVisits } from '../database/repositories/visits';
import type { ActionContext } from './action';
import { updateRecord } from './edits';
import { storeProjectedEdits } from './projectedVisits';

/** Makes the repeating visits after today take the positions that they have in one round. */
export async function keepRoundOrder(
  context: ActionContext,
  { date }: { date: CivilDate },
): Promise<void> {
  const { transaction, member, today } = context;
  const round = await listRoundVisits(transaction, member.practitioner.id, date);
  const seriesIds = round.flatMap(visit => visit.seriesId ?? []);
  const roundSeries = await listRecords(transaction, 'visitSeries', seriesIds);
  const plannableSeries = roundSeries.filter(series => canPlanSeries(series, member));
  if (plannableSeries.length === 0) {
    throw new AppError('planning_right_required', `No series of ${date} is the user's own.`);
  }
  const lastDate = addCivilDays(today, FIRST_WEEK_DAYS);
  for (const series of plannableSeries) {
    const keptOrders: VisitSeries['keptOrders'] = {};
    for (const time of listTimes(findRule(series, date) ?? series)) {
      const visit = round.find(other => other.seriesId === series.id && other.time === time);
      const order = visit?.order ?? series.keptOrders[time];
      if (order !== undefined) {
        keptOrders[time] = order;
      }
    }
    if (Object.keys(getChangedFields(series.keptOrders, keptOrders)).length === 0) {
      continue;
    }
    await updateRecord(context, 'visitSeries', series.id, { keptOrders });
    const visits = await listPatientRecords(transaction, 'visit', [series.patientId]);
    await storeProjectedEdits(
      context,
      visits
        .filter(visit => visit.seriesId === series.id && visit.time in keptOrders)
        .filter(visit => today < visit.date && visit.date <= lastDate)
        .map(({ id, patientId, time }) => ({
          entityId: id,
          patientId,
          op: 'update',
          changedFields: { order: keptOrders[time] },
        })),
    );
  }
}
