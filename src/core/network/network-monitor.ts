export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state and after each change. Returns the
   * function that unsubscribes.
   */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}
