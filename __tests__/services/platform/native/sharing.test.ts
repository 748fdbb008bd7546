import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { sharing } from '../../../../src/services/platform/native/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const file = { name: 'acts.xlsx', mimeType: 'application/zip', base64: 'AQID' };

beforeEach(() => jest.clearAllMocks());

test('shares a file from the cache directory, and accepts a cancellation', async () => {
  await sharing.shareFile(file);

  expect(RNFS.writeFile).toHaveBeenCalledWith('/cache/shared/acts.xlsx', 'AQID', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/acts.xlsx',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('deletes the previously shared file', async () => {
  await sharing.shareFile(file);

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/shared');
});

test('shares text without writing a file', async () => {
  await sharing.shareText('key');

  expect(Share.open).toHaveBeenCalledWith({ message: 'key', failOnCancel: false });
  expect(RNFS.writeFile).not.toHaveBeenCalled();
});
