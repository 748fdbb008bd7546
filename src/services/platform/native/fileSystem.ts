import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../fileSystem';

/** The gallery picker's copy keeps the format of the original. */
const IMAGE_FILE_NAME = /\.(jpe?g|png|hei[cf]|avif|webp|gif|bmp|tiff?|dng)$/i;

/** Android's manifest disables backups; iOS excludes this directory when it is created. */
function getMediaDirectory(): string {
  return `${Platform.OS === 'ios' ? RNFS.LibraryDirectoryPath : RNFS.DocumentDirectoryPath}/media`;
}

/** The iOS scanner writes to Documents, and Android's to a subdirectory of the cache. */
function getTemporaryDirectories(): string[] {
  return Platform.OS === 'ios'
    ? [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath, RNFS.DocumentDirectoryPath]
    : [RNFS.CachesDirectoryPath, `${RNFS.CachesDirectoryPath}/mlkit_docscan_ui_client`];
}

function getPath(fileName: string): string {
  return `${getMediaDirectory()}/${fileName}`;
}

async function listDirectory(directory: string): Promise<RNFS.ReadDirItem[]> {
  return (await RNFS.exists(directory)) ? RNFS.readDir(directory) : [];
}

async function deleteFile(fileName: string): Promise<void> {
  if (await RNFS.exists(getPath(fileName))) {
    await RNFS.unlink(getPath(fileName));
  }
}

/** Returns the path of `fileName` once it is free: on iOS, a copy fails if its target exists. */
async function prepareOutputPath(fileName: string): Promise<string> {
  await RNFS.mkdir(getMediaDirectory(), { NSURLIsExcludedFromBackupKey: true });
  await deleteFile(fileName);
  return getPath(fileName);
}

async function findUri(fileName: string): Promise<string | null> {
  return (await RNFS.exists(getPath(fileName))) ? `file://${getPath(fileName)}` : null;
}

export const fileSystem: FileSystem = {
  deleteFile,
  findUri,

  async importFile(sourceUri, fileName) {
    await RNFS.copyFile(sourceUri, await prepareOutputPath(fileName));
  },

  async writeFile(fileName, content) {
    await RNFS.writeFile(await prepareOutputPath(fileName), fromByteArray(content), 'base64');
  },

  async findFormDataFile(fileName) {
    const uri = await findUri(fileName);
    return uri === null ? null : { uri, name: fileName, type: 'image/jpeg' };
  },

  async listFileNames() {
    return (await listDirectory(getMediaDirectory())).map(entry => entry.name);
  },

  async deleteTemporaryImages() {
    const entries = (await Promise.all(getTemporaryDirectories().map(listDirectory))).flat();
    const images = entries.filter(entry => entry.isFile() && IMAGE_FILE_NAME.test(entry.name));
    await Promise.all(images.map(image => RNFS.unlink(image.path)));
  },

  async getFreeByteCount() {
    return (await RNFS.getFSInfo()).freeSpace;
  },
};
