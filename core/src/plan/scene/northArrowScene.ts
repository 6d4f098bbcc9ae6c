import { expandBounds, getBounds } from '../../geometry/bounds';
import { addPoints, rotatePoint } from '../../geometry/point';
import type { Point } from '../../records/fields';
import type { Plan } from '../../records/plan';
import { createLabel } from '../../scene/labels';
import { createBoxShape, type Shape } from '../../scene/obstacles';
import type { Scene } from '../../scene/primitives';
import type { Size } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { buildTranslation } from './markersScene';

const NORTH_ARROW_RADIUS_PX = 18;
const MARGIN_PX = 2;

/** The north arrow has no position on the plan: it sits in the top right corner of a drawing. */
export function getNorthArrowCenter({ widthPx }: Size): Point {
  const insetPx = NORTH_ARROW_RADIUS_PX + MARGIN_PX;
  return { x: widthPx - insetPx, y: insetPx };
}

/** Lists the area that the arrow covers in a drawing of `size`, or nothing when north is not set. */
export function listNorthArrowShapes({ northAngleDeg }: Plan, size: Size): Shape[] {
  if (northAngleDeg === undefined) return [];
  const bounds = expandBounds(getBounds([getNorthArrowCenter(size)]), NORTH_ARROW_RADIUS_PX);
  return [createBoxShape(bounds)];
}

export function buildNorthArrowScene(
  { northAngleDeg }: Pick<Plan, 'northAngleDeg'>,
  screenCenter: Point,
): Scene {
  if (northAngleDeg === undefined) return [];
  const letterCenter = addPoints(screenCenter, rotatePoint({ x: 0, y: -11 }, northAngleDeg));
  return [
    {
      type: 'circle',
      cx: screenCenter.x,
      cy: screenCenter.y,
      r: NORTH_ARROW_RADIUS_PX,
      fill: PALETTE.surface,
      stroke: PALETTE.mutedLine,
      strokeWidth: 0.75,
    },
    {
      type: 'path',
      d: 'M0-5L6 13L0 9L-6 13Z',
      fill: PALETTE.text,
      transform: `${buildTranslation(screenCenter)} rotate(${northAngleDeg})`,
    },
    ...createLabel('N', letterCenter, { fontSize: 10, fontWeight: 700 }),
  ];
}
