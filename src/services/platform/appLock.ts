export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

/** The device's own check of its owner, by biometrics or passcode. It needs no network. */
export interface AppLock {
  /** False when the device has no screen lock that the app can use. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false when the user cancels or is not recognised. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
}
