import { getCareItems } from '../../domain/careItems';
import { type CivilTime, MINUTE_MS, toInstant } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { CareItem, Visit, VisitStatus } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { civilTimeSchema, parseInput } from '../../domain/inputSchemas';
import { isAcknowledgedByCompletion } from '../../domain/notes';
import { getDisplayedStatus, isTransitionAllowed } from '../../domain/visitStatus';
import { listNextVisitNotes } from '../database/repositories/notes';
import { listRecords } from '../database/repositories/records';
import type { ActionContext } from './action';
import { updateRecord } from './edits';
import { addNote } from './noteActions';
import { getPermittedVisit } from './visitGuards';

interface VisitInput {
  visitId: string;
}

export interface CompletionInput extends VisitInput {
  /** The care items as the screen showed them. It defaults to the current ones, all performed. */
  performedCare?: CareItem[];
  /** The highlighted notes that the screen showed. One that arrived unseen stays highlighted. */
  displayedNoteIds?: readonly string[];
}

export async function startVisit(context: ActionContext, { visitId }: VisitInput): Promise<void> {
  const visit = await getPermittedVisit(context, 'start', visitId);
  // Going from done to inProgress is a reopen, which has its own rules.
  assertStatus(context, visit, 'planned');
  if (visit.date > context.today) {
    throw new AppError('visit_in_future', `Visit date ${visit.date} is after ${context.today}.`);
  }
  await updateRecord(context, 'visit', visitId, { status: 'inProgress', startedAt: context.now });
}

export async function undoVisitStart(
  context: ActionContext,
  { visitId }: VisitInput,
): Promise<void> {
  assertTransition(context, await getPermittedVisit(context, 'start', visitId), 'planned');
  await updateRecord(context, 'visit', visitId, { status: 'planned', startedAt: null });
}

export async function completeVisit(context: ActionContext, input: CompletionInput): Promise<void> {
  const visit = await getPermittedVisit(context, 'complete', input.visitId);
  assertTransition(context, visit, 'done');
  const timing = { startedAt: visit.startedAt, completedAt: context.now, isLateEntry: false };
  await recordCompletion(context, visit, input, timing);
}

/** Completes a missed or unfinished visit afterwards. The care ended at `time` on its date. */
export async function recordLateEntry(
  context: ActionContext,
  input: CompletionInput & { time: CivilTime },
): Promise<void> {
  const visit = await getPermittedVisit(context, 'complete', input.visitId);
  assertTransition(context, visit, 'done', true);
  const time = parseInput(civilTimeSchema, input.time);
  const completedAt = toInstant(visit.date, time, context.member.practice.timeZone);
  if (completedAt > context.now) {
    throw new AppError('time_in_future', `completedAt ${completedAt} is in the future.`);
  }
  const startedAt =
    visit.startedAt && visit.startedAt <= completedAt
      ? visit.startedAt
      : new Date(Date.parse(completedAt) - visit.durationMin * MINUTE_MS).toISOString();
  await recordCompletion(context, visit, input, { startedAt, completedAt, isLateEntry: true });
}

/** Returns a done visit to `inProgress`, and highlights its notes again. It is also the Undo. */
export async function reopenVisit(context: ActionContext, { visitId }: VisitInput): Promise<void> {
  const visit = await getPermittedVisit(context, 'reopen', visitId);
  assertStatus(context, visit, 'done');
  await updateRecord(context, 'visit', visitId, {
    status: 'inProgress',
    completedAt: null,
    performedCare: null,
    isLateEntry: false,
    undoneCompletedAt: visit.completedAt ?? undefined,
  });
  for (const note of await listNextVisitNotes(context.transaction, [visit])) {
    if (note.acknowledgedByVisitId === visitId) {
      await updateRecord(context, 'note', note.id, { acknowledgedByVisitId: null });
    }
  }
}

export async function cancelVisit(
  context: ActionContext,
  { visitId, reason }: VisitInput & { reason: string },
): Promise<void> {
  const visit = await getPermittedVisit(context, 'cancel', visitId);
  assertTransition(context, visit, 'cancelled');
  // The server accepts a cancellation only after its reason note.
  await addNote(context, {
    patientId: visit.patientId,
    visitId,
    text: reason,
    forNextVisit: false,
  });
  await updateRecord(context, 'visit', visitId, { status: 'cancelled' });
}

async function recordCompletion(
  context: ActionContext,
  visit: Visit,
  { performedCare, displayedNoteIds = [] }: CompletionInput,
  timing: { startedAt: string | null; completedAt: string; isLateEntry: boolean },
): Promise<void> {
  const { transaction } = context;
  const carePlanItems = await listRecords(transaction, 'carePlanItem', visit.carePlanItemIds);
  await updateRecord(context, 'visit', visit.id, {
    status: 'done',
    ...timing,
    performedCare: performedCare ?? getCareItems(visit, indexById(carePlanItems)),
    // The assignment under which care was given beats a colleague's concurrent move.
    practitionerId: visit.practitionerId,
    date: visit.date,
    time: visit.time,
  });
  for (const note of await listRecords(transaction, 'note', displayedNoteIds)) {
    if (isAcknowledgedByCompletion(note, visit.id, timing.completedAt)) {
      await updateRecord(context, 'note', note.id, { acknowledgedByVisitId: visit.id });
    }
  }
}

function assertStatus({ today }: ActionContext, visit: Visit, expectedStatus: VisitStatus): void {
  const status = getDisplayedStatus(visit, today);
  if (status !== expectedStatus) {
    throw new AppError('invalid_transition', `Visit is ${status}, expected ${expectedStatus}.`);
  }
}

function assertTransition(
  { today }: ActionContext,
  visit: Visit,
  toStatus: VisitStatus,
  isLateEntry = false,
): void {
  const fromStatus = getDisplayedStatus(visit, today);
  if (!isTransitionAllowed(fromStatus, toStatus, isLateEntry)) {
    throw new AppError('invalid_transition', `Visit cannot go from ${fromStatus} to ${toStatus}.`);
  }
}
