import {
  buildWallChartScene,
  buildWallLocationScene,
  describePositiveDirection,
  formatElevation,
  formatWallProfileTitle,
  listStationRows,
  PALETTE,
  type StationRow,
  summarizeStationRows,
  type Vertex,
  type WallProfileHistory,
} from '@levelmark/core';
import { Box, Card, Flex, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { FluidScene } from '../../../components/canvas/FluidScene';
import { SceneImage } from '../../../components/canvas/SceneImage';
import { type Column, DataTable } from '../../../components/common/DataTable';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { useSession } from '../../../services/SessionContext';

const LOCATION_SIZE = { widthPx: 76, heightPx: 76 };

interface WallProfileCardProps {
  history: WallProfileHistory;
  outline: readonly Vertex[];
}

export function WallProfileCard({ history, outline }: WallProfileCardProps): ReactElement {
  const { units } = useSession().company;
  const title = formatWallProfileTitle(history, units);
  const rows = listStationRows(history, units);
  const { largestReadingMm, largestChangeMm } = summarizeStationRows(rows);

  function formatValue(valueMm: number | undefined): string {
    return valueMm === undefined ? '–' : formatElevation(valueMm, units);
  }

  const columns: Column<StationRow>[] = [
    { header: 'Station', renderCell: ({ label }) => label },
    { header: 'Earlier', align: 'right', renderCell: ({ earlierMm }) => formatValue(earlierMm) },
    { header: 'Now', align: 'right', renderCell: ({ valueMm }) => <b>{formatValue(valueMm)}</b> },
    { header: 'Change', align: 'right', renderCell: ({ changeMm }) => formatValue(changeMm) },
  ];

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
            figures={[
              { label: 'Largest reading', value: formatValue(largestReadingMm) },
              { label: 'Largest change', value: formatValue(largestChangeMm) },
              { label: 'Stations', value: String(rows.length) },
            ]}
          />
          <FluidScene
            label={`Chart of ${title}`}
            heightPx={300}
            buildScene={(size) => buildWallChartScene(history, size, units)}
          />
        </Stack>
        <Box w={{ md: 400 }}>
          <DataTable
            isCompact
            label={`Stations of ${title}`}
            columns={columns}
            rows={rows}
            getRowKey={({ distM }) => distM}
          />
        </Box>
      </Flex>
    </Card>
  );
}
