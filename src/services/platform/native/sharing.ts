import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';

/** react-native-share's Android file provider serves the cache directory. */
function getSharedDirectory(): string {
  return `${RNFS.CachesDirectoryPath}/shared`;
}

async function deleteSharedFiles(): Promise<void> {
  if (await RNFS.exists(getSharedDirectory())) {
    await RNFS.unlink(getSharedDirectory());
  }
}

export const sharing: Sharing = {
  deleteSharedFiles,

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file outlives the call: on Android, `open` resolves before the receiving app reads it.
  async shareFile({ name, mimeType, base64 }) {
    await deleteSharedFiles();
    await RNFS.mkdir(getSharedDirectory());
    const path = `${getSharedDirectory()}/${name}`;
    await RNFS.writeFile(path, base64, 'base64');
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
