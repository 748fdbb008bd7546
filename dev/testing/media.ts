import { randomUUID } from 'node:crypto';
import type { Document, MedicalPhoto } from '../../src/domain/entities';
import { saveDocument, savePhoto } from '../../src/services/media/mediaCommands';
import type { ImageKey } from '../../src/services/media/mediaFiles';
import { getMediaCache } from '../../src/services/media/mediaQueues';
import type { ImageFile } from '../../src/services/platform/imageProcessor';
import type { BlobFileSystem } from '../platform/blobFileSystem';
import { flushPromises } from './manualClock';
import type { TestDevice } from './testDevice';
import type { TestPractice } from './testPractice';

export function getFileSystem(device: TestDevice): BlobFileSystem {
  return device.platform.fileSystem as BlobFileSystem;
}

export function createImage(device: TestDevice, text: string): ImageFile {
  const uri = getFileSystem(device).addTemporaryImage(new Blob([text]));
  return { uri, width: 1500, height: 2000, byteCount: text.length };
}

/** Saves a prescription whose pages hold `pageTexts`, lets the sync end, and returns its id. */
export async function captureDocument(device: TestDevice, pageTexts: string[]): Promise<string> {
  const { id: visitId, patientId } = device.practice.addVisit();
  const pages = pageTexts.map(text => createImage(device, text));
  const input = { patientId, visitId, type: 'prescription', pages } as const;
  const id = await saveDocument(device.workspace, input);
  await flushPromises();
  return id;
}

export async function capturePhoto(device: TestDevice): Promise<string> {
  const id = await savePhoto(device.workspace, {
    patientId: device.practice.patient.id,
    visitId: null,
    bodySite: 'Left leg',
    comment: '',
    image: createImage(device, 'photo'),
  });
  await flushPromises();
  return id;
}

export function loadImage(device: TestDevice, entityId: string, key: Partial<ImageKey> = {}) {
  const cache = getMediaCache(device.workspace);
  return cache.loadImage({ entityId, pageNumber: 1, variant: 'original', ...key });
}

/** Returns the text of the pages that the server holds for `entityId`, in page order. */
export function readServerPages({ server }: TestPractice, entityId: string): Promise<string[]> {
  const keys = [...server.media.pages.keys()].filter(key => key.startsWith(entityId)).sort();
  return Promise.all(keys.map(key => server.media.pages.get(key)!.text()));
}

function buildUploadedFields({ clock, colleague, patient }: TestPractice) {
  const id = randomUUID();
  return {
    id,
    rev: '0',
    updatedAt: new Date(clock.now()).toISOString(),
    updatedBy: colleague.id,
    authorId: colleague.id,
    patientId: patient.id,
    imageBlobRef: id,
    uploadState: 'uploaded' as const,
  };
}

/** Adds a photo that the colleague has uploaded. */
export function addPhoto(practice: TestPractice, fields: Partial<MedicalPhoto> = {}): MedicalPhoto {
  const common = buildUploadedFields(practice);
  const defaults = { visitId: null, bodySite: 'Left leg', comment: '', takenAt: common.updatedAt };
  practice.server.media.storePage(common.id, 1, new Blob(['photo']));
  return practice.server.records.save('medicalPhoto', { ...common, ...defaults, ...fields });
}

/** Adds a prescription that the colleague has uploaded. */
export function addDocument(practice: TestPractice, fields: Partial<Document> = {}): Document {
  const common = buildUploadedFields(practice);
  const record = practice.server.records.save('document', {
    ...common,
    visitId: randomUUID(),
    type: 'prescription',
    pages: 1,
    format: 'SCOR-PDF',
    createdAt: common.updatedAt,
    ...fields,
  });
  for (let pageNumber = 1; pageNumber <= record.pages; pageNumber++) {
    practice.server.media.storePage(record.id, pageNumber, new Blob([`page ${pageNumber}`]));
  }
  return record;
}
