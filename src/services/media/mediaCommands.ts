import { v4 as generateUuid } from 'uuid';
import { AppError } from '../../domain/errors';
import { parseInput } from '../../domain/inputSchemas';
import {
  type DocumentType,
  getMediaDeletionError,
  isDocument,
  MAX_PAGE_COUNT,
  type PhotoDetails,
  photoDetailsSchema,
} from '../../domain/media';
import type { ActionContext } from '../actions/action';
import { createRecord, deleteRecord } from '../actions/edits';
import type { ImageFile } from '../platform/imageProcessor';
import type { Workspace } from '../session/workspace';
import { deleteEntityFiles, insertFiles } from './mediaFiles';
import { getMediaCache } from './mediaQueues';
import { listMediaRecords } from './mediaRecords';

// Unlike actions, these also touch files. Their images come from `fitToUploadLimits`.

export interface DocumentInput {
  patientId: string;
  visitId: string;
  type: DocumentType;
  pages: readonly ImageFile[];
}

export interface PhotoInput extends PhotoDetails {
  patientId: string;
  visitId: string | null;
  image: ImageFile;
}

interface CommonFields {
  id: string;
  authorId: string;
  imageBlobRef: string;
  uploadState: 'local';
}

/** Returns the id of the new document. */
export async function saveDocument(workspace: Workspace, input: DocumentInput): Promise<string> {
  const { pages, ...fields } = input;
  if (pages.length < 1 || pages.length > MAX_PAGE_COUNT) {
    throw new AppError(
      'invalid_input',
      `pages has ${pages.length} items, not 1-${MAX_PAGE_COUNT}.`,
    );
  }
  return saveMedia(workspace, pages, (context, commonFields) =>
    createRecord(context, 'document', {
      ...fields,
      ...commonFields,
      pages: pages.length,
      format: 'SCOR-PDF',
      createdAt: context.now,
    }),
  );
}

/** Returns the id of the new photo. */
export async function savePhoto(workspace: Workspace, input: PhotoInput): Promise<string> {
  const { patientId, visitId, image } = input;
  const fields = { ...parseInput(photoDetailsSchema, input), patientId, visitId };
  return saveMedia(workspace, [image], (context, commonFields) =>
    createRecord(context, 'medicalPhoto', { ...fields, ...commonFields, takenAt: context.now }),
  );
}

/** Deletes a document or photo with its files, or the files of a record that no longer exists. */
export async function deleteMedia(workspace: Workspace, entityId: string): Promise<void> {
  await workspace.runAction(async context => {
    const [record] = await listMediaRecords(context.transaction, [entityId]);
    if (record) {
      const errorCode = getMediaDeletionError(record, context.member.practitioner.id);
      if (errorCode) {
        throw new AppError(errorCode, `Record ${entityId} cannot be deleted: ${errorCode}.`);
      }
      await deleteRecord(context, isDocument(record) ? 'document' : 'medicalPhoto', entityId);
    }
    await deleteEntityFiles(context.transaction, [entityId]);
  }, undefined);
  await getMediaCache(workspace).storage.collectGarbage();
}

async function saveMedia(
  workspace: Workspace,
  images: readonly ImageFile[],
  createMediaRecord: (context: ActionContext, commonFields: CommonFields) => Promise<unknown>,
): Promise<string> {
  const id = generateUuid();
  await getMediaCache(workspace).storage.importImages(id, images, files =>
    workspace.runAction(async context => {
      const authorId = context.member.practitioner.id;
      await createMediaRecord(context, { id, authorId, imageBlobRef: id, uploadState: 'local' });
      await insertFiles(context.transaction, files);
    }, undefined),
  );
  return id;
}
