import { LIMITS } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useReplicaSelector } from '../../../services/hooks';
import { selectDeletedProjects } from '../../../services/store/localWorkSelectors';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { Screen } from '../../layout/Screen';
import { DeletedProjectCard } from './DeletedProjectCard';

const RETENTION_MESSAGE = `A deleted project can be restored for ${LIMITS.deletedProjectDays} days. After that it is erased, with its photos and reports.`;

export function RecentlyDeletedPage(): ReactElement {
  const deletedProjects = useReplicaSelector(selectDeletedProjects);
  return (
    <Screen title="Recently deleted">
      {deletedProjects.length === 0 ? (
        <EmptyState
          icon="delete-empty-outline"
          title="No deleted projects"
          message={RETENTION_MESSAGE}
        />
      ) : (
        <Notice message={RETENTION_MESSAGE} />
      )}
      {deletedProjects.map((deletedProject) => (
        <DeletedProjectCard key={deletedProject.project.id} deletedProject={deletedProject} />
      ))}
    </Screen>
  );
}
