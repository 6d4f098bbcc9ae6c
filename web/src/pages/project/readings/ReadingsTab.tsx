import {
  buildElevationGrid,
  buildFloorScene,
  buildNodeCursorScene,
  buildOutlineScene,
  buildReadingsScene,
  buildRoomsScene,
  type ElevationGrid,
  findGridNode,
  findNearestPoint,
  formatCount,
  getBounds,
  type Point,
  type Scene,
  type Viewport,
} from '@levelmark/core';
import { Box, Group, Text, Title } from '@mantine/core';
import { mdiDotsGrid } from '@mdi/js';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { PlanCanvas } from '../../../components/canvas/PlanCanvas';
import { Notice } from '../../../components/common/Notice';
import { PageControls } from '../../../components/common/PageControls';
import { CanvasLayout } from '../../../components/layout/CanvasLayout';
import { UndoButtons } from '../../../components/layout/UndoButtons';
import { useSession } from '../../../services/SessionContext';
import { NoReadingsCard } from '../NoReadingsCard';
import { useSurveyContext } from '../projectContext';
import { type ReadingRow, ReadingsTable } from './ReadingsTable';

const ROWS_PER_PAGE = 100;

function listReadingRows(grid: ElevationGrid): ReadingRow[] {
  return sortBy(grid.route, ['y', 'x']).flatMap((node) => {
    const elevation = grid.elevationsByNodeId.get(node.nodeId);
    return elevation
      ? [{ ...elevation, node, isOutlier: grid.outlierNodeIds.has(node.nodeId) }]
      : [];
  });
}

export function ReadingsTab(): ReactElement {
  const { units, contourIntervalMm } = useSession().company;
  const { content, editor } = useSurveyContext();
  const [selectedNodeId, setSelectedNodeId] = useState<string>();
  const tableRef = useRef<HTMLDivElement>(null);
  const grid = useMemo(() => buildElevationGrid(content), [content]);
  const rows = useMemo(() => listReadingRows(grid), [grid]);
  const [pageIndex, setPageIndex] = useState(0);

  if (content.readings.length === 0)
    return (
      <NoReadingsCard
        icon={mdiDotsGrid}
        title="No floor readings yet"
        description="Floor elevations appear here once the technician has measured them and synced."
      />
    );

  const { outline } = content.plan;
  const selectedNode = findGridNode(grid, selectedNodeId);

  function buildScene(viewport: Viewport): Scene {
    return [
      ...buildFloorScene(outline, viewport),
      ...buildRoomsScene(content.planItems, viewport, 'muted'),
      ...buildOutlineScene(outline, viewport),
      ...buildReadingsScene(grid, viewport, { contourIntervalMm, units }),
      ...(selectedNode ? buildNodeCursorScene(selectedNode, true, viewport) : []),
    ];
  }

  function focusNearestReading(position: Point): void {
    const nodeId = findNearestPoint(grid.elevations, position)?.nodeId ?? '';
    const rowIndex = rows.findIndex((row) => row.nodeId === nodeId);
    if (rowIndex < 0) return;
    flushSync(() => setPageIndex(Math.floor(rowIndex / ROWS_PER_PAGE)));
    const input = tableRef.current?.querySelector<HTMLInputElement>(
      `[data-node-id="${nodeId}"] input`,
    );
    input?.focus();
    input?.select();
  }

  const panel = (
    <>
      <Group justify="space-between" wrap="nowrap" gap={0}>
        <div>
          <Title order={2}>{formatCount(grid.elevations.length, 'reading')}</Title>
          <Text size="sm" c="dimmed">
            Click one on the plan to correct it.
          </Text>
        </div>
        <UndoButtons editor={editor} />
      </Group>
      {grid.foreignNodeIds.size > 0 && (
        <Notice
          tone="warning"
          message={`Left out: ${formatCount(grid.foreignNodeIds.size, 'reading')} from a different reference point. Resolve this in the app.`}
        />
      )}
      <Box
        ref={tableRef}
        mx={-8}
        mah={{ base: 480, md: 'none' }}
        style={{ overflowY: 'auto', flexShrink: 1 }}
      >
        <ReadingsTable
          rows={rows.slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE)}
          onSelect={setSelectedNodeId}
        />
      </Box>
      <PageControls
        pageCount={Math.ceil(rows.length / ROWS_PER_PAGE)}
        pageNumber={pageIndex + 1}
        onChange={(pageNumber) => setPageIndex(pageNumber - 1)}
      />
    </>
  );

  return (
    <CanvasLayout panelLabel="Reading table" panel={panel}>
      <PlanCanvas
        label="Readings on the plan"
        bounds={getBounds(outline)}
        buildScene={buildScene}
        onClick={focusNearestReading}
      />
    </CanvasLayout>
  );
}
