import { polygonContains } from 'd3-polygon';
import { partition } from 'es-toolkit';

import { expandBounds, isPointInBounds } from '../geometry/bounds';
import { convertToCoordinatePairs } from '../geometry/polygon';
import type { ItemLabel } from '../plan/scene/labelLayout';
import { convertAllToScreen } from '../plan/scene/screenPoints';
import type { Point } from '../records/fields';
import { estimateLabelBounds, removeOverlappingLabels } from '../scene/labels';
import { convertToScreen, getScreenBounds, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { formatElevationValue } from '../units/format';
import type { AnnotationStyle } from './keyPoints';
import { getMarkerBounds } from './markers';
import type { Topo } from './surveyTopo';

const MIN_PITCH_EM = 3.8;
const WALL_CLEARANCE_PX = 2.5;
const GRID_TOLERANCE_M = 0.002;
const SHIFT_DIRECTIONS = [
  [0, 0],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
] as const;

/** Moves the label of a point on or near a wall to the inside of `floor`. */
function findCenterInside(
  text: string,
  anchor: Point,
  fontSize: number,
  floor: [number, number][],
): Point {
  const bounds = expandBounds(estimateLabelBounds(text, anchor, fontSize), WALL_CLEARANCE_PX);
  const halfWidthPx = bounds.maxX - anchor.x;
  const halfHeightPx = bounds.maxY - anchor.y;
  const isInside = ({ x, y }: Point): boolean =>
    polygonContains(floor, [x - halfWidthPx, y - halfHeightPx]) &&
    polygonContains(floor, [x + halfWidthPx, y - halfHeightPx]) &&
    polygonContains(floor, [x - halfWidthPx, y + halfHeightPx]) &&
    polygonContains(floor, [x + halfWidthPx, y + halfHeightPx]);
  const centers = SHIFT_DIRECTIONS.map(([directionX, directionY]) => ({
    x: anchor.x + directionX * (halfWidthPx + 1),
    y: anchor.y + directionY * (halfHeightPx + 1),
  }));
  return centers.find(isInside) ?? anchor;
}

/** Lists the values in view, thinned to every second, third or later grid line to fit the zoom. */
export function listValueLabels(
  { points, content }: Topo,
  viewport: Viewport,
  { units, fontSize }: AnnotationStyle,
): ItemLabel[] {
  const minPitchPx = MIN_PITCH_EM * fontSize;
  const { gridSpacingM } = content.survey;
  const pitchM = Math.ceil(minPitchPx / viewport.pxPerM / gridSpacingM) * gridSpacingM;
  const isOnPitch = (coordinateM: number): boolean =>
    Math.abs(coordinateM - Math.round(coordinateM / pitchM) * pitchM) <= GRID_TOLERANCE_M;
  const view = getScreenBounds(viewport);
  const candidates = points
    .map((point) => {
      const anchor = convertToScreen(point, viewport);
      return { point, anchor, bounds: getMarkerBounds(anchor, minPitchPx / 2) };
    })
    .filter(({ anchor }) => isPointInBounds(anchor, view));
  const [regular, others] = partition(
    candidates,
    ({ point }) => isOnPitch(point.x) && isOnPitch(point.y),
  );

  const floor = convertToCoordinatePairs(convertAllToScreen(content.plan.outline, viewport));
  return removeOverlappingLabels([...regular, ...others]).map(({ point, anchor }) => {
    const text = formatElevationValue(point.valueMm, units);
    return {
      itemId: point.nodeId,
      lines: [text],
      centers: [findCenterInside(text, anchor, fontSize, floor)],
      style: { fontSize, backingColor: PALETTE.surface },
    };
  });
}
