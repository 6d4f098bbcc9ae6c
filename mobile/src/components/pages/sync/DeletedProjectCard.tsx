import { formatCount, LIMITS } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState, useTransition } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../services/api/requestErrors';
import { useMemberSession } from '../../../services/hooks';
import type { DeletedProject } from '../../../services/store/localWorkSelectors';
import {
  discardLocalWork,
  restoreProject,
  saveAsNewProject,
} from '../../../services/sync/deletedProjects';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Notice } from '../../common/Notice';
import { showErrorToast, showToast } from '../../common/toast';
import { useNowMs } from '../../common/useNowMs';
import { DeletionChip } from './DeletionChip';

function formatRemainingDays(deletedAt: number, nowMs: number): string {
  const elapsedDayCount = Math.floor((nowMs - deletedAt) / millisecondsInDay);
  return `${formatCount(clamp(LIMITS.deletedProjectDays - elapsedDayCount, 0, LIMITS.deletedProjectDays), 'day')} left`;
}

export function DeletedProjectCard({
  deletedProject,
}: {
  deletedProject: DeletedProject;
}): ReactElement {
  const {
    project,
    deletedAt = project.updatedAt,
    deletedBy,
    isPurged,
    hasBlockedWork,
  } = deletedProject;
  const session = useMemberSession();
  const nowMs = useNowMs();
  const [isBusy, startTransition] = useTransition();
  const [isConfirming, setIsConfirming] = useState(false);

  function runAction(action: () => unknown, successMessage: string): void {
    startTransition(async () => {
      try {
        await action();
        showToast(successMessage);
      } catch (error) {
        showErrorToast(getErrorMessage(error));
      }
    });
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="title">
          {project.clientName}
        </AppText>
        {project.address !== '' && <AppText variant="secondary">{project.address}</AppText>}
      </View>
      <ChipRow>
        {isPurged ? (
          <Chip tone="danger" label="Permanently deleted" />
        ) : (
          <Chip icon="clock-outline" label={formatRemainingDays(deletedAt, nowMs)} />
        )}
        <DeletionChip deletedAt={deletedAt} deletedBy={deletedBy} />
      </ChipRow>
      {hasBlockedWork && (
        <Notice
          tone="warning"
          title="Unsent work on this device"
          message={
            isPurged
              ? 'The server no longer has this project. Save what is here as a new one.'
              : 'Restore the project and your work syncs to it.'
          }
        />
      )}
      {isPurged ? (
        <Button
          label="Save as new project"
          icon="content-copy"
          isLoading={isBusy}
          onPress={() =>
            runAction(() => saveAsNewProject(session, project), 'Saved as a new project')
          }
        />
      ) : (
        <Button
          label="Restore"
          icon="restore"
          variant={hasBlockedWork ? 'primary' : 'tinted'}
          onPress={() => runAction(() => restoreProject(session, project), 'Project restored')}
        />
      )}
      {hasBlockedWork && (
        <Button
          label="Discard my unsent work"
          variant="link"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Discard your unsent work?"
          message={`The changes and photos for ${project.clientName} that are only on this device are erased. This can’t be undone.`}
          confirmLabel="Discard"
          isDestructive
          onConfirm={() =>
            runAction(() => discardLocalWork(session, project.id), 'Unsent work discarded')
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
