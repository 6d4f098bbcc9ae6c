import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import {
  buildPolygonPath,
  buildPolylinePath,
  type Primitive,
  type Scene,
} from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { getItemPosition } from '../drawing';
import type { SelectedElement } from '../editor/selection';
import type { Snap } from '../snapping';
import { MARKER_RADIUS_PX } from './markersScene';
import { convertAllToScreen } from './screenPoints';

const HANDLE_RADIUS_PX = 6;
// Wider than a fingertip, so that it shows around the finger.
const SNAP_RING_RADIUS_PX = 36;
const CROSSHAIR_RADIUS_PX = 52;

export function buildHandle(
  point: Point,
  viewport: Viewport,
  fill: string = PALETTE.surface,
): Primitive {
  const { x, y } = convertToScreen(point, viewport);
  return {
    type: 'circle',
    cx: x,
    cy: y,
    r: HANDLE_RADIUS_PX,
    fill,
    stroke: PALETTE.selection,
    strokeWidth: 2,
  };
}

function buildRing(point: Point, viewport: Viewport, radiusPx = MARKER_RADIUS_PX + 5): Primitive {
  const { x, y } = convertToScreen(point, viewport);
  return { type: 'circle', cx: x, cy: y, r: radiusPx, stroke: PALETTE.selection, strokeWidth: 2 };
}

function buildLineHighlight(points: readonly Point[], viewport: Viewport): Primitive {
  const d = buildPolylinePath(convertAllToScreen(points, viewport));
  return {
    type: 'path',
    d,
    stroke: PALETTE.selection,
    strokeWidth: 12,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    opacity: 0.3,
  };
}

function buildItemHighlight(item: PlanItem, viewport: Viewport): Scene {
  if (item.points.length === 1) return [buildRing(getItemPosition(item), viewport)];
  if (item.kind !== 'room') return [buildLineHighlight(item.points, viewport)];
  const d = buildPolygonPath(convertAllToScreen(item.points, viewport));
  return [
    { type: 'path', d, fill: PALETTE.selection, opacity: 0.08 },
    { type: 'path', d, stroke: PALETTE.selection, strokeWidth: 2 },
    ...item.points.map((point) => buildHandle(point, viewport)),
  ];
}

export function buildSelectionScene(element: SelectedElement, viewport: Viewport): Scene {
  switch (element.type) {
    case 'item':
      return buildItemHighlight(element.item, viewport);
    case 'pin':
      return [buildRing(element.pin, viewport)];
    case 'vertex':
      return [
        buildRing(element.vertex, viewport),
        buildHandle(element.vertex, viewport, PALETTE.selection),
      ];
    case 'wall':
      return [buildLineHighlight([element.wall.start, element.wall.end], viewport)];
  }
}

/** Draws the guides of `snap`, a ring around a snap to a wall, and also a crosshair at a vertex. */
export function buildSnapScene({ type, point, guides }: Snap, viewport: Viewport): Scene {
  const scene = guides.map(({ start, end }): Primitive => ({
    type: 'path',
    d: buildPolylinePath(convertAllToScreen([start, end], viewport)),
    stroke: PALETTE.selection,
    strokeWidth: 1,
    strokeDasharray: '4 4',
  }));
  if (type === 'vertex' || type === 'wall')
    scene.push(buildRing(point, viewport, SNAP_RING_RADIUS_PX));
  if (type === 'vertex') {
    const { x, y } = convertToScreen(point, viewport);
    const d =
      buildPolylinePath([
        { x: x - CROSSHAIR_RADIUS_PX, y },
        { x: x + CROSSHAIR_RADIUS_PX, y },
      ]) +
      buildPolylinePath([
        { x, y: y - CROSSHAIR_RADIUS_PX },
        { x, y: y + CROSSHAIR_RADIUS_PX },
      ]);
    scene.push({ type: 'path', d, stroke: PALETTE.selection, strokeWidth: 1.5 });
  }
  return scene;
}
