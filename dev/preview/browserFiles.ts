import { AppError } from '../../src/domain/errors';
import type { FilePicker } from '../../src/services/platform/filePicker';
import type { Sharing } from '../../src/services/platform/sharing';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    if (file.size > maxByteCount) {
      throw new AppError('file_too_large', `The file exceeds maxByteCount=${maxByteCount}.`);
    }
    return { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
  },
};

/** Text goes to the clipboard, and a file is downloaded. */
export const browserSharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareFile({ name, mimeType, base64 }) {
    const href = `data:${mimeType};base64,${base64}`;
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  deleteSharedFiles: async () => {},
};
