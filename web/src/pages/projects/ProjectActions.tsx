import { LIMITS, type SeenVersions } from '@levelmark/core';
import { Button } from '@mantine/core';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { ActionMenu } from '../../components/common/ActionMenu';
import { confirmAction } from '../../components/common/confirmAction';
import { showErrorToast, showSuccessToast } from '../../components/common/toasts';
import { getErrorMessage } from '../../services/api/requestErrors';
import { useSaveProjectMutation } from '../../services/sync/projectSyncApi';
import { PROJECT_CONFLICT_MESSAGE, type VersionedProject } from './projectForm';
import { ProjectModal } from './ProjectModal';

interface ProjectActionsProps extends VersionedProject {
  seenVersions?: SeenVersions;
}

export function ProjectActions({
  project,
  version,
  seenVersions,
}: ProjectActionsProps): ReactElement {
  const [saveProject, request] = useSaveProjectMutation();
  // The form keeps the version on which it was opened, so that a later change is a conflict.
  const [edited, setEdited] = useState<VersionedProject>();

  async function setDeleted(deleted: boolean): Promise<void> {
    const { data, error } = await saveProject({
      project: { ...project, deleted },
      baseVersion: version,
      isRestore: !deleted,
      seenVersions,
    });
    if (error) showErrorToast(getErrorMessage(error));
    else if (data === 'conflict') showErrorToast(PROJECT_CONFLICT_MESSAGE);
    else showSuccessToast(deleted ? 'Project deleted' : 'Project restored');
  }

  function confirmDeletion(): void {
    confirmAction({
      title: `Delete ${project.clientName}?`,
      message: `It is removed from every phone, and its share links stop working. You can restore it for ${LIMITS.deletedProjectDays} days.`,
      confirmLabel: 'Delete',
      onConfirm: () => void setDeleted(true),
    });
  }

  if (project.deleted)
    return (
      <Button
        variant="default"
        aria-label={`Restore ${project.clientName}`}
        loading={request.isLoading}
        onClick={() => void setDeleted(false)}
      >
        Restore
      </Button>
    );

  return (
    <>
      <ActionMenu
        subject={project.clientName}
        actions={[
          {
            label: 'Edit or assign',
            icon: mdiPencilOutline,
            onSelect: () => setEdited({ project, version }),
          },
          {
            label: 'Delete',
            icon: mdiTrashCanOutline,
            isDestructive: true,
            onSelect: confirmDeletion,
          },
        ]}
      />
      {edited && <ProjectModal edited={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
