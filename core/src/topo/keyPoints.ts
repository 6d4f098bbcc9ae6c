import type { NodeElevation } from '../elevations/computeElevations';
import type { Bounds } from '../geometry/bounds';
import { isPointInPolygon } from '../geometry/polygon';
import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import type { Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { formatElevationValue, roundElevationMm } from '../units/format';
import {
  buildCallout,
  buildPointMarker,
  buildReferenceMarker,
  getMarkerBounds,
  layOutCallout,
  POINT_MARKER_RADIUS_PX,
  REFERENCE_MARKER_RADIUS_PX,
} from './markers';
import type { Topo } from './surveyTopo';
import { MIN_TOPO_READING_COUNT } from './topoMap';

const WALL_PROXIMITY_M = 0.3;

/** A part of the drawing, with the screen areas that later labels must leave free. */
export interface Annotation {
  scene: Scene;
  obstacles: Bounds[];
}

export interface AnnotationStyle {
  units: UnitSystem;
  fontSize: number;
}

interface KeyPoint {
  prefix: string;
  point: NodeElevation;
}

function listKeyPoints({ kind, points, high, low }: Topo, units: UnitSystem): KeyPoint[] {
  if (!high || !low) return [];
  if (points.length < MIN_TOPO_READING_COUNT) return points.map((point) => ({ prefix: '', point }));
  const lowMm = roundElevationMm(low.valueMm, units);
  const highMm = roundElevationMm(high.valueMm, units);
  if (kind === 'change') {
    return [
      ...(lowMm < 0 ? [{ prefix: 'Drop ', point: low }] : []),
      ...(highMm > 0 ? [{ prefix: 'Rise ', point: high }] : []),
    ];
  }
  if (lowMm === highMm) return [];
  return [
    { prefix: 'Low ', point: low },
    { prefix: 'High ', point: high },
  ];
}

/** A callout below such a point covers none of the map. */
function isOnBottomWall({ x, y }: Point, outline: readonly Point[]): boolean {
  return !isPointInPolygon({ x, y: y + WALL_PROXIMITY_M }, outline);
}

/** Marks the reference and the extremes, or every point when they are too few for a map. */
export function annotateKeyPoints(
  topo: Topo,
  viewport: Viewport,
  { units, fontSize }: AnnotationStyle,
): Annotation {
  const callouts = listKeyPoints(topo, units).map(({ prefix, point }) => ({
    text: prefix + formatElevationValue(point.valueMm, units),
    anchor: convertToScreen(point, viewport),
    fontSize,
    color: PALETTE.text,
    prefersBelow: isOnBottomWall(point, topo.content.plan.outline),
  }));
  const scene = callouts.map(({ anchor, color }) => buildPointMarker(anchor, color));
  const obstacles = callouts.map(({ anchor }) => getMarkerBounds(anchor, POINT_MARKER_RADIUS_PX));
  if (topo.reference) {
    const center = convertToScreen(topo.reference, viewport);
    scene.push(...buildReferenceMarker(center));
    obstacles.push(getMarkerBounds(center, REFERENCE_MARKER_RADIUS_PX));
  }
  for (const callout of callouts) {
    const bounds = layOutCallout(callout, viewport, obstacles);
    scene.push(...buildCallout(callout, bounds));
    obstacles.push(bounds);
  }
  return { scene, obstacles };
}
