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

export function SurveyList({ surveys }: { surveys: readonly SurveyContent[] }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const [latest, ...earlier] = [...surveys].reverse();
  if (!latest)
    return (
      <Notice title="No surveys" message="Tap New survey to draw and measure this property." />
    );

  const hasSeveralAreas = earlier.some(({ survey }) => survey.seriesId !== latest.survey.seriesId);
  const getTitle = ({ survey }: SurveyContent): string =>
    hasSeveralAreas
      ? `${survey.areaName} · ${formatCalendarDate(survey.date)}`
      : formatCalendarDate(survey.date);
  const openSurvey = ({ survey }: SurveyContent): void =>
    navigation.navigate('Survey', { projectId: survey.projectId, surveyId: survey.id });

  return (
    <>
      {earlier.length === 0 && latest.plan.outline.length === 0 && (
        <FirstAreaRow survey={latest.survey} />
      )}
      <LatestSurveyCard
        title={getTitle(latest)}
        content={latest}
        onPress={() => openSurvey(latest)}
      />
      {earlier.length > 0 && (
        <RowGroup title="Earlier surveys">
          {earlier.map((content) => (
            <ListRow
              key={content.survey.id}
              icon="grid"
              title={getTitle(content)}
              subtitle={formatSurveyContents(summarizeSurvey(content, units))}
              trailing={<SurveyStatusChip status={content.survey.status} />}
              onPress={() => openSurvey(content)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
