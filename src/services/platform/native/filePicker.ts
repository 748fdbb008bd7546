import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { AppError } from '../../../domain/errors';
import type { FilePicker } from '../filePicker';

/** Accepts every type, because providers label CSV files inconsistently. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // iOS returns the percent-encoded URL of a copy; Android, the content URI of the original.
    const isCopy = Platform.OS === 'ios';
    const path = isCopy ? decodeURIComponent(document.uri) : document.uri;
    try {
      if ((document.size ?? 0) > maxByteCount) {
        throw new AppError('file_too_large', `The file exceeds maxByteCount=${maxByteCount}.`);
      }
      const content = toByteArray(await RNFS.readFile(path, 'base64'));
      return { name: document.name ?? '', content };
    } finally {
      if (isCopy) {
        await RNFS.unlink(path);
      }
    }
  },
};
