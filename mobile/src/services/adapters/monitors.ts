export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `listener` on every change. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
