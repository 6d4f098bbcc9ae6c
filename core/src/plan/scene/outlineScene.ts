import type { Point } from '../../records/fields';
import { buildPolygonPath, type Scene } from '../../scene/primitives';
import type { Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { convertAllToScreen } from './screenPoints';

export const OUTLINE_WIDTH_PX = 3;

export function buildFloorScene(outline: readonly Point[], viewport: Viewport): Scene {
  if (outline.length === 0) return [];
  const d = buildPolygonPath(convertAllToScreen(outline, viewport));
  return [{ type: 'path', d, fill: PALETTE.surface }];
}

export function buildOutlineScene(
  outline: readonly Point[],
  viewport: Viewport,
  strokeWidthPx: number = OUTLINE_WIDTH_PX,
): Scene {
  if (outline.length === 0) return [];
  const d = buildPolygonPath(convertAllToScreen(outline, viewport));
  return [
    { type: 'path', d, stroke: PALETTE.text, strokeWidth: strokeWidthPx, strokeLinejoin: 'miter' },
  ];
}
