import { orderBy } from 'es-toolkit';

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
import { estimateTextWidthPx } from '../../scene/labels';
import {
  createObstacleIndex,
  createSegmentShape,
  createShape,
  type Shape,
} from '../../scene/obstacles';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { formatLength } from '../../units/format';
import { getLeftNormal } from '../segments';
import { OUTLINE_WIDTH_PX } from './outlineScene';
import type { PlanObstacles } from './planObstacles';

export const DIMENSION_FONT_SIZE_PX = 11;
export const DIMENSION_LABEL_HEIGHT_PX = 15;
const LABEL_PADDING_PX = 3;
const MIN_WALL_LENGTH_PX = 20;
/** Distances of the line from its wall, best first. A negative one is inside the outline. */
const LINE_OFFSETS_PX = { outside: [20, 11, 29, -13], inside: [-13, 20, 11, 29] };
/** Positions along the line, best first. */
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** Positions around the ends of a crowded line. They need a line that is longer than the label. */
const END_LABEL_FRACTIONS = [0, 1, -0.15, 1.15];
/** In an inside corner the line ends on the next wall, which does not count as crossing it. */
const STRIP_MARGIN_PX = 4;

export type DimensionSide = keyof typeof LINE_OFFSETS_PX;

/** A wall's dimension line and label, in screen pixels. */
export interface Dimension<Measured extends Segment = Segment> {
  wall: Measured;
  line: Segment;
  text: string;
  labelCenter: Point;
  labelWidthPx: number;
  labelAngleDeg: number;
  /** The label with a margin for the width of a wall's stroke. */
  labelShape: Shape;
}

/** Returns the angle of text along `line` that reads from the bottom or the right of the page. */
function getReadableAngleDeg({ start, end }: Segment): number {
  // The range is −100° to 80°, so that nearly vertical walls all read in the same direction.
  return ((Math.round(getAngleDeg(start, end)) + 280) % 180) - 100;
}

function getOffsetLine(wall: Segment, leftOffsetPx: number, viewport: Viewport): Segment {
  const offset = scalePoint(getLeftNormal(wall), leftOffsetPx);
  return {
    start: addPoints(convertToScreen(wall.start, viewport), offset),
    end: addPoints(convertToScreen(wall.end, viewport), offset),
  };
}

/** Returns the area between `wall` and its dimension line. */
function createStripShape(wall: Segment, leftOffsetPx: number, viewport: Viewport): Shape {
  const near = getOffsetLine(wall, Math.sign(leftOffsetPx) * STRIP_MARGIN_PX, viewport);
  const far = getOffsetLine(wall, leftOffsetPx, viewport);
  const marginFraction = STRIP_MARGIN_PX / getSegmentLength(far);
  return createShape([
    interpolatePoint(near.start, near.end, marginFraction),
    interpolatePoint(near.end, near.start, marginFraction),
    interpolatePoint(far.end, far.start, marginFraction),
    interpolatePoint(far.start, far.end, marginFraction),
  ]);
}

/** Lists the corners of `labelShape` relative to the label's centre. */
function listCornerOffsets(labelWidthPx: number, angleDeg: number): Point[] {
  const x = (labelWidthPx + OUTLINE_WIDTH_PX) / 2;
  const y = (DIMENSION_LABEL_HEIGHT_PX + OUTLINE_WIDTH_PX) / 2;
  const corners = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return corners.map((corner) => rotatePoint(corner, angleDeg));
}

/**
 * Lays out the dimensions of consecutive `walls`, longest first. A label overlaps nothing, and no
 * other wall lies between a wall and its line. A wall without such a position has no dimension.
 */
export function layOutDimensions<Measured extends Segment>(
  walls: readonly Measured[],
  viewport: Viewport,
  units: UnitSystem,
  { outline, lines, markers }: PlanObstacles,
  preferredSide: DimensionSide = 'outside',
): Dimension<Measured>[] {
  const corners = walls.flatMap(({ start, end }) => [start, end]);
  const isOutsideOnLeft = walls.length < 2 || isPolygonClockwise(corners);
  const leftOffsetsPx = LINE_OFFSETS_PX[preferredSide].map((offsetPx) =>
    isOutsideOnLeft ? offsetPx : -offsetPx,
  );
  const stripObstacles = createObstacleIndex(outline);
  const labelObstacles = createObstacleIndex([...outline, ...lines, ...markers]);

  function findFreeDimension(wall: Measured): Dimension<Measured> | undefined {
    const text = formatLength(getSegmentLength(wall), units);
    const labelWidthPx = estimateTextWidthPx(text, DIMENSION_FONT_SIZE_PX) + 2 * LABEL_PADDING_PX;
    const labelAngleDeg = getReadableAngleDeg(wall);
    const cornerOffsets = listCornerOffsets(labelWidthPx, labelAngleDeg);
    const isLabelShorter = labelWidthPx < getSegmentLength(wall) * viewport.pxPerM;
    const fractionGroups = isLabelShorter
      ? [LABEL_FRACTIONS, END_LABEL_FRACTIONS]
      : [LABEL_FRACTIONS];
    for (const fractions of fractionGroups) {
      for (const leftOffsetPx of leftOffsetsPx) {
        if (!stripObstacles.isFree(createStripShape(wall, leftOffsetPx, viewport))) continue;
        const line = getOffsetLine(wall, leftOffsetPx, viewport);
        for (const fraction of fractions) {
          const labelCenter = interpolatePoint(line.start, line.end, fraction);
          const labelShape = createShape(
            cornerOffsets.map((offset) => addPoints(labelCenter, offset)),
          );
          if (labelObstacles.isFree(labelShape))
            return { wall, line, text, labelCenter, labelWidthPx, labelAngleDeg, labelShape };
        }
      }
    }
    return undefined;
  }

  return orderBy(walls, [getSegmentLength], ['desc'])
    .filter((wall) => getSegmentLength(wall) * viewport.pxPerM >= MIN_WALL_LENGTH_PX)
    .flatMap((wall) => {
      const dimension = findFreeDimension(wall);
      if (!dimension) return [];
      stripObstacles.addShape(dimension.labelShape);
      labelObstacles.addShape(dimension.labelShape);
      labelObstacles.addShape(createSegmentShape(dimension.line));
      return [dimension];
    });
}

export function listPlanDimensions(
  plan: Plan,
  viewport: Viewport,
  units: UnitSystem,
  obstacles: PlanObstacles,
): Dimension<Wall>[] {
  return plan.isScaled ? layOutDimensions(listWalls(plan.outline), viewport, units, obstacles) : [];
}
