import { polygonContains } from 'd3-polygon';
import { maxBy, range } from 'es-toolkit';

import { getBounds } from '../geometry/bounds';
import { convertToCoordinatePairs, getDistanceToBoundary } from '../geometry/polygon';
import { convertAllToScreen } from '../plan/scene/screenPoints';
import type { Point } from '../records/fields';
import { buildPolygonPath, type Scene } from '../scene/primitives';
import type { Size, Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { buildRingsPath } from './bandScene';
import type { Topo } from './surveyTopo';
import { sampleReadingDistanceM, type TopoMap, UNMEASURED_DISTANCE_M } from './topoMap';

const HATCH_PITCH_PX = 9;
const FADE_OPACITY = 0.78;
const LABEL_SEARCH_STEP_COUNT = 16;

function buildHatchPath({ widthPx, heightPx }: Size): string {
  return range(0, Math.ceil(widthPx + heightPx), HATCH_PITCH_PX)
    .map((x) => `M${x} 0l${-heightPx} ${heightPx}`)
    .join('');
}

/** Fades and hatches the area that is far from every reading. It extends past the outline. */
export function buildUnmeasuredScene({ unmeasuredRings }: TopoMap, viewport: Viewport): Scene {
  if (unmeasuredRings.length === 0) return [];
  const d = buildRingsPath(unmeasuredRings, viewport);
  const hatchPaint = { stroke: PALETTE.disabled, strokeWidth: 1 };
  return [
    { type: 'path', d, fill: PALETTE.surface, fillRule: 'evenodd', opacity: FADE_OPACITY },
    {
      type: 'group',
      clipPathData: d,
      children: [{ type: 'path', d: buildHatchPath(viewport), ...hatchPaint }],
    },
  ];
}

export function buildExcludedRoomsScene({ excludedRooms }: Topo, viewport: Viewport): Scene {
  return excludedRooms.map((room) => ({
    type: 'path',
    d: buildPolygonPath(convertAllToScreen(room.points, viewport)),
    fill: PALETTE.divider,
    stroke: PALETTE.mutedLine,
    strokeWidth: 1,
  }));
}

/** Returns the position deepest inside the hatched part of the floor, if there is one. */
export function findUnmeasuredCenter({ map, content, excludedRooms }: Topo): Point | undefined {
  if (!map || map.unmeasuredRings.length === 0) return undefined;
  const { outline } = content.plan;
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const floor = convertToCoordinatePairs(outline);
  const rooms = excludedRooms.map((room) => convertToCoordinatePairs(room.points));
  const getDepthM = (point: Point): number =>
    sampleReadingDistanceM(map, point) - UNMEASURED_DISTANCE_M;
  const fractions = range(1, LABEL_SEARCH_STEP_COUNT).map((step) => step / LABEL_SEARCH_STEP_COUNT);
  const candidates = fractions
    .flatMap((fractionY) =>
      fractions.map((fractionX) => ({
        x: minX + fractionX * (maxX - minX),
        y: minY + fractionY * (maxY - minY),
      })),
    )
    .filter((point) => getDepthM(point) > 0)
    .filter(({ x, y }) => polygonContains(floor, [x, y]))
    .filter(({ x, y }) => !rooms.some((room) => polygonContains(room, [x, y])));
  return maxBy(candidates, (point) =>
    Math.min(getDepthM(point), getDistanceToBoundary(point, outline)),
  );
}
