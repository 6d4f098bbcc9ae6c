import type { ReactElement } from 'react';

import { SurveyContentLoader } from '../components/layout/SurveyContentLoader';
import { SurveyWorkspace } from '../components/pages/workspace/SurveyWorkspace';
import type { ScreenProps } from '../navigation/types';

export function SurveyScreen({ route, navigation }: ScreenProps<'Survey'>): ReactElement {
  const { projectId, surveyId, mode = 'plan', focusId } = route.params;
  return (
    <SurveyContentLoader projectId={projectId} surveyId={surveyId} title="Survey">
      {(content, projectContent) => (
        <SurveyWorkspace
          key={surveyId}
          projectContent={projectContent}
          content={content}
          mode={mode}
          focusId={focusId}
          onModeChange={(nextMode) => navigation.setParams({ mode: nextMode, focusId: undefined })}
        />
      )}
    </SurveyContentLoader>
  );
}
