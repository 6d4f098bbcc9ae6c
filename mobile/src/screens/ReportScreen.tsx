import type { ReactElement } from 'react';

import { ProjectContentLoader } from '../components/layout/ProjectContentLoader';
import { ReportPage } from '../components/pages/report/ReportPage';
import type { ScreenProps } from '../navigation/types';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return (
    <ProjectContentLoader projectId={route.params.projectId} title="Report">
      {(content) => <ReportPage content={content} />}
    </ProjectContentLoader>
  );
}
