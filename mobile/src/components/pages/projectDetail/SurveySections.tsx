import {
  formatCalendarDate,
  formatSurveyContents,
  summarizeSurvey,
  type SurveyContent,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { FirstAreaRow } from '../newSurvey/FirstAreaRow';
import { LatestSurveyCard } from './LatestSurveyCard';
import { SurveyStatusChip } from './SurveyStatusChip';

interface SurveySectionProps {
  /** From the earliest to the latest. */
  surveys: readonly SurveyContent[];
}

/** Includes the area only when `surveys` cover several. */
function formatSurveyTitle({ survey }: SurveyContent, surveys: readonly SurveyContent[]): string {
  const date = formatCalendarDate(survey.date);
  const hasSeveralAreas = surveys.some((other) => other.survey.seriesId !== survey.seriesId);
  return hasSeveralAreas ? `${survey.areaName} · ${date}` : date;
}

function useOpenSurvey(): (content: SurveyContent) => void {
  const navigation = useNavigation();
  return ({ survey }) =>
    navigation.navigate('Survey', { projectId: survey.projectId, surveyId: survey.id });
}

export function LatestSurveySection({ surveys }: SurveySectionProps): ReactElement {
  const openSurvey = useOpenSurvey();
  const latest = surveys.at(-1);
  if (!latest)
    return (
      <Notice title="No surveys" message="Tap New survey to draw and measure this property." />
    );
  return (
    <>
      {surveys.length === 1 && latest.plan.outline.length === 0 && (
        <FirstAreaRow survey={latest.survey} />
      )}
      <LatestSurveyCard
        title={formatSurveyTitle(latest, surveys)}
        content={latest}
        onPress={() => openSurvey(latest)}
      />
    </>
  );
}

export function EarlierSurveysSection({ surveys }: SurveySectionProps): ReactElement | null {
  const openSurvey = useOpenSurvey();
  const units = useUnits();
  const earlierSurveys = surveys.slice(0, -1).reverse();
  if (earlierSurveys.length === 0) return null;
  return (
    <RowGroup title="Earlier surveys">
      {earlierSurveys.map((content) => (
        <ListRow
          key={content.survey.id}
          icon="grid"
          title={formatSurveyTitle(content, surveys)}
          subtitle={formatSurveyContents(summarizeSurvey(content, units))}
          trailing={<SurveyStatusChip status={content.survey.status} />}
          onPress={() => openSurvey(content)}
        />
      ))}
    </RowGroup>
  );
}
