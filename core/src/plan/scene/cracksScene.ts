import { addPoints, getDirection, scalePoint } from '../../geometry/point';
import { listPolylineSegments } from '../../geometry/polygon';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import type { LabelOptions } from '../../scene/labels';
import { buildPolylinePath, type PathPrimitive, type Scene } from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { filterItemsByKind, getItemPosition } from '../drawing';
import { getLeftNormal, getMidpoint } from '../segments';
import type { ItemLabel } from './labelLayout';
import { convertAllToScreen } from './screenPoints';

const LABEL_DISTANCES_PX = [16, 28];
const LABEL_STYLE: LabelOptions = {
  fontSize: 11,
  fontWeight: 700,
  fill: PALETTE.danger,
  backingColor: PALETTE.surface,
};

/** A crack that runs up a wall has one point on the plan, and is drawn as this zigzag around it. */
const POINT_CRACK_OFFSETS_PX: Point[] = [
  { x: -7, y: -8 },
  { x: 2, y: -3 },
  { x: -2, y: 3 },
  { x: 7, y: 8 },
];

export function listCrackScreenPoints(crack: PlanItem, viewport: Viewport): Point[] {
  if (crack.points.length > 1) return convertAllToScreen(crack.points, viewport);
  const center = convertToScreen(getItemPosition(crack), viewport);
  return POINT_CRACK_OFFSETS_PX.map((offset) => addPoints(center, offset));
}

export function buildCrackLine(screenPoints: readonly Point[]): PathPrimitive {
  return {
    type: 'path',
    d: buildPolylinePath(screenPoints),
    stroke: PALETTE.danger,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

export function buildCrackLinesScene(planItems: readonly PlanItem[], viewport: Viewport): Scene {
  return filterItemsByKind(planItems, 'crack').map((crack) => ({
    type: 'group',
    id: crack.id,
    children: [buildCrackLine(listCrackScreenPoints(crack, viewport))],
  }));
}

/** Lists positions around a polyline, nearest first: beside its middle, then around its ends. */
function listLabelCenters(screenPoints: readonly Point[]): Point[] {
  const segments = listPolylineSegments(screenPoints);
  const middleSegment = segments[Math.floor(segments.length / 2)];
  const [start] = screenPoints;
  const end = screenPoints.at(-1);
  if (!middleSegment || !start || !end) return [];
  const normal = getLeftNormal({ start, end });
  const middle = getMidpoint(middleSegment);
  const direction = getDirection(start, end);
  return LABEL_DISTANCES_PX.flatMap((distancePx) => {
    const listSides = (anchor: Point): Point[] =>
      [-distancePx, distancePx].map((offsetPx) => addPoints(anchor, scalePoint(normal, offsetPx)));
    return [
      ...listSides(middle),
      addPoints(end, scalePoint(direction, distancePx)),
      addPoints(start, scalePoint(direction, -distancePx)),
      ...listSides(end),
      ...listSides(start),
    ];
  });
}

export function listCrackLabels(planItems: readonly PlanItem[], viewport: Viewport): ItemLabel[] {
  return filterItemsByKind(planItems, 'crack').map((crack) => ({
    itemId: crack.id,
    lines: [crack.label],
    centers: listLabelCenters(listCrackScreenPoints(crack, viewport)),
    style: LABEL_STYLE,
  }));
}
