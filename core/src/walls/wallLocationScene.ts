import { getBounds } from '../geometry/bounds';
import { addPoints, getDirection, scalePoint } from '../geometry/point';
import type { Wall } from '../geometry/walls';
import type { Point } from '../records/fields';
import type { Vertex } from '../records/plan';
import { createLabel } from '../scene/labels';
import {
  buildPolygonPath,
  buildPolylinePath,
  type Primitive,
  type Scene,
} from '../scene/primitives';
import { convertToScreen, fitViewport, type Size, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { findProfileWall, type ProfileLocation } from './wallProfiles';

const PADDING_PX = 11;

export function createWallStroke(wall: Wall, viewport: Viewport, color: string): Primitive {
  return {
    type: 'path',
    d: buildPolylinePath([wall.start, wall.end].map((point) => convertToScreen(point, viewport))),
    stroke: color,
    strokeWidth: 5,
    strokeLinecap: 'round',
  };
}

function createMarker({ x, y }: Point, radiusPx: number, fill: string): Primitive {
  const stroke = PALETTE.selection;
  return { type: 'circle', cx: x, cy: y, r: radiusPx, fill, stroke, strokeWidth: 2 };
}

/** Highlights `wall`, and marks its station 0 and, if given, the position `markedDistanceM`. */
export function buildSelectedWallScene(wall: Wall, viewport: Viewport, markedDistanceM = 0): Scene {
  const start = convertToScreen(wall.start, viewport);
  const offsetPx = Math.min(markedDistanceM, wall.lengthM) * viewport.pxPerM;
  const position = addPoints(start, scalePoint(getDirection(wall.start, wall.end), offsetPx));
  return [
    createWallStroke(wall, viewport, PALETTE.selection),
    createMarker(position, 4, PALETTE.surface),
    createMarker(start, 6.5, PALETTE.selection),
    ...createLabel('0', start, { fontSize: 10, fontWeight: 700, fill: PALETTE.surface }),
  ];
}

/** Draws a small outline that shows where a profile was measured. */
export function buildWallLocationScene(
  outline: readonly Vertex[],
  { wallKey, distanceAlongWallM }: Pick<ProfileLocation, 'wallKey' | 'distanceAlongWallM'>,
  size: Size,
): Scene {
  const viewport = fitViewport(getBounds(outline), size, PADDING_PX);
  const wall = findProfileWall(wallKey, outline);
  return [
    {
      type: 'path',
      d: buildPolygonPath(outline.map((vertex) => convertToScreen(vertex, viewport))),
      fill: PALETTE.surface,
      stroke: PALETTE.text,
      strokeWidth: 1.5,
    },
    ...(wall ? buildSelectedWallScene(wall, viewport, distanceAlongWallM) : []),
  ];
}
