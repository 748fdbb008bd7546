import Scanner from 'react-native-document-scanner-plugin';
import { documentScanner } from '../../../../src/services/platform/native/documentScanner';

jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));

test('returns the pages scanned within the page limit', async () => {
  jest.mocked(Scanner.scanDocument).mockResolvedValue({ scannedImages: ['file:///1.jpg'] });

  expect(await documentScanner.scanPages(3)).toEqual(['file:///1.jpg']);
  expect(Scanner.scanDocument).toHaveBeenCalledWith({ maxNumDocuments: 3 });
});

test('returns no page when the user cancels', async () => {
  jest.mocked(Scanner.scanDocument).mockResolvedValue({});

  expect(await documentScanner.scanPages(3)).toEqual([]);
});
