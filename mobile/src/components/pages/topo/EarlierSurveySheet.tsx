import {
  formatCalendarDate,
  formatSurveyContents,
  summarizeSurvey,
  type SurveyContent,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { OptionSheet } from '../../common/OptionSheet';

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
