import type { FileSystem } from '../../src/services/platform/fileSystem';

const FREE_BYTE_COUNT = 8_000_000_000;

/** The subset of Map that IndexedDB can also provide. */
export interface BlobStore {
  get(fileName: string): Blob | undefined | Promise<Blob | undefined>;
  set(fileName: string, content: Blob): unknown;
  delete(fileName: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export interface BlobFileSystemOptions {
  store?: BlobStore;
  createUri?(content: Blob, fileName: string): string;
  isFull?(): boolean;
}

export interface BlobFileSystem extends FileSystem {
  /** The images that the other fakes produce, by URI. */
  temporaryImages: Map<string, Blob>;
  addTemporaryImage(content: Blob): string;
  readTemporaryImage(uri: string): Blob;
}

/** A file system over blobs, in memory by default. It runs in a browser, in Jest and in Node. */
export function createBlobFileSystem({
  store = new Map<string, Blob>(),
  createUri = (_content, fileName) => `memory:///${fileName}`,
  isFull = () => false,
}: BlobFileSystemOptions = {}): BlobFileSystem {
  const temporaryImages = new Map<string, Blob>();
  let temporaryImageCount = 0;

  function readTemporaryImage(uri: string): Blob {
    const content = temporaryImages.get(uri);
    if (!content) {
      throw new Error(`ENOENT: no temporary image at uri=${uri}`);
    }
    return content;
  }

  async function storeBlob(fileName: string, content: Blob): Promise<void> {
    if (isFull()) {
      throw new Error('ENOSPC: no space left on device');
    }
    await store.set(fileName, content);
  }

  return {
    temporaryImages,
    readTemporaryImage,
    addTemporaryImage(content) {
      temporaryImageCount += 1;
      const uri = createUri(content, `temporary-${temporaryImageCount}.jpg`);
      temporaryImages.set(uri, content);
      return uri;
    },
    importFile: async (sourceUri, fileName) => storeBlob(fileName, readTemporaryImage(sourceUri)),
    writeFile: (fileName, content) => storeBlob(fileName, new Blob([content.slice()])),
    async findUri(fileName) {
      const content = await store.get(fileName);
      return content ? createUri(content, fileName) : null;
    },
    findFormDataFile: async fileName => (await store.get(fileName)) ?? null,
    listFileNames: async () => [...(await store.keys())],
    async deleteFile(fileName) {
      await store.delete(fileName);
    },
    deleteTemporaryImages: async () => temporaryImages.clear(),
    getFreeByteCount: async () => (isFull() ? 0 : FREE_BYTE_COUNT),
  };
}
