export interface PickedFile {
  name: string;
  content: Uint8Array;
}

export interface FilePicker {
  /**
   * Returns the file that the user picks, or null if she cancels. Rejects with `file_too_large`,
   * without reading it, if the file exceeds `maxByteCount`.
   */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
