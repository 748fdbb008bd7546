import { sql } from 'kysely';
import type { Change, ChangeState } from '../../../domain/changes';
import type { Reader, Transaction } from '../database';
import { parseJson, toSqlList } from '../json';
import type { ChangeTable } from '../tables';

interface ChangeFilter {
  states: readonly ChangeState[];
  entityIds?: Iterable<string>;
  afterSequence?: number;
  limit?: number;
}

/** Returns changes in queue order. */
export async function listChanges({ query }: Reader, filter: ChangeFilter): Promise<Change[]> {
  const { states, entityIds, afterSequence = 0, limit = -1 } = filter;
  const rows = await query
    .selectFrom('changes')
    .selectAll()
    .where('state', 'in', states)
    .where('sequence', '>', afterSequence)
    .$if(entityIds !== undefined, select => select.where('entityId', 'in', toSqlList(entityIds!)))
    .orderBy('sequence')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    ...row,
    changedFields: parseJson(row.changedFields),
  }));
}

export async function countChanges(
  { query }: Reader,
  states: readonly ChangeState[],
): Promise<number> {
  const { count } = await query
    .selectFrom('changes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('state', 'in', states)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertChange(
  { query, changedTables }: Transaction,
  change: Omit<Change, 'sequence'>,
): Promise<void> {
  await query
    .insertInto('changes')
    .values({
      ...change,
      sequence: sql`null`,
      changedFields: JSON.stringify(change.changedFields),
    })
    .execute();
  changedTables.add('changes');
}

export async function updateChanges(
  { query, changedTables }: Transaction,
  changes: readonly Pick<Change, 'id'>[],
  columns: Partial<ChangeTable>,
): Promise<void> {
  if (changes.length > 0) {
    const ids = toSqlList(changes.map(change => change.id));
    await query.updateTable('changes').set(columns).where('id', 'in', ids).execute();
    changedTables.add('changes');
  }
}

export async function deleteChanges(
  { query, changedTables }: Transaction,
  changes: readonly Pick<Change, 'id'>[],
): Promise<void> {
  const ids = toSqlList(changes.map(change => change.id));
  await query.deleteFrom('changes').where('id', 'in', ids).execute();
  changedTables.add('changes');
}
