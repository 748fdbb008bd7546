import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { type Fields, getChangeType } from '../../src/domain/changes';
import { ENTITY_TABLES } from '../../src/services/database/tables';
import type { AnsweredChange, FinalState } from './finalState';
import { describeChange } from './world';

/** These fields make no conflict, or move with `status`, which is checked. */
const UNCHECKED_FIELDS = [
  'acknowledgedByVisitId',
  'completedAt',
  'dismissedAt',
  'isLateEntry',
  'order',
  'performedCare',
  'startedAt',
  'undoneCompletedAt',
];

/** The device validates the same rules, so these refusals mean that the two sides disagree. */
const UNEXPECTED_REFUSALS = ['invalid_input', 'missing_reference', 'cancellation_note_required'];

/** Each change is in effect, was knowingly replaced, or is shown to its author as lost. */
export function checkEditsAreKeptOrReported(state: FinalState): void {
  for (const change of state.changes) {
    const description = `${describeChange(change)} (${change.errorCode ?? change.state})`;
    if (change.state === 'rejected') {
      assert(!UNEXPECTED_REFUSALS.includes(change.errorCode!), `Refused: ${description}`);
      continue;
    }
    const records: Fields[] = state.snapshot[ENTITY_TABLES[change.entity]];
    const record = records.find(({ id }) => id === change.entityId);
    if (change.op === 'delete') {
      assert(!record, `The record outlived ${description}`);
    } else if (!record) {
      assert(isAbsenceExplained(state, change), `The server lacks the record of ${description}`);
    } else if (change.op === 'update' && !isCheckedAsCompletion(change)) {
      for (const field of Object.keys(change.changedFields)) {
        assert(
          UNCHECKED_FIELDS.includes(field) ||
            isDeepStrictEqual(record[field], change.changedFields[field]) ||
            isUndoneStartMissed(state, change) ||
            isReported(state, change, field) ||
            isReplaced(state, change, field) ||
            (field === 'practitionerId' && isFollowingSeries(state, change, record)),
          `${field} is ${JSON.stringify(record[field])}, with no conflict for ${description}`,
        );
      }
    }
  }
}

function isCheckedAsCompletion(change: AnsweredChange): boolean {
  const type = getChangeType(change);
  return type === 'complete' || (type === 'reopen' && change.state === 'sent');
}

/** An undone start has had its effect once the job has marked the visit as missed. */
function isUndoneStartMissed({ logEntries }: FinalState, change: AnsweredChange): boolean {
  return (
    getChangeType(change) === 'undoStart' &&
    logEntries.some(entry => entry.entityId === change.entityId && entry.newStatus === 'missed')
  );
}

/** When several users wrote the same value, the server reports its loss to one of them. */
function isReported(state: FinalState, change: AnsweredChange, field: string): boolean {
  return state.changes
    .filter(other => other.entityId === change.entityId && hasSameValue(other, change, field))
    .flatMap(({ device }) => state.snapshots.get(device)!.conflicts)
    .some(
      ({ entityId, losingValues }) =>
        entityId === change.entityId &&
        isDeepStrictEqual(losingValues[field], change.changedFields[field]),
    );
}

function hasSameValue(first: AnsweredChange, second: AnsweredChange, field: string): boolean {
  return isDeepStrictEqual(first.changedFields[field], second.changedFields[field]);
}

/** Tells whether a later change wrote the same value, or was made by a user who saw this one. */
function isReplaced({ changes }: FinalState, change: AnsweredChange, field: string): boolean {
  return changes.some(
    later =>
      later.entityId === change.entityId &&
      later.answerIndex > change.answerIndex &&
      later.state !== 'rejected' &&
      field in later.changedFields &&
      (later.device === change.device ||
        Number(later.rev) >= change.answerRev ||
        isCompletionOfStart(later, change, field) ||
        hasSameValue(later, change, field)),
  );
}

/** A nurse can start a visit on one device and complete it on another. */
function isCompletionOfStart(later: AnsweredChange, start: AnsweredChange, field: string): boolean {
  return (
    field === 'status' &&
    start.changedFields.status !== 'cancelled' &&
    later.changedFields.status === 'done' &&
    later.device.member === start.device.member
  );
}

/** A visit that is handed back to its series' practitioner follows the series again. */
function isFollowingSeries({ changes }: FinalState, move: AnsweredChange, visit: Fields): boolean {
  const seriesPractitionerIds = changes
    .filter(change => change.entityId === visit.seriesId)
    .map(change => change.changedFields.practitionerId);
  return [move.changedFields.practitionerId, visit.practitionerId].every(id =>
    seriesPractitionerIds.includes(id),
  );
}

/** A record is gone only if a user deleted it or, for a visit, changed what its patient needs. */
function isAbsenceExplained({ changes, world }: FinalState, change: AnsweredChange): boolean {
  if (change.entity === 'conflict') {
    return true;
  }
  return changes.some(other => {
    if (change.entity !== 'visit') {
      return other.entityId === change.entityId && other.op === 'delete';
    }
    const isScheduleEdit =
      other.op === 'update' &&
      (other.entity === 'visitSeries' || 'pauseStartDate' in other.changedFields);
    // Undoing a completion deletes the separate visit that held it.
    const isReopen = world.undoneLabels.has(other.id) && other.entityId !== change.entityId;
    return other.patientId === change.patientId && (isScheduleEdit || isReopen);
  });
}
