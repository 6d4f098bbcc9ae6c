import { listWallProfileHistories } from '@levelmark/core';
import { Card, Stack } from '@mantine/core';
import { mdiChartLine } from '@mdi/js';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { useSurveyContext } from '../projectContext';
import { WallProfileCard } from './WallProfileCard';

export function WallsTab(): ReactElement {
  const { content, earlierSurveys } = useSurveyContext();
  const histories = listWallProfileHistories(content, earlierSurveys);

  if (histories.length === 0)
    return (
      <Card>
        <EmptyState
          icon={mdiChartLine}
          title="No wall profiles"
          description="Walls that the technician measures in the app appear here, over their earlier profiles."
        />
      </Card>
    );

  return (
    <Stack gap="sm">
      {histories.map((history) => (
        <WallProfileCard
          key={history.profile.id}
          history={history}
          outline={content.plan.outline}
        />
      ))}
    </Stack>
  );
}
