import { formatCount, formatElapsedTime } from '@levelmark/core';

import { useSyncStatus } from '../../../services/hooks';
import { useNowMs } from '../../common/useNowMs';

/** Returns the sync state in a few words. */
export function useSyncSummary(): string {
  const { isOnline, isSyncing, pendingCount, lastSyncedAt } = useSyncStatus();
  const nowMs = useNowMs();
  if (!isOnline) return 'Offline';
  if (pendingCount > 0)
    return isSyncing ? 'Syncing' : `${formatCount(pendingCount, 'change')} waiting`;
  return lastSyncedAt === undefined
    ? 'Not synced yet'
    : `Synced ${formatElapsedTime(lastSyncedAt, nowMs)}`;
}
