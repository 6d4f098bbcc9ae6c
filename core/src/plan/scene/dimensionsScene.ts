import { addPoints, rotatePoint } from '../../geometry/point';
import type { Point } from '../../records/fields';
import { createLabel } from '../../scene/labels';
import { buildPolylinePath, type Primitive, roundPixel, type Scene } from '../../scene/primitives';
import { PALETTE } from '../../theme/palette';
import {
  type Dimension,
  DIMENSION_FONT_SIZE_PX,
  DIMENSION_LABEL_HEIGHT_PX,
} from './dimensionLayout';

const TICK_RADIUS_PX = 4;

function buildTickPath(center: Point, lineAngleDeg: number): string {
  const ends = [-TICK_RADIUS_PX, TICK_RADIUS_PX].map((x) =>
    addPoints(center, rotatePoint({ x, y: 0 }, lineAngleDeg - 45)),
  );
  return buildPolylinePath(ends);
}

function buildLinePath({ line, labelAngleDeg }: Dimension): string {
  const ends = [line.start, line.end];
  return buildPolylinePath(ends) + ends.map((end) => buildTickPath(end, labelAngleDeg)).join('');
}

function buildLabel({ labelCenter, text, labelWidthPx, labelAngleDeg }: Dimension): Primitive {
  const { x, y } = labelCenter;
  return {
    type: 'group',
    transform: `translate(${roundPixel(x)} ${roundPixel(y)}) rotate(${labelAngleDeg})`,
    children: [
      {
        type: 'rect',
        x: -labelWidthPx / 2,
        y: -DIMENSION_LABEL_HEIGHT_PX / 2,
        width: labelWidthPx,
        height: DIMENSION_LABEL_HEIGHT_PX,
        rx: 4,
        fill: PALETTE.surface,
      },
      ...createLabel(
        text,
        { x: 0, y: 0 },
        { fontSize: DIMENSION_FONT_SIZE_PX, fill: PALETTE.brand },
      ),
    ],
  };
}

export function drawDimensions(dimensions: readonly Dimension[]): Scene {
  if (dimensions.length === 0) return [];
  const d = dimensions.map(buildLinePath).join('');
  return [
    { type: 'path', d, stroke: PALETTE.mutedLine, strokeWidth: 0.75 },
    ...dimensions.map(buildLabel),
  ];
}
