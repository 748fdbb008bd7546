import { groupBy, indexById } from '../../domain/collections';
import { type Document, getPatientName, type MedicalPhoto } from '../../domain/entities';
import {
  type BodySitePhotos,
  groupByBodySite,
  isDocument,
  type MediaRecord,
  sortNewestFirst,
} from '../../domain/media';
import { listChanges } from '../../services/database/repositories/changes';
import { listRecords } from '../../services/database/repositories/records';
import {
  type ImageKey,
  isDownloaded,
  listFiles,
  type MediaFile,
} from '../../services/media/mediaFiles';
import { getMediaCache } from '../../services/media/mediaQueues';
import { listMediaRecords, listPatientMediaRecords } from '../../services/media/mediaRecords';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';
import { defineRequest, serverApi } from '../serverApi';

export interface PatientMedia {
  /** Newest first. */
  documents: Document[];
  sites: BodySitePhotos[];
}

/** A document or photo with at least one page to upload. */
export interface Upload {
  id: string;
  /** Null if the user has discarded the record after the server refused it. */
  record: MediaRecord | null;
  patientName: string | null;
  pages: MediaFile[];
}

async function readPatientMedia(
  { reader }: QueryContext,
  patientId: string,
): Promise<PatientMedia> {
  const records = await listPatientMediaRecords(reader, [patientId]);
  return {
    documents: sortNewestFirst(records.filter(isDocument)),
    sites: groupByBodySite(records.filter((record): record is MedicalPhoto => !isDocument(record))),
  };
}

async function readUploads({ reader }: QueryContext): Promise<Upload[]> {
  const capturedFiles = (await listFiles(reader)).filter(file => !isDownloaded(file));
  const pagesById = groupBy(capturedFiles, file => file.entityId);
  // Sync Status already lists these as refused changes.
  const rejectedChanges = await listChanges(reader, { states: ['rejected'] });
  rejectedChanges.forEach(change => pagesById.delete(change.entityId));
  const uploads = [...pagesById].filter(([, pages]) =>
    pages.some(page => page.state === 'pending'),
  );
  const records = indexById(await listMediaRecords(reader, [...pagesById.keys()]));
  const patientIds = [...records.values()].map(record => record.patientId);
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  return uploads.map(([id, pages]) => {
    const record = records.get(id) ?? null;
    const patient = patients.get(record?.patientId ?? '');
    return { id, record, pages, patientName: patient ? getPatientName(patient) : null };
  });
}

const RECORD_TABLES = ['documents', 'medicalPhotos'] as const;

export const { useGetPatientMediaQuery, useGetUploadsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getPatientMedia: build.query(defineQuery(RECORD_TABLES, readPatientMedia)),
    getUploads: build.query(
      defineQuery([...RECORD_TABLES, 'changes', 'mediaFiles', 'patients'], readUploads),
    ),
  }),
});

export const { useLoadImageQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Resolves to the URI of a local file. */
    loadImage: build.query<string, ImageKey>({
      ...defineRequest(({ session }, key: ImageKey) =>
        getMediaCache(session.getWorkspace()).loadImage(key),
      ),
      // The purge can delete the file before the image is shown again.
      keepUnusedDataFor: 0,
    }),
  }),
});
