import {
  buildSelectedWallScene,
  buildWallPickerScene,
  findWallNear,
  getPlanBounds,
  type Point,
  type Wall,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { FloorLayer } from '../entry/FloorLayer';
import { useWorkspace } from '../workspace/useWorkspace';

const TAP_RADIUS_PX = 32;

interface WallsCanvasProps {
  selectedWall: Wall | undefined;
  /** The position to mark on `selectedWall`. */
  markedDistanceM?: number;
  hint?: string;
  onSelectWall?: (wall: Wall) => void;
}

export function WallsCanvas({
  selectedWall,
  markedDistanceM,
  hint,
  onSelectWall,
}: WallsCanvasProps): ReactElement {
  const { content, canvas } = useWorkspace();
  const { viewport } = canvas;

  const handleTap = (point: Point): void => {
    const wall = findWallNear(point, content.plan.outline, TAP_RADIUS_PX / viewport.pxPerM);
    if (wall) onSelectWall?.(wall);
  };

  return (
    <PlanCanvas
      controller={canvas}
      bounds={getPlanBounds(content)}
      hint={hint}
      hasDotGrid
      onTap={handleTap}
    >
      <FloorLayer hasRoomLabels />
      <CanvasLayer
        scene={buildWallPickerScene(content, viewport, selectedWall)}
        viewport={viewport}
      />
      {selectedWall && (
        <CanvasLayer
          scene={buildSelectedWallScene(selectedWall, viewport, markedDistanceM)}
          viewport={viewport}
        />
      )}
    </PlanCanvas>
  );
}
