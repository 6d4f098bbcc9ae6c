import { formatCount } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useReplicaSelector, useSyncNow, useSyncStatus } from '../../../services/hooks';
import { hasBlockedWork, selectProjectWork } from '../../../services/store/localWorkSelectors';
import { Notice } from '../../common/Notice';

/** Shows the most urgent sync problem, or nothing. */
export function SyncNotice(): ReactElement | null {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { isOnline, isFirstSync, isSyncing, receivedRecordCount } = useSyncStatus();
  const { hasWriteFailure, syncFailure } = useReplicaSelector(({ activity }) => activity);
  const projectWork = useReplicaSelector(selectProjectWork);
  const blockedWork = projectWork.find(hasBlockedWork);
  const failedUploadCount = sumBy(projectWork, ({ failedUploads }) => failedUploads.length);
  const rejectedCount = sumBy(projectWork, ({ rejectedEntries }) => rejectedEntries.length);
  const reviewAction = { label: 'Review', onPress: () => navigation.navigate('Sync') };
  const retryAction = { label: 'Retry', onPress: () => void syncNow() };

  // `WriteFailureFrame` shows this failure, which also stops sync.
  if (hasWriteFailure) return null;
  if (blockedWork) {
    return (
      <Notice
        tone="warning"
        title={`${blockedWork.project.clientName} was deleted`}
        message="Your unsent work on it is kept on this device."
        action={{ label: 'Review', onPress: () => navigation.navigate('RecentlyDeleted') }}
      />
    );
  }
  if (failedUploadCount > 0)
    return (
      <Notice
        tone="danger"
        title="Upload failed"
        message={`${formatCount(failedUploadCount, 'file is', 'files are')} only on this device.`}
        action={reviewAction}
      />
    );
  if (rejectedCount > 0)
    return (
      <Notice
        tone="danger"
        title="Not synced"
        message={`The server refused ${formatCount(rejectedCount, 'change')}.`}
        action={reviewAction}
      />
    );
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-off-outline"
        message={
          isFirstSync
            ? 'You’re offline. Your company’s projects download when you reconnect.'
            : 'You’re offline. Your work is saved here and syncs when you reconnect.'
        }
      />
    );
  }
  if (syncFailure)
    return (
      <Notice
        tone="warning"
        title="Couldn’t sync"
        message={syncFailure.message}
        action={retryAction}
      />
    );
  if (isFirstSync && isSyncing)
    return (
      <Notice
        icon="cloud-download-outline"
        message={`Downloading your company’s projects: ${formatCount(receivedRecordCount, 'item')} so far.`}
      />
    );
  return null;
}
