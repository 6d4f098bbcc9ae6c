import type { ReactElement } from 'react';

import { ProjectContentLoader } from '../components/layout/ProjectContentLoader';
import { SiteConditionsPage } from '../components/pages/siteConditions/SiteConditionsPage';
import type { ScreenProps } from '../navigation/types';

export function SiteConditionsScreen({ route }: ScreenProps<'SiteConditions'>): ReactElement {
  return (
    <ProjectContentLoader {...route.params} title="Site conditions">
      {(content) => <SiteConditionsPage content={content} />}
    </ProjectContentLoader>
  );
}
