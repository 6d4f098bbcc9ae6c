import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useReplicaSelector, useSyncNow } from '../../../services/hooks';
import { WRITE_FAILURE_MESSAGE } from '../../../services/storage/replica';
import {
  hasBlockedWork,
  type ProjectWork,
  selectProjectWork,
} from '../../../services/store/localWorkSelectors';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Screen } from '../../layout/Screen';
import { ProjectWorkRows } from './ProjectWorkRows';
import { SyncStatusCard } from './SyncStatusCard';

/** The conflicts of a deleted project need no decision unless it is restored. */
function isListed(work: ProjectWork): boolean {
  return !work.isDeleted || hasBlockedWork(work) || work.conflictCount === 0;
}

function needsDecision({ conflictCount, rejectedEntries, failedUploads }: ProjectWork): boolean {
  return conflictCount + rejectedEntries.length + failedUploads.length > 0;
}

export function SyncPage(): ReactElement {
  const syncNow = useSyncNow();
  const { isSyncing, syncFailure, hasWriteFailure } = useReplicaSelector(
    ({ activity }) => activity,
  );
  const projectWork = useReplicaSelector(selectProjectWork).filter(isListed);
  const serverMessage = syncFailure?.isConnectionError ? undefined : syncFailure?.message;
  const failureMessage = hasWriteFailure ? WRITE_FAILURE_MESSAGE : serverMessage;
  return (
    <Screen
      title="Sync"
      footer={
        <Button label="Sync now" icon="sync" isLoading={isSyncing} onPress={() => void syncNow()} />
      }
    >
      <SyncStatusCard
        needsAttention={failureMessage !== undefined || projectWork.some(needsDecision)}
      />
      {failureMessage !== undefined && (
        <Notice tone="danger" title="Couldn’t sync" message={failureMessage} />
      )}
      {projectWork.map((work) => (
        <ProjectWorkRows key={work.project.id} work={work} />
      ))}
      <AppText variant="secondary" style={styles.note}>
        Your work is saved on this device first, and syncs by itself while the app is open and
        connected.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.lg, textAlign: 'center' } });
