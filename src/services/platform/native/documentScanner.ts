import Scanner from 'react-native-document-scanner-plugin';
import type { DocumentScanner } from '../documentScanner';

export const documentScanner: DocumentScanner = {
  async scanPages(maxPageCount) {
    const { scannedImages } = await Scanner.scanDocument({ maxNumDocuments: maxPageCount });
    return scannedImages ?? [];
  },
};
