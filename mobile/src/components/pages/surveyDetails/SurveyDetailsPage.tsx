import {
  createTombstone,
  formatCalendarDate,
  formatElevation,
  type ProjectContent,
  renameSurveyArea,
  summarizeSurvey,
  type Survey,
  type SurveyContent,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useOpenProject } from '../../../navigation/useOpenProject';
import { useSaveRecords, useUnits } from '../../../services/hooks';
import { Card } from '../../common/Card';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Figure, FigureRow } from '../../common/Figure';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SwitchRow } from '../../common/SwitchRow';
import { showToast } from '../../common/toast';
import { Screen } from '../../layout/Screen';
import { SurveyFields } from './SurveyFields';
import { useExportReadings } from './useExportReadings';

interface SurveyDetailsPageProps {
  content: SurveyContent;
  projectContent: ProjectContent;
}

export function SurveyDetailsPage({
  content,
  projectContent,
}: SurveyDetailsPageProps): ReactElement {
  const { survey } = content;
  const { project } = projectContent;
  const units = useUnits();
  const saveRecords = useSaveRecords();
  const openProject = useOpenProject();
  const exportReadings = useExportReadings(project, content);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { readingCount, range } = summarizeSurvey(content, units);
  const hasReadings = content.readings.length > 0;

  const updateSurvey = (changes: Partial<Survey>): void => {
    saveRecords([{ ...survey, ...changes }]);
  };

  const renameArea = (areaName: string): void => {
    saveRecords(renameSurveyArea(projectContent, survey.seriesId, areaName));
  };

  const deleteSurvey = (): void => {
    if (!saveRecords([createTombstone(survey)])) return;
    showToast('Survey deleted');
    openProject(project.id);
  };

  return (
    <Screen title="Survey details" subtitle={project.clientName}>
      {range && (
        <Card>
          <FigureRow>
            <Figure label="Readings" value={readingCount.toLocaleString('en-US')} />
            <Figure label="High" value={formatElevation(range.high.valueMm, units)} />
            <Figure label="Low" value={formatElevation(range.low.valueMm, units)} />
          </FigureRow>
        </Card>
      )}
      <SurveyFields survey={survey} onChange={updateSurvey} onRenameArea={renameArea} />
      <RowGroup>
        <SwitchRow
          icon="check-circle-outline"
          title="Survey complete"
          subtitle={
            survey.status === 'complete' ? 'It can still be edited' : 'Now listed as a draft'
          }
          value={survey.status === 'complete'}
          onValueChange={(isComplete) =>
            updateSurvey({ status: isComplete ? 'complete' : 'draft' })
          }
        />
        <ListRow
          icon="file-delimited-outline"
          tone={hasReadings ? 'brand' : 'neutral'}
          title="Export readings"
          subtitle={hasReadings ? 'A CSV file for a spreadsheet' : 'No readings to export yet'}
          onPress={hasReadings ? () => void exportReadings() : undefined}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Delete survey"
          trailing={null}
          onPress={() => setIsDeleteOpen(true)}
        />
      </RowGroup>
      {isDeleteOpen && (
        <ConfirmSheet
          title="Delete this survey?"
          message={`The ${formatCalendarDate(survey.date)} survey of ${survey.areaName}, with its plan, readings and photos, will be deleted for everyone. You can restore it from Settings, under Recently deleted.`}
          confirmLabel="Delete survey"
          isDestructive
          onConfirm={deleteSurvey}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </Screen>
  );
}
