import { type SelectQueryBuilder, sql } from 'kysely';
import type { Reader, Transaction } from '../database/database';
import { toSqlList } from '../database/json';
import type { Tables } from '../database/tables';

export interface ImageKey {
  /** The id of a document or photo. */
  entityId: string;
  /** From 1. A photo has a single page. */
  pageNumber: number;
  /** The server derives `scor`, the black-and-white page, and `thumbnail` from the original. */
  variant: 'original' | 'scor' | 'thumbnail';
}

/** A `cached` file was downloaded for a screen, and a `prefetched` one for the next rounds. */
export type DownloadState = 'cached' | 'prefetched';

const DOWNLOAD_STATES: readonly MediaFile['state'][] = ['cached', 'prefetched'];

/** A row of the `mediaFiles` table. A file without a row is garbage. */
export interface MediaFile extends ImageKey {
  /** `pending` and `uploaded` files were captured on this device. */
  state: 'pending' | 'uploaded' | DownloadState;
  byteCount: number;
  /** The server's time at the upload or download, from which the retention runs. */
  transferredAtMs: number | null;
  /** Why the last upload attempt failed. */
  errorCode: string | null;
}

export function isDownloaded(file: MediaFile): boolean {
  return DOWNLOAD_STATES.includes(file.state);
}

export function listFiles({ query }: Reader): Promise<MediaFile[]> {
  return query
    .selectFrom('mediaFiles')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
}

export async function hasFile({ query }: Reader, key: ImageKey): Promise<boolean> {
  const { entityId, pageNumber, variant } = key;
  const row = await query
    .selectFrom('mediaFiles')
    .select('state')
    .where(({ and }) => and({ entityId, pageNumber, variant }))
    .executeTakeFirst();
  return row !== undefined;
}

/** A page waits while the creation of its record is queued or refused. */
function selectUploadableFiles({ query }: Reader): SelectQueryBuilder<Tables, 'mediaFiles', {}> {
  const queuedIds = query
    .selectFrom('changes')
    .select('changes.entityId')
    .where('changes.state', 'in', ['pending', 'rejected']);
  return query
    .selectFrom('mediaFiles')
    .where('state', '=', 'pending')
    .where('entityId', 'not in', queuedIds);
}

/** Returns the pages in capture order, except that those which failed come last. */
export function listUploadableFiles(reader: Reader): Promise<MediaFile[]> {
  return selectUploadableFiles(reader)
    .selectAll()
    .orderBy(sql`errorCode is not null`)
    .orderBy(sql`rowid`)
    .execute();
}

export async function countUploadableEntities(reader: Reader): Promise<number> {
  const { count } = await selectUploadableFiles(reader)
    .select(({ fn }) => fn.count<number>('entityId').distinct().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Leaves an existing row as it is, so that a download never replaces a pending upload's row. */
export async function insertFiles(
  { query, changedTables }: Transaction,
  files: readonly MediaFile[],
): Promise<void> {
  await query.insertInto('mediaFiles').orIgnore().values(files).execute();
  changedTables.add('mediaFiles');
}

export async function updateFile(
  { query, changedTables }: Transaction,
  { entityId, pageNumber, variant }: ImageKey,
  columns: Partial<MediaFile>,
): Promise<void> {
  await query
    .updateTable('mediaFiles')
    .set(columns)
    .where(({ and }) => and({ entityId, pageNumber, variant }))
    .execute();
  changedTables.add('mediaFiles');
}

/** Returns the ids of the records whose pages were all uploaded before `timeMs`. */
export async function listEntitiesUploadedBefore(
  { query }: Reader,
  timeMs: number,
): Promise<string[]> {
  const rows = await query
    .selectFrom('mediaFiles')
    .select('entityId')
    .where('state', 'in', ['pending', 'uploaded'])
    .groupBy('entityId')
    .having(sql<boolean>`min(state = 'uploaded' and transferredAtMs < ${timeMs})`)
    .execute();
  return rows.map(row => row.entityId);
}

/** Without `entityIds`, it applies to every record. */
export async function requeueUploadedFiles(
  { query, changedTables }: Transaction,
  entityIds?: readonly string[],
): Promise<void> {
  await query
    .updateTable('mediaFiles')
    .set({ state: 'pending', transferredAtMs: null })
    .where('state', '=', 'uploaded')
    .$if(entityIds !== undefined, update => update.where('entityId', 'in', toSqlList(entityIds!)))
    .execute();
  changedTables.add('mediaFiles');
}

export async function deleteEntityFiles(
  { query, changedTables }: Transaction,
  entityIds: readonly string[],
): Promise<void> {
  if (entityIds.length > 0) {
    await query.deleteFrom('mediaFiles').where('entityId', 'in', toSqlList(entityIds)).execute();
    changedTables.add('mediaFiles');
  }
}

export async function deleteDownloadedFiles({ query, changedTables }: Transaction): Promise<void> {
  await query.deleteFrom('mediaFiles').where('state', 'in', DOWNLOAD_STATES).execute();
  changedTables.add('mediaFiles');
}
