export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Calls `onChange` after each connectivity change. Returns the unsubscribe function. */
  subscribe: (onChange: () => void) => () => void;
}
