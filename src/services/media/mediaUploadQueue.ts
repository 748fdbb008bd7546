import { AppError, getErrorCode } from '../../domain/errors';
import type { Reader, Transaction } from '../database/database';
import { Emitter } from '../emitter';
import type { UploadQueue } from '../sync/uploadQueue';
import { uploadPage } from './mediaApi';
import {
  countUploadableEntities,
  deleteEntityFiles,
  listEntitiesUploadedBefore,
  listUploadableFiles,
  type MediaFile,
  requeueUploadedFiles,
  updateFile,
} from './mediaFiles';
import { listMediaRecords } from './mediaRecords';
import type { MediaDependencies, MediaStorage } from './mediaStorage';

export interface UploadProgress {
  entityId: string;
  pageNumber: number;
  sentByteCount: number;
}

/** Uploads the pages captured on this device, one at a time. A failed page delays no other. */
export class MediaUploadQueue implements UploadQueue {
  readonly table = 'mediaFiles';
  readonly progressUpdates = new Emitter<void>();
  /** The page in flight. */
  progress: UploadProgress | null = null;

  constructor(
    private readonly dependencies: MediaDependencies,
    private readonly storage: MediaStorage,
  ) {}

  /** A document counts once: as a change until its record is sent, then as an upload. */
  countPending(reader: Reader): Promise<number> {
    return countUploadableEntities(reader);
  }

  async uploadPending(signal: AbortSignal): Promise<boolean> {
    await this.requeueLostUploads();
    let isComplete = true;
    for (const file of await this.dependencies.database.read(listUploadableFiles)) {
      try {
        await this.uploadFile(file, signal);
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (signal.aborted) {
          return false;
        }
        await this.recordFailure(file, errorCode);
        if (errorCode === 'network_error') {
          return false;
        }
        isComplete = false;
      } finally {
        this.setProgress(null);
      }
    }
    return isComplete;
  }

  requeueAfterRestore(transaction: Transaction): Promise<void> {
    return requeueUploadedFiles(transaction);
  }

  /** Captured images stay with the change queue. */
  async eraseCache(): Promise<void> {}

  /**
   * An upload does not advance the checkpoint, so a restore that loses nothing else gives no 410.
   * Such a record is still `local` after a pull that followed its last page.
   */
  private async requeueLostUploads(): Promise<void> {
    const { database } = this.dependencies;
    const records = await database.read(async reader => {
      const lastPullTimeMs = await this.storage.readServerTime(reader);
      return listMediaRecords(reader, await listEntitiesUploadedBefore(reader, lastPullTimeMs));
    });
    const lostIds = records.filter(record => record.uploadState === 'local').map(({ id }) => id);
    if (lostIds.length > 0) {
      await database.write(transaction => requeueUploadedFiles(transaction, lostIds));
    }
  }

  private async uploadFile(file: MediaFile, signal: AbortSignal): Promise<void> {
    const { entityId, pageNumber, byteCount } = file;
    const content = await this.storage.findFormDataFile(file);
    if (!content) {
      throw new AppError('file_missing', `Page ${pageNumber} of ${entityId} has no file.`);
    }
    const onUploadProgress = (fraction: number): void =>
      this.setProgress({ entityId, pageNumber, sentByteCount: fraction * byteCount });
    onUploadProgress(0);
    await uploadPage({ ...this.dependencies, signal, onUploadProgress }, file, content);
    await this.dependencies.database.write(async transaction => {
      const transferredAtMs = await this.storage.readServerTime(transaction);
      await updateFile(transaction, file, { state: 'uploaded', transferredAtMs, errorCode: null });
    });
  }

  private recordFailure(file: MediaFile, errorCode: string): Promise<void> {
    return this.dependencies.database.write(transaction =>
      // The author has deleted the record on another device.
      errorCode === 'record_deleted'
        ? deleteEntityFiles(transaction, [file.entityId])
        : updateFile(transaction, file, { errorCode }),
    );
  }

  private setProgress(progress: UploadProgress | null): void {
    this.progress = progress;
    this.progressUpdates.emit();
  }
}
