import type { Position } from '../../domain/patientLocation';

export interface LocationFix extends Position {
  accuracyMeters: number;
}

export interface Geolocation {
  /** Tells whether access is granted, without prompting. */
  checkPermission(): Promise<boolean>;
  /** Prompts if the operating system still allows it, and tells whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Reports each fix, or null when none can be had, until the returned function is called. */
  watchPosition(listener: (fix: LocationFix | null) => void): () => void;
}
