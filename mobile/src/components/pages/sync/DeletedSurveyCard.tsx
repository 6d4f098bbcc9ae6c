import { formatSurveyLabel } from '@levelmark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSaveRecords } from '../../../services/hooks';
import type { DeletedSurvey } from '../../../services/store/deletedSurveySelectors';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ChipRow } from '../../common/ChipRow';
import { showToast } from '../../common/toast';
import { DeletionChip } from './DeletionChip';

export function DeletedSurveyCard({ survey, project, deletedBy }: DeletedSurvey): ReactElement {
  const saveRecords = useSaveRecords();
  const restoreSurvey = (): void => {
    if (saveRecords([{ ...survey, deleted: false }])) showToast('Survey restored');
  };
  return (
    <Card>
      <View>
        <AppText role="heading" variant="title">
          {project.clientName}
        </AppText>
        <AppText variant="secondary">{formatSurveyLabel(survey)}</AppText>
      </View>
      <ChipRow>
        <DeletionChip deletedAt={survey.updatedAt} deletedBy={deletedBy} />
      </ChipRow>
      <Button label="Restore survey" icon="restore" variant="tinted" onPress={restoreSurvey} />
    </Card>
  );
}
