export interface Haptics {
  signalSnap: () => void;
  signalSuccess: () => void;
  signalError: () => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock: () => () => void;
}

export interface DeviceInfo {
  appVersion: string;
  /** The model and operating system, for support requests. */
  description: string;
}
