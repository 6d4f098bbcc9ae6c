import {
  buildWallChartScene,
  buildWallLocationScene,
  describePositiveDirection,
  formatElevation,
  formatWallProfileTitle,
  listStationRows,
  PALETTE,
  summarizeStationRows,
  type Vertex,
  type WallProfileHistory,
} from '@levelmark/core';
import { Box, Card, Flex, Group, Stack, Text, Title, useMatches } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FluidScene } from '../../../components/canvas/FluidScene';
import { SceneImage } from '../../../components/canvas/SceneImage';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { useSession } from '../../../services/SessionContext';
import { StationTable } from './StationTable';

const LOCATION_SIZE = { widthPx: 76, heightPx: 76 };

interface WallProfileCardProps {
  history: WallProfileHistory;
  outline: readonly Vertex[];
}

export function WallProfileCard({ history, outline }: WallProfileCardProps): ReactElement {
  const { units } = useSession().company;
  const chartHeightPx = useMatches({ base: 300, md: 400 });
  const title = formatWallProfileTitle(history, units);
  const rows = listStationRows(history, units);
  const { largestReadingMm, largestChangeMm } = summarizeStationRows(rows);

  function formatValue(valueMm: number | undefined): string {
    return valueMm === undefined ? '–' : formatElevation(valueMm, units);
  }

  return (
    <Card>
      <Flex direction={{ base: 'column', md: 'row' }} gap="xl">
        <Stack flex={1}>
          <Group wrap="nowrap">
            <Box bg={PALETTE.background} bdrs="md">
              <SceneImage
                label={`Position of ${title}`}
                size={LOCATION_SIZE}
                scene={buildWallLocationScene(outline, history.profile, LOCATION_SIZE)}
              />
            </Box>
            <div>
              <Title order={2}>{title}</Title>
              <Text size="sm" c="dimmed">
                {describePositiveDirection(history.profile.profileType)}
              </Text>
            </div>
          </Group>
          {history.referenceWarning && <Notice tone="warning" message={history.referenceWarning} />}
          <FigureRow
            figures={compact([
              { label: 'Largest reading', value: formatValue(largestReadingMm) },
              history.earlier.length > 0 && {
                label: 'Largest change',
                value: formatValue(largestChangeMm),
              },
              { label: 'Stations', value: String(rows.length) },
            ])}
          />
          <FluidScene
            label={`Chart of ${title}`}
            heightPx={chartHeightPx}
            buildScene={(size) => buildWallChartScene(history, size, units)}
          />
        </Stack>
        <Box w={{ md: 420 }}>
          <StationTable history={history} />
        </Box>
      </Flex>
    </Card>
  );
}
