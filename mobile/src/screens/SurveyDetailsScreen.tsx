import type { ReactElement } from 'react';

import { SurveyContentLoader } from '../components/layout/SurveyContentLoader';
import { SurveyDetailsPage } from '../components/pages/surveyDetails/SurveyDetailsPage';
import type { ScreenProps } from '../navigation/types';

export function SurveyDetailsScreen({ route }: ScreenProps<'SurveyDetails'>): ReactElement {
  return (
    <SurveyContentLoader {...route.params} title="Survey details">
      {(content, projectContent) => (
        <SurveyDetailsPage content={content} projectContent={projectContent} />
      )}
    </SurveyContentLoader>
  );
}
