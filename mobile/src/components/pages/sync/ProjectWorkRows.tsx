import { formatCount, formatRecordName } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useSyncNow } from '../../../services/hooks';
import type { RecordEntry } from '../../../services/store/entry';
import { hasBlockedWork, type ProjectWork } from '../../../services/store/localWorkSelectors';
import { recordActions } from '../../../services/store/recordsSlice';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';

function RejectionRow({
  reason,
  entries,
}: {
  reason: string;
  entries: RecordEntry[];
}): ReactElement {
  const dispatch = useDispatch();
  const syncNow = useSyncNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [entry] = entries;
  const title =
    entry && entries.length === 1
      ? `${formatRecordName(entry.record)} refused`
      : `${formatCount(entries.length, 'change')} refused`;
  const retryEdits = (): void => {
    dispatch(recordActions.retryEdits(entries));
    void syncNow();
  };
  return (
    <>
      <ListRow
        icon="cancel"
        tone="danger"
        title={title}
        subtitle={reason}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Notice tone="danger" message={reason} />
          <AppText variant="secondary">
            Your work stays on this device until it is sent. Discarding it can’t be undone.
          </AppText>
          <Button label="Send again" onPress={retryEdits} />
          <Button
            label="Discard"
            variant="danger"
            onPress={() => dispatch(recordActions.discardEdits(entries))}
          />
        </Sheet>
      )}
    </>
  );
}

export function ProjectWorkRows({ work }: { work: ProjectWork }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const syncNow = useSyncNow();
  const {
    project,
    waitingChangeCount,
    waitingFileCount,
    conflictCount,
    rejectedEntries,
    failedUploads,
  } = work;
  const entriesByReason = groupBy(
    rejectedEntries,
    ({ pending }) => pending?.rejection?.message ?? '',
  );
  const retryUploads = (): void => {
    for (const entry of failedUploads) dispatch(recordActions.registerFile(entry));
    void syncNow();
  };

  if (hasBlockedWork(work)) {
    return (
      <RowGroup title={project.clientName}>
        <ListRow
          icon="delete-alert-outline"
          tone="warning"
          title="Project deleted"
          subtitle="Your unsent work is kept on this device"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={project.clientName}>
      {conflictCount > 0 && (
        <ListRow
          icon="call-split"
          tone="danger"
          title={formatCount(conflictCount, 'conflict')}
          subtitle="Both versions are kept until you choose"
          onPress={() => navigation.navigate('Conflicts', { projectId: project.id })}
        />
      )}
      {failedUploads.length > 0 && (
        <ListRow
          icon="cloud-alert-outline"
          tone="danger"
          title="Upload failed"
          subtitle={`${formatCount(failedUploads.length, 'file is', 'files are')} only on this device`}
          trailing={<Button label="Retry" variant="link" onPress={retryUploads} />}
        />
      )}
      {Object.entries(entriesByReason).map(([reason, entries]) => (
        <RejectionRow key={reason} reason={reason} entries={entries} />
      ))}
      {waitingChangeCount > 0 && (
        <ListRow
          icon="pencil-outline"
          tone="warning"
          title={`${formatCount(waitingChangeCount, 'change')} to send`}
        />
      )}
      {waitingFileCount > 0 && (
        <ListRow
          icon="image-outline"
          tone="warning"
          title={`${formatCount(waitingFileCount, 'file')} to upload`}
        />
      )}
    </RowGroup>
  );
}
