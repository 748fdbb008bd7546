import type { ApiClient } from '../api/apiClient';
import type { Clock } from '../clock';
import type { Database, Reader } from '../database/database';
import { Mutex } from '../mutex';
import type { FileSystem, FormDataFile } from '../platform/fileSystem';
import type { ImageFile } from '../platform/imageProcessor';
import { storedSyncProgress } from '../sync/syncProgress';
import { detectFullStorage } from './imagePreparation';
import {
  type DownloadState,
  hasFile,
  type ImageKey,
  insertFiles,
  listFiles,
  type MediaFile,
} from './mediaFiles';

export interface MediaDependencies {
  api: ApiClient;
  clock: Clock;
  database: Database;
  fileSystem: FileSystem;
  workspaceName: string;
}

/**
 * The image files of one workspace. A file is written before its row is committed and deleted after
 * its row, so an interruption leaves at worst a file without a row, which `collectGarbage` deletes.
 */
export class MediaStorage {
  /** Keeps `collectGarbage` from running between the write of a file and the commit of its row. */
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: MediaDependencies) {}

  /** Copies `images` and passes their rows to `commit`. The sources stay, for another attempt. */
  importImages(
    entityId: string,
    images: readonly ImageFile[],
    commit: (files: MediaFile[]) => Promise<void>,
  ): Promise<void> {
    const { fileSystem } = this.dependencies;
    const files: MediaFile[] = [];
    return this.writeFiles(files, async () => {
      for (const [index, { uri, byteCount }] of images.entries()) {
        const key = { entityId, pageNumber: index + 1, variant: 'original' } as const;
        files.push({ ...key, state: 'pending', byteCount, transferredAtMs: null, errorCode: null });
        await fileSystem.importFile(uri, this.getFileName(key));
      }
      await commit(files);
    });
  }

  storeDownload(key: ImageKey, content: Uint8Array, state: DownloadState): Promise<void> {
    const { database, fileSystem } = this.dependencies;
    const writtenKeys: ImageKey[] = [];
    return this.writeFiles(writtenKeys, async () => {
      // A concurrent download may have stored the image, and a screen may be showing it.
      if (await this.findUri(key)) {
        return;
      }
      writtenKeys.push(key);
      await fileSystem.writeFile(this.getFileName(key), content);
      await database.write(async transaction => {
        const transferredAtMs = await this.readServerTime(transaction);
        const columns = { byteCount: content.length, transferredAtMs, errorCode: null };
        await insertFiles(transaction, [{ ...key, ...columns, state }]);
      });
    });
  }

  async findUri(key: ImageKey): Promise<string | null> {
    const { database, fileSystem } = this.dependencies;
    const isStored = await database.read(reader => hasFile(reader, key));
    return isStored ? fileSystem.findUri(this.getFileName(key)) : null;
  }

  findFormDataFile(key: ImageKey): Promise<FormDataFile | null> {
    return this.dependencies.fileSystem.findFormDataFile(this.getFileName(key));
  }

  /** Deletes this workspace's files that have no row. */
  collectGarbage(): Promise<void> {
    const { database, fileSystem, workspaceName } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const files = await database.read(listFiles);
      const knownNames = new Set(files.map(file => this.getFileName(file)));
      for (const fileName of await fileSystem.listFileNames()) {
        if (fileName.startsWith(`${workspaceName}_`) && !knownNames.has(fileName)) {
          await fileSystem.deleteFile(fileName);
        }
      }
    });
  }

  /** Returns the server's time at the last pull, so that a wrong device clock purges nothing. */
  async readServerTime(reader: Reader): Promise<number> {
    const { clockMeasurement } = await storedSyncProgress.read(reader);
    return clockMeasurement?.serverTimeMs ?? this.dependencies.clock.now();
  }

  private getFileName({ entityId, pageNumber, variant }: ImageKey): string {
    const extension = variant === 'scor' ? 'png' : 'jpg';
    return `${this.dependencies.workspaceName}_${entityId}_${pageNumber}_${variant}.${extension}`;
  }

  /** Runs `write`. If it fails, deletes the files that it has added to `writtenKeys`. */
  private writeFiles(writtenKeys: readonly ImageKey[], write: () => Promise<void>): Promise<void> {
    const { fileSystem } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      try {
        await detectFullStorage(fileSystem, write);
      } catch (error) {
        await Promise.allSettled(
          writtenKeys.map(key => fileSystem.deleteFile(this.getFileName(key))),
        );
        throw error;
      }
    });
  }
}
