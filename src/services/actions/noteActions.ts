import { sql } from 'kysely';
import { getDeletionError } from '../../domain/deletion';
import type { Note } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { noteSchema, parseInput } from '../../domain/inputSchemas';
import { toJsonTable } from '../database/json';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { createRecord, deleteRecord } from './edits';

export interface NoteInput {
  patientId: string;
  visitId?: string | null;
  text: string;
  forNextVisit: boolean;
}

export async function addNote(context: ActionContext, input: NoteInput): Promise<Note> {
  return createRecord(context, 'note', {
    ...parseInput(noteSchema, input),
    patientId: input.patientId,
    visitId: input.visitId ?? null,
    authorId: context.member.practitioner.id,
    createdAt: context.now,
    acknowledgedByVisitId: null,
    exportState: 'pending',
  });
}

export async function deleteNote(
  context: ActionContext,
  { noteId }: { noteId: string },
): Promise<void> {
  const note = await getRecord(context.transaction, 'note', noteId);
  const errorCode = getDeletionError(note, context.member.practitioner.id);
  if (errorCode) {
    throw new AppError(errorCode, `Note ${noteId} cannot be deleted: ${errorCode}.`);
  }
  await deleteRecord(context, 'note', noteId);
}

/** Read marks stay on this device. */
export async function markNotesRead(
  { transaction }: ActionContext,
  { noteIds }: { noteIds: readonly string[] },
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await transaction.query
    .insertInto('noteReadMarks')
    .orIgnore()
    .columns(['noteId'])
    .expression(sql`select value from ${toJsonTable(noteIds)}`)
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) {
    transaction.changedTables.add('noteReadMarks');
  }
}
