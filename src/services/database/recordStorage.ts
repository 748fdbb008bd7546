import { sql } from 'kysely';
import { applyChanges, type Change } from '../../domain/changes';
import { groupBy } from '../../domain/collections';
import type { EntityName } from '../../domain/entities';
import { normalizeSearchText } from '../../domain/searchText';
import type { Transaction } from './database';
import { parseJson, toJsonTable, toSqlList } from './json';
import { listChanges } from './repositories/changes';
import { listRecords } from './repositories/records';
import { getRecordTable } from './tables';

// Actions and the sync write records here. Each function keeps the visible record equal to the last
// server record with the pending changes applied on top, in a fixed number of statements.

export interface ServerRecord {
  id: string;
  rev: string;
}

/** Stores `records` of `entity`, except where the device holds a newer revision. */
export async function storeServerRecords(
  transaction: Transaction,
  entity: EntityName,
  records: readonly ServerRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  await transaction.query
    .insertInto(getRecordTable(entity))
    .columns(['id', 'rev', 'serverRecord'])
    .expression(
      sql`select value ->> 'id', value ->> 'rev', value from ${toJsonTable(records)} where true`,
    )
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({
          rev: sql`excluded.rev`,
          serverRecord: sql`excluded.serverRecord`,
          localRecord: null,
        })
        .where(sql<boolean>`rev is null or rev <= excluded.rev`),
    )
    .execute();
  const ids = records.map(record => record.id);
  await rebuildVisibleRecords(transaction, entity, ids);
}

export async function deleteServerRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  await transaction.query
    .deleteFrom(getRecordTable(entity))
    .where('id', 'in', toSqlList(ids))
    .execute();
  await rebuildVisibleRecords(transaction, entity, ids);
}

/** Updates the records that `changes` concern, after these entered or left the pending state. */
export async function rebuildChangedRecords(
  transaction: Transaction,
  changes: readonly Pick<Change, 'entity' | 'entityId'>[],
): Promise<void> {
  for (const [entity, entityChanges] of groupBy(changes, change => change.entity)) {
    const table = getRecordTable(entity);
    const ids = entityChanges.map(change => change.entityId);
    const idList = toSqlList(ids);
    await transaction.query
      .deleteFrom(table)
      .where('id', 'in', idList)
      .where('serverRecord', 'is', null)
      .execute();
    await transaction.query
      .updateTable(table)
      .set({ localRecord: null })
      .where('id', 'in', idList)
      .where('localRecord', 'is not', null)
      .execute();
    await rebuildVisibleRecords(transaction, entity, ids);
  }
}

/** Updates those of `ids` that have pending changes. It is enough after a change was queued. */
export async function rebuildVisibleRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  const changes = await listChanges(transaction, {
    states: ['pending', 'projected'],
    entityIds: ids,
  });
  const entityChanges = changes.filter(change => change.entity === entity);
  if (entityChanges.length > 0) {
    await storeLocalRecords(transaction, entity, entityChanges);
  }
  if (entity === 'patient') {
    await storeSearchTexts(transaction, ids);
  }
  transaction.changedTables.add(getRecordTable(entity));
}

async function storeLocalRecords(
  { query }: Transaction,
  entity: EntityName,
  pendingChanges: readonly Change[],
): Promise<void> {
  const table = getRecordTable(entity);
  const changesById = groupBy(pendingChanges, change => change.entityId);
  const rows = await query
    .selectFrom(table)
    .select(['id', 'serverRecord'])
    .where('id', 'in', toSqlList(changesById.keys()))
    .execute();
  const serverRecords = new Map(rows.map(row => [row.id, row.serverRecord]));
  const localRows = [...changesById].map(([id, changes]) => {
    const serverRecord = serverRecords.get(id);
    return [id, applyChanges(serverRecord ? parseJson(serverRecord) : null, changes)];
  });
  await query
    .insertInto(table)
    .columns(['id', 'localRecord'])
    .expression(sql`select value ->> 0, value -> 1 from ${toJsonTable(localRows)} where true`)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ localRecord: sql`excluded.localRecord` }),
    )
    .execute();
}

/** SQLite cannot fold accents, so this column is computed here instead of generated. */
async function storeSearchTexts(transaction: Transaction, ids: readonly string[]): Promise<void> {
  const patients = await listRecords(transaction, 'patient', ids);
  const rows = patients.map(({ id, lastName, firstName }) => [
    id,
    normalizeSearchText(`${lastName} ${firstName}`),
  ]);
  await transaction.query
    .updateTable('patients')
    .from(toJsonTable(rows).as('entry'))
    .set({ searchText: sql`entry.value ->> 1` })
    .where('patients.id', '=', sql<string>`entry.value ->> 0`)
    .execute();
}
