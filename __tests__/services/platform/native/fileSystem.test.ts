import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { fileSystem } from '../../../../src/services/platform/native/fileSystem';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  LibraryDirectoryPath: '/library',
  TemporaryDirectoryPath: '/tmp',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

function mockFiles(...paths: string[]) {
  jest.mocked(RNFS.exists).mockImplementation(async path => paths.some(p => p.startsWith(path)));
  jest
    .mocked(RNFS.readDir)
    .mockImplementation(async directory =>
      paths
        .map(
          path => ({ path, name: path.split('/').pop(), isFile: () => true }) as RNFS.ReadDirItem,
        )
        .filter(entry => entry.path === `${directory}/${entry.name}`),
    );
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('imports into a directory that is excluded from backups', async () => {
  mockFiles();

  await fileSystem.importFile('file:///tmp/photo.jpg', 'a.jpg');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/library/media', { NSURLIsExcludedFromBackupKey: true });
  expect(RNFS.copyFile).toHaveBeenCalledWith('file:///tmp/photo.jpg', '/library/media/a.jpg');
});

test('writes bytes as base64', async () => {
  mockFiles();

  await fileSystem.writeFile('a.jpg', Uint8Array.of(0xff, 0xd8, 0xff));

  expect(RNFS.writeFile).toHaveBeenCalledWith('/library/media/a.jpg', '/9j/', 'base64');
});

test('finds an image after the storage root has moved', async () => {
  jest.replaceProperty(RNFS as { LibraryDirectoryPath: string }, 'LibraryDirectoryPath', '/moved');
  mockFiles('/moved/media/a.jpg');

  expect(await fileSystem.findUri('a.jpg')).toBe('file:///moved/media/a.jpg');
});

test('offers no upload for a missing file', async () => {
  mockFiles();

  expect(await fileSystem.findFormDataFile('a.jpg')).toBeNull();
});

test.each([
  ['ios', ['/tmp/photo.jpg', '/caches/resized.jpeg', '/documents/DOCUMENT_SCAN_0.jpg']],
  [
    'android',
    ['/caches/resized.JPEG', '/caches/picked.avif', '/caches/mlkit_docscan_ui_client/1.jpg'],
  ],
] as const)('deletes only the temporary images on %s', async (os, temporaryPaths) => {
  jest.replaceProperty(Platform, 'OS', os);
  mockFiles(
    ...temporaryPaths,
    '/documents/app.db',
    '/documents/media/a.jpg',
    '/library/media/a.jpg',
  );

  await fileSystem.deleteTemporaryImages();

  expect(jest.mocked(RNFS.unlink).mock.calls.flat()).toEqual(temporaryPaths);
});
