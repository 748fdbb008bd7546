import { canPlanSeries } from '../../domain/carePlan';
import { createSeriesSchema, type SeriesInput, seriesSchema } from '../../domain/careSchemas';
import { getChangedFields } from '../../domain/changedFields';
import { addCivilDays, type CivilDate, type CivilTime } from '../../domain/civilDates';
import type { VisitSeries } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { parseInput } from '../../domain/inputSchemas';
import {
  assignTimeIndexes,
  findRule,
  isRuleDate,
  listCurrentOccurrences,
  listRules,
  listTimes,
  type SeriesRule,
  toRule,
} from '../../domain/recurrence';
import { FIRST_WEEK_DAYS } from '../../domain/visitProjection';
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import { listPatientRecords } from '../database/repositories/patientCare';
import { getRecord, listRecords } from '../database/repositories/records';
import { listRoundVisits } from '../database/repositories/visits';
import type { ActionContext } from './action';
import { getCareLabels } from './appointmentActions';
import { createRecord, updateRecord } from './edits';
import { addNote } from './noteActions';
import { editWithProjection, storeProjectedEdits } from './projectedVisits';
import { assertActivePractitioner } from './visitGuards';
import { moveVisits } from './visitScheduleActions';

/** Creates a series with its first week of visits, and a note on the patient if there is one. */
export async function createSeries(
  context: ActionContext,
  { patientId, note, ...input }: SeriesInput & { patientId: string; note?: string },
): Promise<VisitSeries> {
  const { rule, endDate } = await parseSeriesInput(context, input, []);
  assertPlanningRight(context, rule);
  await assertActivePractitioner(context, rule.practitionerId);
  if (note) {
    await addNote(context, { patientId, text: note, forNextVisit: false });
  }
  const fields = { ...rule, patientId, endDate, earlierRules: [], keptOrders: {} };
  return editWithProjection(context, patientId, () => createRecord(context, 'visitSeries', fields));
}

/** Applies `input` to the visits from its `startDate` on. Earlier visits keep their rule. */
export async function updateSeries(
  context: ActionContext,
  { seriesId, ...input }: SeriesInput & { seriesId: string },
): Promise<void> {
  const series = await getPlannableSeries(context, seriesId);
  const previousTimes = (findRule(series, input.startDate) ?? series).times;
  const { rule, endDate } = await parseSeriesInput(context, input, previousTimes);
  if (rule.practitionerId !== series.practitionerId) {
    await assertActivePractitioner(context, rule.practitionerId);
  }
  // The rule and the end date merge apart, so an unchanged one is left out.
  const changedFields = {
    ...(!isSameRule(series, rule) && {
      ...rule,
      earlierRules: getEarlierRules(context, series, rule),
    }),
    ...(endDate !== series.endDate && { endDate }),
  };
  if (Object.keys(changedFields).length > 0) {
    await editWithProjection(context, series.patientId, () =>
      updateRecord(context, 'visitSeries', seriesId, changedFields),
    );
  }
}

/** Sets the last day of a series; null makes it open-ended. It is also the Undo of a stop. */
export async function setSeriesEndDate(
  context: ActionContext,
  { seriesId, endDate }: { seriesId: string; endDate: CivilDate | null },
): Promise<void> {
  const { patientId } = await getPlannableSeries(context, seriesId);
  await editWithProjection(context, patientId, () =>
    updateRecord(context, 'visitSeries', seriesId, { endDate }),
  );
}

export interface FollowingVisitsMove {
  visitId: string;
  time?: CivilTime;
  practitionerId?: string;
}

/**
 * Gives a repeating visit and the following ones another time or practitioner. A rule that starts
 * later takes the same change, and keeps its own care, days and other times.
 */
export async function moveFollowingVisits(
  context: ActionContext,
  { visitId, time, practitionerId }: FollowingVisitsMove,
): Promise<void> {
  const { transaction, today } = context;
  const visit = await getRecord(transaction, 'visit', visitId);
  const series = await getPlannableSeries(context, visit.seriesId ?? '');
  const occurrence = listCurrentOccurrences(series, today).find(({ id }) => id === visitId);
  if (!occurrence || occurrence.date < today) {
    throw new AppError('not_in_series', `Visit ${visitId} is not an upcoming occurrence.`);
  }
  if (practitionerId) {
    await assertActivePractitioner(context, practitionerId);
  }
  const firstRule = { ...occurrence.rule, startDate: occurrence.date };
  const laterRules = listRules(series).filter(rule => rule.startDate > occurrence.date);
  const timeIndex = firstRule.times.indexOf(occurrence.time);
  const rules = [firstRule, ...laterRules].map(rule =>
    moveRule(rule, timeIndex, { time, practitionerId }),
  );
  await editWithProjection(context, series.patientId, () =>
    updateRecord(context, 'visitSeries', series.id, {
      ...rules.at(-1),
      earlierRules: [...getEarlierRules(context, series, firstRule), ...rules.slice(0, -1)],
    }),
  );
  // The series leaves this visit alone if someone had already moved or started it.
  const current = await getRecord(transaction, 'visit', visitId);
  if (
    (time ?? current.time) !== current.time ||
    (practitionerId ?? current.practitionerId) !== current.practitionerId
  ) {
    await moveVisits(context, { visitIds: [visitId], time, practitionerId });
  }
}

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

export function toSeriesInput(
  rule: SeriesRule,
  startDate: CivilDate,
  endDate: CivilDate | null,
): SeriesInput {
  const { careItems, ...fields } = toRule(rule);
  const freeTextCareItems = careItems.slice(rule.carePlanItemIds.length);
  return { ...fields, startDate, endDate, times: listTimes(rule), freeTextCareItems };
}

async function parseSeriesInput(
  context: ActionContext,
  input: SeriesInput,
  previousTimes: SeriesRule['times'],
): Promise<{ rule: SeriesRule; endDate: CivilDate | null }> {
  const fields = parseInput(createSeriesSchema(context.today), input);
  const rule = toRule({
    ...fields,
    times: assignTimeIndexes(previousTimes, [...fields.times].sort()),
    intervalDays: fields.weekdays ? null : (fields.intervalDays ?? 1),
    weekdays: fields.weekdays && [...fields.weekdays].sort(),
    careItems: await getCareLabels(context, fields),
  });
  return { rule, endDate: fields.endDate };
}

function moveRule(
  rule: SeriesRule,
  timeIndex: number,
  { time, practitionerId = rule.practitionerId }: Omit<FollowingVisitsMove, 'visitId'>,
): SeriesRule {
  const times = rule.times.map((other, index) => (index === timeIndex && other && time) || other);
  parseInput(seriesSchema.shape.times, listTimes({ times }));
  return { ...rule, practitionerId, times };
}

/** Tells whether starting `rule` would plan the same visits as the newest rule of `series`. */
function isSameRule(series: VisitSeries, { startDate, ...fields }: SeriesRule): boolean {
  return (
    startDate >= series.startDate &&
    (fields.weekdays !== null || isRuleDate(series, startDate)) &&
    Object.keys(getChangedFields(series, fields)).length === 0
  );
}

/** Returns the rules that precede `newRule`, without those that only concern pruned visits. */
function getEarlierRules(
  { today }: ActionContext,
  series: VisitSeries,
  newRule: SeriesRule,
): SeriesRule[] {
  return listRules(series)
    .filter(rule => rule.startDate < newRule.startDate)
    .filter(
      (_, index, rules) => (rules[index + 1] ?? newRule).startDate > getOldestSyncedDate(today),
    );
}

async function getPlannableSeries(context: ActionContext, seriesId: string): Promise<VisitSeries> {
  const series = await getRecord(context.transaction, 'visitSeries', seriesId);
  assertPlanningRight(context, series);
  return series;
}

function assertPlanningRight({ member }: ActionContext, rule: SeriesRule): void {
  if (!canPlanSeries(rule, member)) {
    const message = `The series belongs to practitioner ${rule.practitionerId}.`;
    throw new AppError('planning_right_required', message);
  }
}
