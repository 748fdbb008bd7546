/** A file as `FormData.append` takes it: React Native streams a descriptor from the disk. */
export type FormDataFile = Blob | { uri: string; name: string; type: string };

/**
 * One flat directory of images, private to the app and excluded from backups. Callers store file
 * names, never URIs, because iOS moves the directory when the app is updated.
 */
export interface FileSystem {
  /** Copies the temporary image `sourceUri`, replacing any file called `fileName`. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  writeFile(fileName: string, content: Uint8Array): Promise<void>;
  /** Returns a URI that `Image` can display, or null if the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  /** Returns the JPEG `fileName` for a multipart request, or null if it does not exist. */
  findFormDataFile(fileName: string): Promise<FormDataFile | null>;
  listFileNames(): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes every image left by the camera, the scanner, the gallery or the image processor. */
  deleteTemporaryImages(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
