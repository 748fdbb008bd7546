import { getReapplyError } from '../../domain/conflicts';
import type { EntityFields } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { findRecord, getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { deleteRecord, updateRecord, type WritableEntity } from './edits';
import { dismissConflict } from './syncReviewActions';
import { moveVisits } from './visitScheduleActions';

/** Applies the user's losing edit as a new edit of the current record, and closes the conflict. */
export async function reapplyLosingEdit(
  context: ActionContext,
  { conflictId }: { conflictId: string },
): Promise<void> {
  const { transaction, member, today } = context;
  const conflict = await getRecord(transaction, 'conflict', conflictId);
  const { entityId } = conflict;
  const entity = conflict.entity as WritableEntity;
  const visit = (await findRecord(transaction, 'visit', entityId)) ?? null;
  const errorCode = getReapplyError(conflict, visit, member, today);
  if (errorCode) {
    throw new AppError(errorCode, `Conflict ${conflictId} cannot be applied again: ${errorCode}.`);
  }

  const { isDeleted, ...fields } = conflict.losingValues;
  if (isDeleted) {
    await deleteRecord(context, entity, entityId);
  } else if (entity === 'visit') {
    await reapplyVisitFields(context, entityId, fields);
  } else {
    await updateRecord(context, entity, entityId, fields);
  }
  await dismissConflict(context, { conflictId });
}

/** A move goes through `moveVisits`, which inserts the visit by time into its new round. */
async function reapplyVisitFields(
  context: ActionContext,
  visitId: string,
  { practitionerId, date, time, ...otherFields }: EntityFields['visit'],
): Promise<void> {
  await moveVisits(context, { visitIds: [visitId], practitionerId, date, time });
  if (Object.keys(otherFields).length > 0) {
    await updateRecord(context, 'visit', visitId, otherFields);
  }
}
