import * as z from 'zod';
import { groupBy } from './collections';
import { type DeletionErrorCode, getDeletionError } from './deletion';
import type { Document, MedicalPhoto, Schemas } from './entities';
import { createTextSchema, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './inputSchemas';
import { normalizeSearchText } from './searchText';

export const MAX_PAGE_COUNT = 10;

export type DocumentType = Schemas['DocumentType'];
export type MediaRecord = Document | MedicalPhoto;

export const DOCUMENT_TYPES: readonly DocumentType[] = ['prescription', 'careAgreement', 'other'];

export const photoDetailsSchema = z.object({
  bodySite: createTextSchema(MAX_NAME_LENGTH).min(1, 'body_site_required'),
  comment: createTextSchema(MAX_NOTE_LENGTH),
});

export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

export interface BodySitePhotos {
  bodySite: string;
  /** Newest first. */
  photos: [MedicalPhoto, ...MedicalPhoto[]];
}

export function isDocument(record: MediaRecord): record is Document {
  return 'pages' in record;
}

export function getCaptureTime(record: MediaRecord): string {
  return isDocument(record) ? record.createdAt : record.takenAt;
}

export function sortNewestFirst<Item extends MediaRecord>(records: readonly Item[]): Item[] {
  const getTime = (record: Item): number => Date.parse(getCaptureTime(record));
  return [...records].sort((first, second) => getTime(second) - getTime(first));
}

/** Ignores case and accents, since colleagues type the same site differently. */
export function isSameBodySite(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

/** Groups one patient's photos, starting with the site that was photographed last. */
export function groupByBodySite(photos: readonly MedicalPhoto[]): BodySitePhotos[] {
  const groups = groupBy(sortNewestFirst(photos), photo => normalizeSearchText(photo.bodySite));
  return [...groups.values()].flatMap(([latest, ...older]) =>
    latest ? [{ bodySite: latest.bodySite, photos: [latest, ...older] }] : [],
  );
}

/** Returns what a nurse needs offline for one patient, among the records that can be downloaded. */
export function selectLatestMedia(records: readonly MediaRecord[]): MediaRecord[] {
  const available = sortNewestFirst(records.filter(record => record.uploadState !== 'local'));
  const prescriptions = available.filter(isDocument).filter(({ type }) => type === 'prescription');
  const sites = groupByBodySite(
    available.filter((record): record is MedicalPhoto => !isDocument(record)),
  );
  return [...prescriptions.slice(0, 1), ...sites.map(site => site.photos[0])];
}

export function getMediaDeletionError(
  { authorId, uploadState }: MediaRecord,
  practitionerId: string,
): DeletionErrorCode | null {
  return getDeletionError({ authorId, exportState: uploadState }, practitionerId);
}
