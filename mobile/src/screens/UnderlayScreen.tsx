import type { ReactElement } from 'react';

import { SurveyContentLoader } from '../components/layout/SurveyContentLoader';
import { UnderlayPage } from '../components/pages/underlay/UnderlayPage';
import type { ScreenProps } from '../navigation/types';

export function UnderlayScreen({ route }: ScreenProps<'Underlay'>): ReactElement {
  return (
    <SurveyContentLoader {...route.params} title="Underlay">
      {(content, projectContent) => (
        <UnderlayPage content={content} projectContent={projectContent} />
      )}
    </SurveyContentLoader>
  );
}
