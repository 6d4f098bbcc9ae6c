import {
  formatCalendarDate,
  hasOutline,
  listSelectedSurveys,
  type ProjectContent,
  type ReportChoices,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { SurveyMap } from '../projectDetail/SurveyMap';

interface ReportSurveyCardProps {
  content: ProjectContent;
  choices: ReportChoices;
}

/** Shows the latest chosen survey that has a plan. */
export function ReportSurveyCard({ content, choices }: ReportSurveyCardProps): ReactElement | null {
  const latest = listSelectedSurveys(content, choices.surveyIds).filter(hasOutline).at(-1);
  if (!latest) return null;
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {`${latest.survey.areaName} · ${formatCalendarDate(latest.survey.date)}`}
      </AppText>
      <SurveyMap content={latest} />
    </Card>
  );
}
