import { orderBy } from 'es-toolkit';

import { areBoundsOverlapping, type Bounds, getBounds } from '../../geometry/bounds';
import {
  addPoints,
  getAngleDeg,
  interpolatePoint,
  rotatePoint,
  scalePoint,
} from '../../geometry/point';
import { isPolygonClockwise } from '../../geometry/polygon';
import { getSegmentLength, type Segment } from '../../geometry/segment';
import { listWalls, type Wall } from '../../geometry/walls';
import type { UnitSystem } from '../../records/company';
import type { Point } from '../../records/fields';
import type { Plan } from '../../records/plan';
import { createLabel, estimateTextWidthPx, removeOverlappingLabels } from '../../scene/labels';
import { buildPolylinePath, type Primitive, roundPixel, type Scene } from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { formatLength } from '../../units/format';
import { getLeftNormal } from '../segments';

const LINE_OFFSET_PX = 20;
const FONT_SIZE_PX = 11;
const LABEL_HEIGHT_PX = 16;
const LABEL_PADDING_PX = 3;
const TICK_RADIUS_PX = 4;
/** Positions along the line, best first. Those beyond its ends serve a short, crowded wall. */
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8, 0, 1, -0.15, 1.15];

/** A wall's dimension line and label, in screen pixels. */
interface Dimension<Measured extends Segment> {
  wall: Measured;
  line: Segment;
  text: string;
  labelCenter: Point;
  labelWidthPx: number;
  labelAngleDeg: number;
  bounds: Bounds;
}

/** Returns the angle of text along `line` that reads from the bottom or the right of the page. */
function getReadableAngleDeg({ start, end }: Segment): number {
  return ((Math.round(getAngleDeg(start, end)) + 270) % 180) - 90;
}

function measureWall<Measured extends Segment>(
  wall: Measured,
  offsetPx: number,
  viewport: Viewport,
  units: UnitSystem,
  obstacles: readonly Bounds[],
): Dimension<Measured> {
  const offset = scalePoint(getLeftNormal(wall), offsetPx);
  const line = {
    start: addPoints(convertToScreen(wall.start, viewport), offset),
    end: addPoints(convertToScreen(wall.end, viewport), offset),
  };
  const text = formatLength(getSegmentLength(wall), units);
  const labelWidthPx = estimateTextWidthPx(text, FONT_SIZE_PX) + 2 * LABEL_PADDING_PX;
  const labelAngleDeg = getReadableAngleDeg(line);
  const cornerOffsets = [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) =>
      rotatePoint({ x: x * labelWidthPx, y: y * LABEL_HEIGHT_PX }, labelAngleDeg),
    ),
  );
  const positionLabel = (fraction: number): { labelCenter: Point; bounds: Bounds } => {
    const labelCenter = interpolatePoint(line.start, line.end, fraction);
    return {
      labelCenter,
      bounds: getBounds(cornerOffsets.map((corner) => addPoints(labelCenter, corner))),
    };
  };
  const freePosition = LABEL_FRACTIONS.map(positionLabel).find(
    ({ bounds }) => !obstacles.some((obstacle) => areBoundsOverlapping(bounds, obstacle)),
  );
  return { wall, line, text, labelWidthPx, labelAngleDeg, ...(freePosition ?? positionLabel(0.5)) };
}

/** Lays out the dimensions of consecutive `walls` on their outer side. Longer walls win the space. */
export function layOutDimensions<Measured extends Segment>(
  walls: readonly Measured[],
  viewport: Viewport,
  units: UnitSystem,
  obstacles: readonly Bounds[] = [],
): Dimension<Measured>[] {
  const corners = walls.flatMap(({ start, end }) => [start, end]);
  const isOutsideOnLeft = walls.length < 2 || isPolygonClockwise(corners);
  const offsetPx = isOutsideOnLeft ? LINE_OFFSET_PX : -LINE_OFFSET_PX;
  const dimensions = orderBy(walls, [getSegmentLength], ['desc'])
    .filter((wall) => getSegmentLength(wall) * viewport.pxPerM >= LINE_OFFSET_PX)
    .map((wall) => measureWall(wall, offsetPx, viewport, units, obstacles));
  return removeOverlappingLabels(dimensions);
}

export function listPlanDimensions(
  plan: Plan,
  viewport: Viewport,
  units: UnitSystem,
  obstacles: readonly Bounds[] = [],
): Dimension<Wall>[] {
  return plan.isScaled ? layOutDimensions(listWalls(plan.outline), viewport, units, obstacles) : [];
}

function buildTickPath(center: Point, lineAngleDeg: number): string {
  const ends = [-TICK_RADIUS_PX, TICK_RADIUS_PX].map((x) =>
    addPoints(center, rotatePoint({ x, y: 0 }, lineAngleDeg - 45)),
  );
  return buildPolylinePath(ends);
}

function buildLinePath({ line, labelAngleDeg }: Dimension<Segment>): string {
  const ends = [line.start, line.end];
  return buildPolylinePath(ends) + ends.map((end) => buildTickPath(end, labelAngleDeg)).join('');
}

function buildLabel({
  labelCenter,
  text,
  labelWidthPx,
  labelAngleDeg,
}: Dimension<Segment>): Primitive {
  const { x, y } = labelCenter;
  return {
    type: 'group',
    transform: `translate(${roundPixel(x)} ${roundPixel(y)}) rotate(${labelAngleDeg})`,
    children: [
      {
        type: 'rect',
        x: -labelWidthPx / 2,
        y: -LABEL_HEIGHT_PX / 2,
        width: labelWidthPx,
        height: LABEL_HEIGHT_PX,
        rx: 4,
        fill: PALETTE.surface,
      },
      ...createLabel(text, { x: 0, y: 0 }, { fontSize: FONT_SIZE_PX, fill: PALETTE.brand }),
    ],
  };
}

export function drawDimensions(dimensions: readonly Dimension<Segment>[]): Scene {
  if (dimensions.length === 0) return [];
  const d = dimensions.map(buildLinePath).join('');
  return [
    { type: 'path', d, stroke: PALETTE.mutedLine, strokeWidth: 0.75 },
    ...dimensions.map(buildLabel),
  ];
}
