import {
  createFirstSurvey,
  createFollowUpSurvey,
  formatCalendarDate,
  formatCorrectionOffset,
  listLatestSurveysBySeries,
  type ProjectContent,
  type Survey,
  type SyncedRecord,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { WorkspaceMode } from '../../../navigation/types';
import { useCreationContext, useSaveRecords, useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { OptionRow } from '../../common/OptionRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { AreaNameField } from './AreaNameField';

interface NewSurveySheetProps {
  projectContent: ProjectContent;
  onClose: () => void;
}

/** Creates a follow-up of one of the project's series, or the first survey of a new area, and opens it. */
export function NewSurveySheet({ projectContent, onClose }: NewSurveySheetProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const saveRecords = useSaveRecords();
  const getCreationContext = useCreationContext();
  const sources = listLatestSurveysBySeries(projectContent.surveys);
  const [sourceId, setSourceId] = useState(sources[0]?.survey.id);
  const [droppedCorrectionIds, setDroppedCorrectionIds] = useState<string[]>([]);
  const [areaText, setAreaText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const source = sources.find(({ survey }) => survey.id === sourceId);
  const areaName = areaText.trim();

  const saveAndOpenSurvey = (
    survey: Survey,
    records: SyncedRecord[],
    mode: WorkspaceMode,
  ): void => {
    if (!saveRecords(records)) return;
    onClose();
    navigation.navigate('Survey', { projectId: survey.projectId, surveyId: survey.id, mode });
  };

  const startSurvey = (): void => {
    setIsSubmitted(true);
    if (source) {
      const retainedCorrections = source.corrections.filter(
        ({ id }) => !droppedCorrectionIds.includes(id),
      );
      const { survey, records } = createFollowUpSurvey(
        source,
        retainedCorrections,
        getCreationContext(),
      );
      saveAndOpenSurvey(survey, records, source.plan.outline.length > 0 ? 'elevations' : 'plan');
    } else if (areaName !== '') {
      const survey = createFirstSurvey(projectContent.project.id, areaName, getCreationContext());
      saveAndOpenSurvey(survey, [survey], 'plan');
    }
  };

  return (
    <Sheet title="New survey" onClose={onClose}>
      <RowGroup>
        {sources.map(({ survey }) => (
          <OptionRow
            key={survey.id}
            icon="history"
            title={`Follow-up: ${survey.areaName}`}
            subtitle={`Same plan, points and reference as ${formatCalendarDate(survey.date)}`}
            isSelected={survey.id === sourceId}
            onPress={() => setSourceId(survey.id)}
          />
        ))}
        <OptionRow
          icon="home-plus-outline"
          title="New area"
          subtitle="Another floor, with a plan of its own"
          isSelected={!source}
          onPress={() => setSourceId(undefined)}
        />
      </RowGroup>
      {!source && (
        <AreaNameField
          value={areaText}
          isInvalid={isSubmitted && areaName === ''}
          onChange={setAreaText}
        />
      )}
      {source && source.corrections.length > 0 && (
        <View>
          <AppText role="heading" variant="bodyStrong">
            Do these corrections still hold?
          </AppText>
          <AppText variant="secondary">Uncheck any floor covering that has been replaced.</AppText>
          <RowGroup>
            {source.corrections.map(({ id, name, offsetMm }) => (
              <OptionRow
                key={id}
                role="checkbox"
                title={name}
                subtitle={formatCorrectionOffset(offsetMm, units)}
                isSelected={!droppedCorrectionIds.includes(id)}
                onPress={() => setDroppedCorrectionIds(xor(droppedCorrectionIds, [id]))}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <Button label="Start survey" onPress={startSurvey} />
    </Sheet>
  );
}
