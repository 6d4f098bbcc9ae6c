import { Card, Group } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { ProjectsLinkButton } from '../../components/layout/ProjectsLinkButton';
import { useAppSelector } from '../../services/store';
import { usePullProjectQuery } from '../../services/sync/projectSyncApi';
import { selectProjectContent } from '../../services/sync/selectors';
import { NotFoundPage } from '../NotFoundPage';
import { ProjectActions } from '../projects/ProjectActions';
import { ProjectView } from './ProjectView';

const POLLING_INTERVAL_MS = 15_000;

export function ProjectPage(): ReactElement {
  const { projectId = '' } = useParams();
  const pullQuery = usePullProjectQuery(projectId, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const projectContent = useAppSelector((state) => selectProjectContent(state, projectId));
  const version = useAppSelector(
    ({ sync }) => sync.storedRecords[projectId]?.[projectId]?.version ?? 0,
  );

  if (pullQuery.currentData === 'missing' || projectContent?.project.isPurged)
    return <NotFoundPage />;
  if (!projectContent || !pullQuery.currentData)
    return <QueryPlaceholder query={pullQuery} subject="this project" />;

  const { project } = projectContent;
  if (project.deleted)
    return (
      <Card>
        <EmptyState
          icon={mdiTrashCanOutline}
          title={`${project.clientName} was deleted`}
          description="Restore it to see its surveys and reports again."
          action={
            <Group gap="sm">
              <ProjectActions project={project} version={version} />
              <ProjectsLinkButton />
            </Group>
          }
        />
      </Card>
    );

  return <ProjectView key={projectId} projectContent={projectContent} projectVersion={version} />;
}
