import type { ProjectContent } from '@levelmark/core';
import { Stack } from '@mantine/core';
import {
  mdiChartLine,
  mdiDotsGrid,
  mdiFileDocumentOutline,
  mdiFlashOutline,
  mdiFloorPlan,
  mdiHomeOutline,
  mdiImageMultipleOutline,
  mdiTexture,
} from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { Outlet, useSearchParams } from 'react-router';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { SectionNav } from '../../components/layout/SectionNav';
import { useAppSelector } from '../../services/store';
import { selectSaveState } from '../../services/sync/selectors';
import { ConflictNotice } from './conflicts/ConflictNotice';
import type { ProjectContext } from './projectContext';
import { ProjectHeader } from './ProjectHeader';
import { SaveFailureNotice } from './SaveStatus';
import { useSiteFetch } from './useSiteFetch';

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

interface ProjectViewProps {
  projectContent: ProjectContent;
  projectVersion: number;
}

export function ProjectView({ projectContent, projectVersion }: ProjectViewProps): ReactElement {
  const [searchParams] = useSearchParams();
  const saveState = useAppSelector(selectSaveState);
  const siteFetch = useSiteFetch(projectContent);
  const [hasTabDraft, setHasTabDraft] = useState(false);
  const { surveys } = projectContent;
  const content =
    surveys.find(({ survey }) => survey.id === searchParams.get('survey')) ?? surveys.at(-1);
  const context: ProjectContext = {
    projectContent,
    projectVersion,
    content,
    siteFetch,
    setHasTabDraft,
  };

  return (
    <Stack gap="sm">
      <ProjectHeader
        projectContent={projectContent}
        projectVersion={projectVersion}
        content={content}
      />
      <SaveFailureNotice />
      <ConflictNotice projectContent={projectContent} />
      <SectionNav label="Project" sections={TABS} />
      <Outlet key={content?.survey.id} context={context} />
      <UnsavedChangesGuard isActive={saveState !== 'saved'} hasTabDraft={hasTabDraft} />
    </Stack>
  );
}
