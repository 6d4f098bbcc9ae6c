import type { Point } from '../records/fields';
import { buildPolylinePath, type Primitive, type Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import type { WallDistance } from './wallDistances';

/** Draws what lies under the readings: a halo, and a dashed line to each of `wallDistances`. */
export function buildNodeHaloScene(
  node: Point,
  wallDistances: readonly WallDistance[],
  viewport: Viewport,
): Scene {
  const center = convertToScreen(node, viewport);
  const lines = wallDistances.map(({ wallPoint }): Primitive => ({
    type: 'path',
    d: buildPolylinePath([center, convertToScreen(wallPoint, viewport)]),
    stroke: PALETTE.selection,
    strokeWidth: 1.5,
    strokeDasharray: '4 4',
  }));
  const halo = { type: 'circle', cx: center.x, cy: center.y, r: 22 } as const;
  return [...lines, { ...halo, fill: PALETTE.selection, opacity: 0.16 }];
}

/** Draws a dot on an unmeasured node, or a ring that leaves a measured node's value readable. */
export function buildNodeCursorScene(node: Point, isMeasured: boolean, viewport: Viewport): Scene {
  const { x, y } = convertToScreen(node, viewport);
  const circle = { type: 'circle', cx: x, cy: y, strokeWidth: 2.5 } as const;
  return isMeasured
    ? [{ ...circle, r: 22, stroke: PALETTE.selection }]
    : [{ ...circle, r: 8.5, fill: PALETTE.selection, stroke: PALETTE.surface }];
}
