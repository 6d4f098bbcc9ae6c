import type { ReactElement } from 'react';

import { ProjectContentLoader } from '../components/layout/ProjectContentLoader';
import { ConflictsPage } from '../components/pages/sync/ConflictsPage';
import type { ScreenProps } from '../navigation/types';

export function ConflictsScreen({ route }: ScreenProps<'Conflicts'>): ReactElement {
  return (
    <ProjectContentLoader projectId={route.params.projectId} title="Conflicts">
      {(content) => <ConflictsPage content={content} />}
    </ProjectContentLoader>
  );
}
