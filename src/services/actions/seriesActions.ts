import { canPlanSeries } from '../../domain/carePlan';
import { createSeriesSchema, type SeriesInput, seriesSchema } from '../../domain/careSchemas';
import { getChangedFields } from '../../domain/changedFields';
import type { CivilDate, CivilTime } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Visit, VisitSeries } from '../../domain/entities';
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
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import { listPatientRecords } from '../database/repositories/patientCare';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { createRecord, updateRecord } from './edits';
import { addNote } from './noteActions';
import { editWithProjection } from './projectedVisits';
import { getCareLabels } from './visitFields';
import { assertAccessOnDate, assertActivePractitioner } from './visitGuards';
import { moveVisits, placeVisits } from './visitScheduleActions';

type SeriesFields = Partial<SeriesRule & Pick<VisitSeries, 'earlierRules' | 'endDate'>>;

/** What an edit of a series replaced. `restoreSeries` takes it to undo the edit. */
export interface SeriesSnapshot {
  seriesId: string;
  fields: SeriesFields;
  /** The planned visits of the series, which an edit can detach from their manual moves. */
  visits: Visit[];
}

/** Creates a series with its first week of visits, and a note on the patient if there is one. */
export async function createSeries(
  context: ActionContext,
  { patientId, note, ...input }: SeriesInput & { patientId: string; note?: string },
): Promise<VisitSeries> {
  const { rule, endDate } = await parseSeriesInput(context, input, []);
  assertPlanningRight(context, rule);
  await assertCanStartRule(context, rule);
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
): Promise<SeriesSnapshot> {
  const series = await getPlannableSeries(context, seriesId);
  const previousTimes = (findRule(series, input.startDate) ?? series).times;
  const { rule, endDate } = await parseSeriesInput(context, input, previousTimes);
  if (rule.practitionerId !== series.practitionerId) {
    await assertCanStartRule(context, rule);
  }
  // The rule and the end date merge apart, so an unchanged one is left out.
  return editSeries(context, series, {
    ...(!isSameRule(series, rule) && {
      ...rule,
      earlierRules: getEarlierRules(context, series, rule),
    }),
    ...(endDate !== series.endDate && { endDate }),
  });
}

/** Sets the last day of a series; null makes it open-ended. */
export async function setSeriesEndDate(
  context: ActionContext,
  { seriesId, endDate }: { seriesId: string; endDate: CivilDate | null },
): Promise<SeriesSnapshot> {
  return editSeries(context, await getPlannableSeries(context, seriesId), { endDate });
}

export async function restoreSeries(
  context: ActionContext,
  { seriesId, fields, visits }: SeriesSnapshot,
): Promise<void> {
  const series = await getPlannableSeries(context, seriesId);
  await editSeries(context, series, fields);
  const restoredVisits = indexById(await listPlannedVisits(context, series));
  const misplacedVisits = visits.filter(({ id, practitionerId, date, time }) => {
    const visit = restoredVisits.get(id);
    return visit && Object.keys(getChangedFields(visit, { practitionerId, date, time })).length > 0;
  });
  await placeVisits(context, misplacedVisits);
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
): Promise<SeriesSnapshot> {
  const { transaction, today } = context;
  const visit = await getRecord(transaction, 'visit', visitId);
  const series = await getPlannableSeries(context, visit.seriesId ?? '');
  const occurrence = listCurrentOccurrences(series, today).find(({ id }) => id === visitId);
  if (!occurrence || occurrence.date < today) {
    throw new AppError('not_in_series', `Visit ${visitId} is not an upcoming occurrence.`);
  }
  if (practitionerId) {
    await assertCanStartRule(context, { practitionerId, startDate: occurrence.date });
  }
  const firstRule = { ...occurrence.rule, startDate: occurrence.date };
  const laterRules = listRules(series).filter(rule => rule.startDate > occurrence.date);
  const timeIndex = firstRule.times.indexOf(occurrence.time);
  const rules = [firstRule, ...laterRules].map(rule =>
    moveRule(rule, timeIndex, { time, practitionerId }),
  );
  const snapshot = await editSeries(context, series, {
    ...rules.at(-1),
    earlierRules: [...getEarlierRules(context, series, firstRule), ...rules.slice(0, -1)],
  });
  // The series leaves this visit alone if someone had already moved or started it.
  const current = await getRecord(transaction, 'visit', visitId);
  if (
    (time ?? current.time) !== current.time ||
    (practitionerId ?? current.practitionerId) !== current.practitionerId
  ) {
    await moveVisits(context, { visitIds: [visitId], time, practitionerId });
  }
  return snapshot;
}

async function editSeries(
  context: ActionContext,
  series: VisitSeries,
  changedFields: SeriesFields,
): Promise<SeriesSnapshot> {
  const visits = await listPlannedVisits(context, series);
  const names = Object.keys(changedFields) as (keyof SeriesFields)[];
  if (names.length > 0) {
    await editWithProjection(context, series.patientId, () =>
      updateRecord(context, 'visitSeries', series.id, changedFields),
    );
  }
  const fields = Object.fromEntries(names.map(name => [name, series[name]]));
  return { seriesId: series.id, fields, visits };
}

async function listPlannedVisits(
  { transaction, today }: ActionContext,
  series: VisitSeries,
): Promise<Visit[]> {
  const visits = await listPatientRecords(transaction, 'visit', [series.patientId]);
  return visits.filter(
    visit => visit.seriesId === series.id && visit.status === 'planned' && visit.date >= today,
  );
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

async function assertCanStartRule(
  context: ActionContext,
  { practitionerId, startDate }: Pick<SeriesRule, 'practitionerId' | 'startDate'>,
): Promise<void> {
  await assertActivePractitioner(context, practitionerId);
  await assertAccessOnDate(context, { practitionerId, date: startDate });
}
