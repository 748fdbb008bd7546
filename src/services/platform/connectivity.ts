export interface Connectivity {
  /**
   * Calls `listener` whenever the network changes, and returns the unsubscribe function.
   * An event is only a prompt to sync: request outcomes decide whether the app is offline.
   */
  subscribe(listener: () => void): () => void;
}
