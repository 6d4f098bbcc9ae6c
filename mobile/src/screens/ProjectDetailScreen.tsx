import type { ReactElement } from 'react';

import { ProjectContentLoader } from '../components/layout/ProjectContentLoader';
import { ProjectDetailPage } from '../components/pages/projectDetail/ProjectDetailPage';
import type { ScreenProps } from '../navigation/types';

export function ProjectDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  return (
    <ProjectContentLoader projectId={route.params.projectId} title="Project">
      {(content) => <ProjectDetailPage content={content} onDeleted={() => navigation.goBack()} />}
    </ProjectContentLoader>
  );
}
