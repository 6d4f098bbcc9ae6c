import type { Segment } from '../geometry/segment';
import { buildPolylinePath, type Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';

export function buildScannedWallsScene(walls: readonly Segment[], viewport: Viewport): Scene {
  const d = walls
    .map(({ start, end }) =>
      buildPolylinePath([convertToScreen(start, viewport), convertToScreen(end, viewport)]),
    )
    .join('');
  return [{ type: 'path', d, stroke: PALETTE.selection, strokeWidth: 5, strokeLinecap: 'round' }];
}
