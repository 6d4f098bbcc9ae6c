import { listWallProfileHistories } from '@levelmark/core';
import { Card, Group, Stack, Text } from '@mantine/core';
import { mdiChartLine } from '@mdi/js';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { UndoButtons } from '../../../components/layout/UndoButtons';
import { useSurveyContext } from '../projectContext';
import { WallProfileCard } from './WallProfileCard';

export function WallsTab(): ReactElement {
  const { content, earlierSurveys, editor } = useSurveyContext();
  const histories = listWallProfileHistories(content, earlierSurveys);
  const hasPlumbProfile = histories.some(({ profile }) => profile.profileType === 'plumb');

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
      <Group justify="space-between" wrap="nowrap" pl="xs" my={-4}>
        <Text size="sm" c="dimmed">
          Type over a value to correct it.
          {hasPlumbProfile && ' A gap is the distance from the wall to the laser.'}
        </Text>
        <UndoButtons editor={editor} />
      </Group>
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
