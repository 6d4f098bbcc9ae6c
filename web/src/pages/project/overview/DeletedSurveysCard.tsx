import { formatSurveyLabel, formatTimestamp } from '@levelmark/core';
import { Button, Card, Group, Stack, Title } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { IconTile } from '../../../components/common/IconTile';
import { ItemSummary } from '../../../components/common/ItemSummary';
import { useAppDispatch, useAppSelector } from '../../../services/store';
import { saveRecords } from '../../../services/sync/saveRecords';
import { selectDeletedSurveys } from '../../../services/sync/selectors';

/** Deleting a survey leaves its content on the server, so one edit restores all of it. */
export function DeletedSurveysCard({ projectId }: { projectId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const surveys = useAppSelector((state) => selectDeletedSurveys(state, projectId));
  if (surveys.length === 0) return null;

  return (
    <Card>
      <Stack>
        <Title order={2}>Deleted surveys</Title>
        {surveys.map((survey) => (
          <Group key={survey.id} justify="space-between">
            <ItemSummary
              leading={<IconTile path={mdiTrashCanOutline} />}
              title={formatSurveyLabel(survey)}
              subtitle={`Deleted ${formatTimestamp(survey.updatedAt)}`}
            />
            <Button
              variant="default"
              aria-label={`Restore ${formatSurveyLabel(survey)}`}
              onClick={() => dispatch(saveRecords([{ ...survey, deleted: false }]))}
            >
              Restore
            </Button>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
