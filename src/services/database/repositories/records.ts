import type { Entities, EntityName } from '../../../domain/entities';
import { AppError } from '../../../domain/errors';
import type { Reader } from '../database';
import { parseRecords, toSqlList } from '../json';
import { getRecordTable } from '../tables';

/** Returns the visible records among `ids`, in no particular order. Without `ids`, returns all. */
export async function listRecords<Entity extends EntityName>(
  { query }: Reader,
  entity: Entity,
  ids?: Iterable<string>,
): Promise<Entities[Entity][]> {
  const allRecords = query.selectFrom(getRecordTable(entity)).select('record');
  const rows = await (ids ? allRecords.where('id', 'in', toSqlList(ids)) : allRecords).execute();
  return parseRecords(rows) as Entities[Entity][];
}

export async function findRecord<Entity extends EntityName>(
  reader: Reader,
  entity: Entity,
  id: string,
): Promise<Entities[Entity] | undefined> {
  return (await listRecords(reader, entity, [id]))[0];
}

/** Like `findRecord`, but rejects with `not_found`. */
export async function getRecord<Entity extends EntityName>(
  reader: Reader,
  entity: Entity,
  id: string,
): Promise<Entities[Entity]> {
  const record = await findRecord(reader, entity, id);
  if (!record) {
    throw new AppError('not_found', `No ${entity} has id ${id}.`);
  }
  return record;
}

export async function countPatientRecords(
  { query }: Reader,
  table: 'notes' | 'documents' | 'medicalPhotos',
  patientId: string,
): Promise<number> {
  const { count } = await query
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('patientId', '=', patientId)
    .executeTakeFirstOrThrow();
  return count;
}
