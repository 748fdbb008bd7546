import { type DocumentPickerResponse, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { filePicker } from '../../../../src/services/platform/native/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-fs', () => ({ readFile: jest.fn(async () => 'AQID'), unlink: jest.fn() }));

function pickDocument(os: 'android' | 'ios', uri: string) {
  jest.replaceProperty(Platform, 'OS', os);
  const document = { uri, name: 'liste patients.csv', size: 3 } as DocumentPickerResponse;
  jest.mocked(pick).mockResolvedValue([document]);
}

beforeEach(() => jest.clearAllMocks());

test('returns the name and the bytes of the picked file', async () => {
  pickDocument('android', 'content://documents/primary%3Aliste.csv');

  const file = await filePicker.pickFile(3);

  expect(file).toEqual({ name: 'liste patients.csv', content: new Uint8Array([1, 2, 3]) });
  expect(RNFS.readFile).toHaveBeenCalledWith('content://documents/primary%3Aliste.csv', 'base64');
});

test('leaves the original file on Android', async () => {
  pickDocument('android', 'content://documents/1');

  await filePicker.pickFile(3);

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('deletes the temporary copy on iOS', async () => {
  pickDocument('ios', 'file:///tmp/liste%20patients.csv');

  await filePicker.pickFile(3);

  expect(RNFS.unlink).toHaveBeenCalledWith('file:///tmp/liste patients.csv');
});

test('refuses an oversized file without reading it', async () => {
  pickDocument('android', 'content://documents/1');

  await expect(filePicker.pickFile(2)).rejects.toMatchObject({ code: 'file_too_large' });
  expect(RNFS.readFile).not.toHaveBeenCalled();
});

test('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile(3)).toBeNull();
});
