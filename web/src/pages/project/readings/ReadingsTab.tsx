import {
  buildElevationGrid,
  buildFloorScene,
  buildNodeCursorScene,
  buildOutlineScene,
  buildReadingsScene,
  buildRoomsScene,
  createElevationScale,
  findGridNode,
  findNearestElevation,
  formatCount,
  getBounds,
  type Point,
  type Scene,
  type Viewport,
} from '@levelmark/core';
import { Box, Card, Group, Text, Title } from '@mantine/core';
import { mdiDotsGrid } from '@mdi/js';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { PlanCanvas } from '../../../components/canvas/PlanCanvas';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { CanvasLayout } from '../../../components/layout/CanvasLayout';
import { UndoButtons } from '../../../components/layout/UndoButtons';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { ReadingsTable } from './ReadingsTable';

export function ReadingsTab(): ReactElement {
  const { units, contourIntervalMm } = useSession().company;
  const { content, editor } = useSurveyContext();
  const [selectedNodeId, setSelectedNodeId] = useState<string>();
  const tableRef = useRef<HTMLDivElement>(null);
  const grid = useMemo(() => buildElevationGrid(content), [content]);
  // A survey can hold 3,000 readings, so selecting one must not render the table again.
  const table = useMemo(() => <ReadingsTable grid={grid} onSelect={setSelectedNodeId} />, [grid]);

  if (content.readings.length === 0)
    return (
      <Card>
        <EmptyState
          icon={mdiDotsGrid}
          title="No readings yet"
          description="Floor elevations appear here once the technician has measured them and synced."
        />
      </Card>
    );

  const { outline } = content.plan;
  const selectedNode = findGridNode(grid, selectedNodeId);
  const scale = createElevationScale(
    grid.elevations.filter(({ isExcluded }) => !isExcluded).map(({ valueMm }) => valueMm),
    contourIntervalMm,
  );

  function buildScene(viewport: Viewport): Scene {
    return [
      ...buildFloorScene(outline, viewport),
      ...buildRoomsScene(content.planItems, viewport, 'muted'),
      ...buildOutlineScene(outline, viewport),
      ...buildReadingsScene(grid, viewport, { scale, units }),
      ...(selectedNode ? buildNodeCursorScene(selectedNode, true, viewport) : []),
    ];
  }

  function focusNearestReading(position: Point): void {
    const nodeId = findNearestElevation(grid.elevations, position)?.nodeId ?? '';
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
        {table}
      </Box>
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
