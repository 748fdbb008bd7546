export interface DocumentScanner {
  /**
   * Opens the platform's full-screen scanner, which detects edges and corrects the perspective.
   * Returns the URIs of temporary images, none if the user cancels, and rejects on a device without
   * a scanner. iOS ignores `maxPageCount`.
   */
  scanPages(maxPageCount: number): Promise<string[]>;
}
