import { findNearestPoint } from '../geometry/point';
import { isPointInPolygon } from '../geometry/polygon';
import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import type { Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { formatElevation } from '../units/format';
import { buildCallout, buildPointMarker, layOutCallout } from './markers';
import type { Topo } from './surveyTopo';
import { sampleElevationMm, sampleReadingDistanceM, UNMEASURED_DISTANCE_M } from './topoMap';

const FONT_SIZE_PX = 14;

/** What a heat map shows at one position. */
export type TopoSample =
  | { source: 'measured' | 'estimated'; position: Point; valueMm: number }
  | { source: 'unmeasured' | 'excluded'; position: Point };

/** Reads the measured point within `snapRadiusM`, or else the map. Undefined outside the map. */
export function sampleTopo(
  { points, map, content, excludedRooms }: Topo,
  position: Point,
  snapRadiusM: number,
): TopoSample | undefined {
  const point = findNearestPoint(points, position, snapRadiusM);
  if (point) return { source: 'measured', position: point, valueMm: point.valueMm };
  if (!map || !isPointInPolygon(position, content.plan.outline)) return undefined;
  if (excludedRooms.some((room) => isPointInPolygon(position, room.points))) {
    return { source: 'excluded', position };
  }
  if (sampleReadingDistanceM(map, position) >= UNMEASURED_DISTANCE_M) {
    return { source: 'unmeasured', position };
  }
  return { source: 'estimated', position, valueMm: sampleElevationMm(map, position) };
}

export function describeTopoSample(sample: TopoSample, units: UnitSystem): string {
  switch (sample.source) {
    case 'measured':
      return `${formatElevation(sample.valueMm, units)} measured`;
    case 'estimated':
      return `About ${formatElevation(sample.valueMm, units)}`;
    case 'unmeasured':
      return 'Not measured';
    case 'excluded':
      return 'Excluded from the topo';
  }
}

export function buildTopoSampleScene(
  sample: TopoSample,
  viewport: Viewport,
  units: UnitSystem,
): Scene {
  const callout = {
    text: describeTopoSample(sample, units),
    anchor: convertToScreen(sample.position, viewport),
    fontSize: FONT_SIZE_PX,
    color: PALETTE.selection,
  };
  return [
    buildPointMarker(callout.anchor, callout.color),
    ...buildCallout(callout, layOutCallout(callout, viewport)),
  ];
}
