import { DAY_MS } from '../../domain/civilDates';
import { groupBy, indexById } from '../../domain/collections';
import { AppError, getErrorCode } from '../../domain/errors';
import { isDocument, type MediaRecord } from '../../domain/media';
import type { Transaction } from '../database/database';
import type { UploadQueue } from '../sync/uploadQueue';
import { downloadImage } from './mediaApi';
import {
  deleteDownloadedFiles,
  deleteEntityFiles,
  type DownloadState,
  type ImageKey,
  listFiles,
  type MediaFile,
} from './mediaFiles';
import { listMediaRecords, listPrefetchRecords, type RoundOwner } from './mediaRecords';
import type { MediaDependencies, MediaStorage } from './mediaStorage';

const RETENTION_MS = 7 * DAY_MS;
/** A prefetch stops under this amount of free space, which is left for the user's own work. */
const MIN_FREE_BYTE_COUNT = 200_000_000;

/**
 * Downloads, prefetches and purges images. It is registered as an upload queue so that the engine
 * runs it after each sync, apart from the uploads; it never counts as pending.
 */
export class MediaCache implements UploadQueue {
  readonly table = 'changes';

  constructor(
    private readonly dependencies: MediaDependencies,
    readonly storage: MediaStorage,
    private readonly getRoundOwner: () => RoundOwner | null,
  ) {}

  /** Returns the URI of an image, after downloading it if the device does not hold it. */
  async loadImage(key: ImageKey, signal?: AbortSignal): Promise<string> {
    const storedUri = await this.findStoredUri(key);
    if (storedUri) {
      return storedUri;
    }
    await this.downloadFile(key, 'cached', signal);
    const uri = await this.storage.findUri(key);
    if (!uri) {
      throw new AppError('not_found', `entityId ${key.entityId} was deleted during its download.`);
    }
    return uri;
  }

  async countPending(): Promise<number> {
    return 0;
  }

  /** Purges, then prefetches. What fails is tried again after the next sync. */
  async uploadPending(signal: AbortSignal): Promise<boolean> {
    const { database } = this.dependencies;
    const owner = this.getRoundOwner();
    const records = owner ? await database.read(reader => listPrefetchRecords(reader, owner)) : [];
    await database.write(transaction => this.purge(transaction, records));
    await this.storage.collectGarbage();
    await this.prefetch(records, signal);
    return true;
  }

  async requeueAfterRestore(): Promise<void> {}

  async eraseCache(): Promise<void> {
    await this.dependencies.database.write(deleteDownloadedFiles);
    await this.storage.collectGarbage();
  }

  private async downloadFile(
    key: ImageKey,
    state: DownloadState,
    signal?: AbortSignal,
  ): Promise<void> {
    const content = await downloadImage({ ...this.dependencies, signal }, key);
    await this.storage.storeDownload(key, content, state);
  }

  private async findStoredUri(key: ImageKey): Promise<string | null> {
    const uri = await this.storage.findUri(key);
    const canUseOriginal = uri === null && key.variant === 'thumbnail';
    return canUseOriginal ? this.storage.findUri({ ...key, variant: 'original' }) : uri;
  }

  private async purge(transaction: Transaction, keptRecords: MediaRecord[]): Promise<void> {
    const filesByEntity = groupBy(await listFiles(transaction), file => file.entityId);
    const visibleRecords = indexById(
      await listMediaRecords(transaction, [...filesByEntity.keys()]),
    );
    const keptIds = new Set(keptRecords.map(record => record.id));
    const oldestTimeMs = (await this.storage.readServerTime(transaction)) - RETENTION_MS;

    function isExpired({ entityId, state, transferredAtMs }: MediaFile): boolean {
      if (state === 'pending' || keptIds.has(entityId)) {
        return false;
      }
      const isDeleted = state === 'cached' && !visibleRecords.has(entityId);
      return isDeleted || state === 'prefetched' || (transferredAtMs ?? 0) <= oldestTimeMs;
    }

    // A document's pages go together, so its retention runs from the upload of the last one.
    const expiredIds = [...filesByEntity].flatMap(([id, files]) =>
      files.every(isExpired) ? [id] : [],
    );
    await deleteEntityFiles(transaction, expiredIds);
  }

  private async prefetch(records: MediaRecord[], signal: AbortSignal): Promise<void> {
    const { database, fileSystem } = this.dependencies;
    const files = (await database.read(listFiles)).filter(file => file.variant === 'original');
    const storedPages = new Set(files.map(file => `${file.entityId}/${file.pageNumber}`));
    const missingKeys = records
      .flatMap(listOriginalKeys)
      .filter(key => !storedPages.has(`${key.entityId}/${key.pageNumber}`));
    for (const key of missingKeys) {
      if (signal.aborted || (await fileSystem.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
        return;
      }
      const errorCode = await this.downloadFile(key, 'prefetched', signal).then(
        () => null,
        getErrorCode,
      );
      if (errorCode === 'network_error' || errorCode === 'timeout') {
        return;
      }
    }
  }
}

function listOriginalKeys(record: MediaRecord): ImageKey[] {
  return Array.from({ length: isDocument(record) ? record.pages : 1 }, (_, index) => ({
    entityId: record.id,
    pageNumber: index + 1,
    variant: 'original',
  }));
}
