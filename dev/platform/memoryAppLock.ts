import type { AppLock, AuthenticationPrompt } from '../../src/services/platform/appLock';

interface Options {
  hasScreenLock?(): boolean;
  /** Stands in for the system prompt. */
  isOwnerRecognised?(prompt: AuthenticationPrompt): boolean;
}

/** By default, a device without a screen lock, on which the app never locks. */
export function createMemoryAppLock({
  hasScreenLock = () => false,
  isOwnerRecognised = () => false,
}: Options = {}): AppLock {
  return {
    isAvailable: async () => hasScreenLock(),
    authenticate: async prompt => isOwnerRecognised(prompt),
  };
}
