import {
  type Change,
  type ChangeType,
  DEPENDENCY_REJECTED,
  findDependentChanges,
  getChangeType,
} from '../../domain/changes';
import { indexById } from '../../domain/collections';
import { type Conflict, getPatientName, type Patient, type Visit } from '../../domain/entities';
import type { Reader } from '../../services/database/database';
import { parseRecords } from '../../services/database/json';
import { listChanges } from '../../services/database/repositories/changes';
import { findRecord, listRecords } from '../../services/database/repositories/records';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export interface QueueItem extends Change {
  type: ChangeType;
  patientName: string | null;
}

export interface RejectedItem extends QueueItem {
  /** The changes that were rejected because they need this one. They are resent with it. */
  dependants: QueueItem[];
}

export interface ConflictItem {
  id: string;
  conflict: Conflict;
  visit: Visit | null;
  patientName: string | null;
  losingAuthorName: string | null;
  winningAuthorName: string | null;
}

export interface SyncQueue {
  pending: QueueItem[];
  rejected: RejectedItem[];
  /** The edits that a server restore lost. */
  review: QueueItem[];
  conflicts: ConflictItem[];
}

export async function readSyncQueue(context: QueryContext): Promise<SyncQueue> {
  const items = await listQueueItems(context.reader);
  const refused = items.filter(item => item.state === 'rejected');
  const candidates = refused.filter(item => item.errorCode === DEPENDENCY_REJECTED);
  const rejected: RejectedItem[] = [];
  for (const item of refused) {
    if (!rejected.some(root => root.dependants.includes(item))) {
      rejected.push({ ...item, dependants: findDependentChanges(item, candidates) });
    }
  }
  return {
    pending: items.filter(item => item.state === 'pending'),
    rejected,
    review: items.filter(item => item.state === 'review'),
    conflicts: await readConflicts(context),
  };
}

async function listQueueItems(reader: Reader): Promise<QueueItem[]> {
  const changes = await listChanges(reader, { states: ['pending', 'rejected', 'review'] });
  const patientIds = changes.flatMap(change => change.patientId ?? []);
  // A patient whose creation was refused exists only in that change.
  const createdPatients = changes
    .filter(change => change.entity === 'patient' && change.op === 'create')
    .map(change => change.changedFields as Patient);
  const storedPatients = await listRecords(reader, 'patient', patientIds);
  const patients = indexById([...createdPatients, ...storedPatients]);
  return changes.map(change => {
    const patient = patients.get(change.patientId ?? '');
    const patientName = patient ? getPatientName(patient) : null;
    return { ...change, type: getChangeType(change), patientName };
  });
}

/** Returns the conflicts that the user has not dismissed, newest first. */
async function readConflicts({ reader }: QueryContext): Promise<ConflictItem[]> {
  const rows = await reader.query
    .selectFrom('conflicts')
    .select('record')
    .where('dismissedAt', 'is', null)
    .orderBy('rev', 'desc')
    .execute();
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  const items: ConflictItem[] = [];
  for (const conflict of parseRecords(rows)) {
    const record = await findRecord(reader, conflict.entity, conflict.entityId);
    const patientId = record && 'patientId' in record ? record.patientId : conflict.entityId;
    const patient = await findRecord(reader, 'patient', patientId);
    items.push({
      id: conflict.id,
      conflict,
      visit: conflict.entity === 'visit' ? ((record as Visit | undefined) ?? null) : null,
      patientName: patient ? getPatientName(patient) : null,
      losingAuthorName: practitioners.get(conflict.losingAuthorId ?? '')?.displayName ?? null,
      winningAuthorName: practitioners.get(conflict.winningAuthorId ?? '')?.displayName ?? null,
    });
  }
  return items;
}

const CONFLICT_TABLES = ['conflicts', 'visits', 'patients', 'practitioners'] as const;

export const { useGetSyncQueueQuery, useGetConflictsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getSyncQueue: build.query(defineQuery(['changes', ...CONFLICT_TABLES], readSyncQueue)),
    getConflicts: build.query(defineQuery(CONFLICT_TABLES, readConflicts)),
  }),
});
