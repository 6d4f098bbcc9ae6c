import {
  formatCalendarDate,
  formatSurveyContents,
  summarizeSurvey,
  type SurveyContent,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { EmptyState } from '../../common/EmptyState';
import { OptionSheet } from '../../common/OptionSheet';
import { Sheet } from '../../common/Sheet';

interface EarlierSurveySheetProps {
  /** From the earliest to the latest. */
  surveys: readonly SurveyContent[];
  surveyId: string | undefined;
  onChange: (surveyId: string | undefined) => void;
  onClose: () => void;
}

export function EarlierSurveySheet({
  surveys,
  surveyId,
  onChange,
  onClose,
}: EarlierSurveySheetProps): ReactElement {
  const units = useUnits();
  if (surveys.length === 0) {
    return (
      <Sheet title="Compare" onClose={onClose}>
        <EmptyState
          icon="compare-horizontal"
          title="No earlier survey"
          message="This is the first survey of this floor. On your next visit, open the project, tap New survey and choose a follow-up to see what moved."
        />
      </Sheet>
    );
  }
  const options = surveys
    .map((content) => ({
      value: content.survey.id,
      label: formatCalendarDate(content.survey.date),
      description: formatSurveyContents(summarizeSurvey(content, units)),
    }))
    .reverse();
  return (
    <OptionSheet
      title="Compare with"
      options={options}
      value={surveyId}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
