export interface CameraPermission {
  /** Tells whether access is granted, without prompting. */
  check(): Promise<boolean>;
  /** Prompts if the operating system still allows it, and tells whether access is granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}
