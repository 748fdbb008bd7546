import { sql } from 'kysely';
import type { RoundChange } from '../../../domain/roundChanges';
import type { Reader, Transaction } from '../database';
import { parseJson, toJsonTable, toSqlList } from '../json';

// What others changed in the user's rounds, until she dismisses it. It stays on this device.

/** Returns the changes of `visitIds`. Without `visitIds`, returns all. */
export async function listRoundChanges(
  { query }: Reader,
  visitIds?: readonly string[],
): Promise<RoundChange[]> {
  const allRows = query.selectFrom('roundChanges').select('change');
  const rows = await (
    visitIds ? allRows.where('id', 'in', toSqlList(visitIds)) : allRows
  ).execute();
  return rows.map(row => parseJson(row.change));
}

export async function storeRoundChanges(
  { query, changedTables }: Transaction,
  changes: readonly RoundChange[],
): Promise<void> {
  if (changes.length > 0) {
    await query
      .replaceInto('roundChanges')
      .columns(['id', 'change'])
      .expression(sql`select value ->> 'id', value from ${toJsonTable(changes)}`)
      .execute();
    changedTables.add('roundChanges');
  }
}

export async function deleteRoundChanges(
  { query, changedTables }: Transaction,
  changes: readonly RoundChange[],
): Promise<void> {
  if (changes.length > 0) {
    const ids = toSqlList(changes.map(change => change.id));
    await query.deleteFrom('roundChanges').where('id', 'in', ids).execute();
    changedTables.add('roundChanges');
  }
}
