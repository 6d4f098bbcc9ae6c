import { noop } from 'es-toolkit';

import type { Unsubscribe } from '../adapters/monitors';
import { activityActions } from '../store/activitySlice';
import type { SyncContext } from './syncContext';
import type { SyncEngine } from './syncEngine';

const EDIT_DELAY_MS = 1000;
const SYNC_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface SyncScheduler {
  /** Syncs now, at an interval, on reconnect and on a change of foreground, until it is stopped. */
  start: () => void;
  stop: () => void;
  /** Syncs shortly. During a backoff the scheduled retry stands. */
  requestSync: () => void;
  /** Resolves when the records are exchanged or the attempt has failed. Files follow in the background. */
  syncNow: () => Promise<void>;
}

/** Doubles with each failure. The jitter spreads the devices that return after one outage. */
function getRetryDelayMs(failureCount: number): number {
  return (
    Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) *
    (1 - Math.random() / 4)
  );
}

export function createSyncScheduler(
  { adapters, replica: { store }, getNowMs }: SyncContext,
  engine: SyncEngine,
): SyncScheduler {
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  let isForeground = true;
  let timer: { handle: ReturnType<typeof setTimeout>; dueAt: number } | undefined;
  let syncFailureCount = 0;
  let uploadFailureCount = 0;

  function cancelTimer(): void {
    clearTimeout(timer?.handle);
    timer = undefined;
  }

  /** Keeps a timer that is due earlier. */
  function scheduleSync(delayMs: number): void {
    const dueAt = getNowMs() + delayMs;
    if (!isStarted || !isForeground || (timer && timer.dueAt <= dueAt)) return;
    cancelTimer();
    timer = { dueAt, handle: setTimeout(() => void syncNow(), delayMs) };
  }

  async function transferFiles(): Promise<void> {
    try {
      await engine.uploadFiles();
      uploadFailureCount = 0;
    } catch {
      uploadFailureCount += 1;
      scheduleSync(getRetryDelayMs(uploadFailureCount));
    }
    // A failed download is repeated after the next sync, or when its file is shown.
    await engine.downloadFiles().catch(noop);
  }

  async function syncNow(): Promise<void> {
    cancelTimer();
    try {
      await engine.syncRecords();
    } catch {
      syncFailureCount += 1;
      scheduleSync(getRetryDelayMs(syncFailureCount));
      return;
    }
    syncFailureCount = 0;
    scheduleSync(SYNC_INTERVAL_MS);
    if (isStarted) void transferFiles();
  }

  function handleNetworkChange(hasNetwork: boolean): void {
    const isReconnect =
      hasNetwork && (!store.getState().activity.hasNetwork || syncFailureCount > 0);
    store.dispatch(activityActions.setHasNetwork(hasNetwork));
    if (isReconnect) void syncNow();
  }

  function handleForegroundChange(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    // Leaving the foreground syncs too, so that the last edit is sent before the app is suspended.
    syncIfConnected();
  }

  function syncIfConnected(): void {
    if (store.getState().activity.hasNetwork) void syncNow();
  }

  return {
    syncNow,
    requestSync() {
      if (syncFailureCount === 0 && store.getState().activity.hasNetwork)
        scheduleSync(EDIT_DELAY_MS);
    },
    start() {
      if (isStarted) return;
      isStarted = true;
      // The app can have returned to the foreground while nothing was subscribed.
      isForeground = true;
      subscriptions = [
        adapters.networkMonitor.subscribe(handleNetworkChange),
        adapters.foregroundMonitor.subscribe(handleForegroundChange),
      ];
      syncIfConnected();
    },
    stop() {
      isStarted = false;
      cancelTimer();
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
  };
}
