import { formatSurveyLabel } from '@levelmark/core';
import { Card, Group, NativeSelect, Stack } from '@mantine/core';
import {
  mdiChartLine,
  mdiDotsGrid,
  mdiFileDocumentOutline,
  mdiFlashOutline,
  mdiFloorPlan,
  mdiHomeOutline,
  mdiImageMultipleOutline,
  mdiTexture,
  mdiTrashCanOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { Outlet, useParams, useSearchParams } from 'react-router';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { PageHeader } from '../../components/layout/PageHeader';
import { ProjectsLinkButton } from '../../components/layout/ProjectsLinkButton';
import { SectionNav } from '../../components/layout/SectionNav';
import { useAppSelector } from '../../services/store';
import { usePullProjectQuery } from '../../services/sync/projectSyncApi';
import { selectProjectContent, selectSaveState } from '../../services/sync/selectors';
import { NotFoundPage } from '../NotFoundPage';
import { ProjectActions } from '../projects/ProjectActions';
import { ConflictNotice } from './conflicts/ConflictNotice';
import type { ProjectContext } from './projectContext';
import { SaveFailureNotice, SaveStatus } from './SaveStatus';

const POLLING_INTERVAL_MS = 15_000;

const TABS = [
  { path: 'overview', label: 'Overview', icon: mdiHomeOutline },
  { path: 'plan', label: 'Plan', icon: mdiFloorPlan },
  { path: 'readings', label: 'Readings', icon: mdiDotsGrid },
  { path: 'topo', label: 'Topo', icon: mdiTexture },
  { path: 'walls', label: 'Walls', icon: mdiChartLine },
  { path: 'cracks', label: 'Cracks', icon: mdiFlashOutline },
  { path: 'photos', label: 'Photos', icon: mdiImageMultipleOutline },
  { path: 'reports', label: 'Reports', icon: mdiFileDocumentOutline },
];

export function ProjectPage(): ReactElement {
  const { projectId = '' } = useParams();
  const [searchParams, setSearchParams] = useSearchParams();
  const pullQuery = usePullProjectQuery(projectId, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const projectContent = useAppSelector((state) => selectProjectContent(state, projectId));
  const version = useAppSelector(
    ({ sync }) => sync.storedRecords[projectId]?.[projectId]?.version ?? 0,
  );
  const saveState = useAppSelector(selectSaveState);

  if (pullQuery.currentData === 'missing' || projectContent?.project.isPurged)
    return <NotFoundPage />;
  if (!projectContent || !pullQuery.currentData)
    return <QueryPlaceholder query={pullQuery} subject="this project" />;

  const { project, surveys } = projectContent;
  const actions = <ProjectActions project={project} version={version} />;
  if (project.deleted)
    return (
      <Card>
        <EmptyState
          icon={mdiTrashCanOutline}
          title={`${project.clientName} was deleted`}
          description="Restore it to see its surveys and reports again."
          action={
            <Group gap="sm">
              {actions}
              <ProjectsLinkButton />
            </Group>
          }
        />
      </Card>
    );

  const content =
    surveys.find(({ survey }) => survey.id === searchParams.get('survey')) ?? surveys.at(-1);
  const surveyOptions = surveys
    .toReversed()
    .map(({ survey }) => ({ value: survey.id, label: formatSurveyLabel(survey) }));
  const context: ProjectContext = { projectContent, content };

  return (
    <Stack gap="sm">
      <PageHeader title={project.clientName} subtitle={project.address || 'No address'}>
        <SaveStatus saveState={saveState} />
        {content && (
          <NativeSelect
            aria-label="Survey"
            w={{ base: 216, sm: 240 }}
            data={surveyOptions}
            value={content.survey.id}
            onChange={(event) => setSearchParams({ survey: event.currentTarget.value })}
          />
        )}
        {actions}
      </PageHeader>
      <SaveFailureNotice />
      <ConflictNotice projectContent={projectContent} />
      <SectionNav label="Project" sections={TABS} />
      <Outlet key={content?.survey.id} context={context} />
      <UnsavedChangesGuard isActive={saveState !== 'saved'} />
    </Stack>
  );
}
