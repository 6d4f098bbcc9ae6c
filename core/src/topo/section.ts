import { maxBy, range, sortBy } from 'es-toolkit';

import type { NodeElevation } from '../elevations/computeElevations';
import { getDistance, interpolatePoint } from '../geometry/point';
import { findNearestPointOnSegment, getDistanceToSegment } from '../geometry/segment';
import type { ChartPoint } from '../scene/lineChart';
import { sampleTopo } from './sample';
import type { Topo } from './surveyTopo';

// A reading farther to the side would count the floor's cross slope as a departure.
const MAX_SIDE_OFFSET_M = 0.35;

export interface SectionReading extends ChartPoint {
  elevation: NodeElevation;
  /** The height above the straight line between the ends. */
  departureMm: number;
}

export interface Section {
  start: NodeElevation;
  end: NodeElevation;
  lengthM: number;
  /** False on an unscaled plan, where `lengthM` and `distM` are not true metres. */
  isScaled: boolean;
  /** The readings on the line, the ends included, in order. */
  readings: SectionReading[];
  /** Undefined when no reading lies between the ends. */
  largestDeparture: SectionReading | undefined;
  /** The map along the line, in one run for each stretch that the map covers. */
  profileRuns: ChartPoint[][];
}

function listReadings(topo: Topo, start: NodeElevation, end: NodeElevation): SectionReading[] {
  const lengthM = getDistance(start, end);
  const line = { start, end };
  const createReading = (elevation: NodeElevation): SectionReading => {
    const distM = getDistance(start, findNearestPointOnSegment(elevation, line));
    const lineMm = start.valueMm + ((end.valueMm - start.valueMm) * distM) / lengthM;
    const { valueMm } = elevation;
    return { elevation, distM, valueMm, departureMm: valueMm - lineMm };
  };
  const readingsBetween = topo.points
    .filter((point) => getDistanceToSegment(point, line) <= MAX_SIDE_OFFSET_M)
    .map(createReading)
    .filter(({ distM }) => distM > MAX_SIDE_OFFSET_M && distM < lengthM - MAX_SIDE_OFFSET_M);
  return [createReading(start), ...sortBy(readingsBetween, ['distM']), createReading(end)];
}

function sampleProfileRuns(topo: Topo, start: NodeElevation, end: NodeElevation): ChartPoint[][] {
  if (!topo.map) return [];
  const lengthM = getDistance(start, end);
  const stepCount = Math.max(1, Math.round(lengthM / topo.map.lattice.cellSizeM));
  const runs: ChartPoint[][] = [[]];
  for (const step of range(stepCount + 1)) {
    const fraction = step / stepCount;
    const sample = sampleTopo(topo, interpolatePoint(start, end, fraction), 0);
    if (sample && 'valueMm' in sample) {
      runs.at(-1)?.push({ distM: fraction * lengthM, valueMm: sample.valueMm });
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length > 1);
}

export function buildSection(topo: Topo, start: NodeElevation, end: NodeElevation): Section {
  const lengthM = getDistance(start, end);
  if (lengthM === 0) {
    throw new RangeError(`start and end must differ, received (${start.x}, ${start.y}) twice`);
  }
  const readings = listReadings(topo, start, end);
  return {
    start,
    end,
    lengthM,
    isScaled: topo.content.plan.isScaled,
    readings,
    largestDeparture: maxBy(readings.slice(1, -1), ({ departureMm }) => Math.abs(departureMm)),
    profileRuns: sampleProfileRuns(topo, start, end),
  };
}
