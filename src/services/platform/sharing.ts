export interface SharedFile {
  name: string;
  mimeType: string;
  base64: string;
}

/** The system's share sheet. Closing it without sharing is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that `shareFile` leaves for the receiving app to read. */
  deleteSharedFiles(): Promise<void>;
}
