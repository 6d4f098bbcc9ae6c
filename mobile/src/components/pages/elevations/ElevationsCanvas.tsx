import {
  buildNodeCursorScene,
  buildNodeHaloScene,
  buildReadingsScene,
  createPositionNode,
  findNearestPoint,
  findNearestWalls,
  formatWallDistances,
  getDistance,
  getPlanBounds,
  type Point,
  type SurveyNode,
} from '@levelmark/core';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useCompanyData, useUnits } from '../../../services/hooks';
import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { FloorLayer } from '../entry/FloorLayer';
import { useWorkspace } from '../workspace/useWorkspace';
import type { NodeSelection } from './useNodeSelection';

const TAP_RADIUS_PX = 36;
/** A long press this near to a node is a slow tap on it. */
const LONG_PRESS_RADIUS_PX = 10;
// On a denser grid, values packed edge to edge would hide the walls.
const OVERVIEW_MAX_PITCH_PX = 24;
const OVERVIEW_LABEL_MARGIN_PX = 12;

interface ElevationsCanvasProps {
  selection: NodeSelection;
  actions: ReactNode;
}

export function ElevationsCanvas({ selection, actions }: ElevationsCanvasProps): ReactElement {
  const { content, canvas } = useWorkspace();
  const { haptics } = useAdapters();
  const { contourIntervalMm } = useCompanyData().company;
  const units = useUnits();
  const { grid, selectedNode, selectNode, addNode } = selection;
  const { viewport } = canvas;

  const isOverview = content.survey.gridSpacingM * viewport.pxPerM < OVERVIEW_MAX_PITCH_PX;
  const labelMarginPx = isOverview ? OVERVIEW_LABEL_MARGIN_PX : 0;
  const readingsScene = useMemo(
    () => buildReadingsScene(grid, viewport, { contourIntervalMm, units, labelMarginPx }),
    [grid, viewport, contourIntervalMm, units, labelMarginPx],
  );

  const findNodeNear = (point: Point, radiusPx: number): SurveyNode | undefined => {
    const node = findNearestPoint(grid.route, point);
    return node && getDistance(node, point) * viewport.pxPerM <= radiusPx ? node : undefined;
  };

  const handleTap = (point: Point): void => {
    const node = findNodeNear(point, TAP_RADIUS_PX);
    if (node) selectNode(node);
  };

  const handleLongPress = (point: Point): void => {
    haptics.signalSnap();
    addNode(findNodeNear(point, LONG_PRESS_RADIUS_PX) ?? createPositionNode(point));
  };

  const wallDistances =
    selectedNode && content.plan.isScaled ? findNearestWalls(selectedNode, content) : [];
  const locationHint =
    wallDistances.length > 0 ? formatWallDistances(wallDistances, units) : undefined;
  return (
    <PlanCanvas
      controller={canvas}
      bounds={getPlanBounds(content)}
      hint={selectedNode ? locationHint : 'Tap a point, or hold to add one'}
      hasDotGrid
      actions={actions}
      onTap={handleTap}
      onLongPress={handleLongPress}
    >
      <FloorLayer />
      {selectedNode && (
        <CanvasLayer
          scene={buildNodeHaloScene(selectedNode, wallDistances, viewport)}
          viewport={viewport}
        />
      )}
      <CanvasLayer scene={readingsScene} viewport={viewport} />
      {selectedNode && (
        <CanvasLayer
          scene={buildNodeCursorScene(
            selectedNode,
            grid.elevationsByNodeId.has(selectedNode.nodeId),
            viewport,
          )}
          viewport={viewport}
        />
      )}
    </PlanCanvas>
  );
}
