import { listCracks, type SurveyContent } from '@levelmark/core';
import type { ReactElement } from 'react';

import { EmptyState } from '../../common/EmptyState';
import { CrackCard } from './CrackCard';
import { SurveyGroupedList } from './SurveyGroupedList';

export function CrackList({ surveys }: { surveys: readonly SurveyContent[] }): ReactElement {
  return (
    <SurveyGroupedList
      surveys={[...surveys].reverse()}
      listItems={({ planItems }) => listCracks(planItems)}
      renderCard={(crack, content) => (
        <CrackCard crack={crack} content={content} surveys={surveys} />
      )}
      emptyState={
        <EmptyState
          icon="flash-outline"
          title="No cracks marked"
          message="Open a survey’s plan, choose Crack and trace it with your finger."
        />
      }
    />
  );
}
