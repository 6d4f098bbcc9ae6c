import { interpolatePoint } from '../geometry/point';
import type { Point } from '../records/fields';
import { createLabel } from '../scene/labels';
import { buildPolylinePath, type Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';

export const CALIBRATION_HANDLE_RADIUS_PX = 20;
const LABEL_OFFSET_PX = 16;

function buildHandle({ x, y }: Point): Scene {
  const r = CALIBRATION_HANDLE_RADIUS_PX;
  const circle = { type: 'circle', cx: x, cy: y, r } as const;
  return [
    { ...circle, stroke: PALETTE.surface, strokeWidth: 6 },
    { ...circle, stroke: PALETTE.selection, strokeWidth: 3 },
    {
      type: 'path',
      d: `M${x - r} ${y}H${x + r}M${x} ${y - r}V${y + r}`,
      stroke: PALETTE.selection,
      strokeWidth: 1,
    },
  ];
}

/** Draws up to two calibration points as crosshairs, and the line between them. */
export function buildCalibrationScene(
  points: readonly Point[],
  lengthText: string | undefined,
  viewport: Viewport,
): Scene {
  const screenPoints = points.map((point) => convertToScreen(point, viewport));
  const handles = screenPoints.flatMap(buildHandle);
  const [start, end] = screenPoints;
  if (!start || !end) return handles;
  const { x, y } = interpolatePoint(start, end, 0.5);
  const label =
    lengthText === undefined
      ? []
      : createLabel(
          lengthText,
          { x, y: y - LABEL_OFFSET_PX },
          { fontSize: 16, fontWeight: 700, fill: PALETTE.selection, backingColor: PALETTE.surface },
        );
  return [
    { type: 'path', d: buildPolylinePath(screenPoints), stroke: PALETTE.selection, strokeWidth: 2 },
    ...handles,
    ...label,
  ];
}
