import { blur2 } from 'd3-array';
import { clamp } from 'es-toolkit';

import type { Elevation } from '../elevations/computeElevations';
import { getBounds } from '../geometry/bounds';
import type { Point } from '../records/fields';
import { type ColorBand, type ColorScale, createElevationScale } from './colorScale';
import { createLattice, type Lattice, type Ring, sampleLattice, traceRings } from './lattice';
import { interpolateSurface, type Surface } from './surface';

export const MIN_TOPO_READING_COUNT = 4;
export const TOO_FEW_READINGS_MESSAGE = `Add at least ${MIN_TOPO_READING_COUNT} readings`;
/** More than 3 m from every reading, in whole millimetres, is "Not measured". */
export const UNMEASURED_DISTANCE_M = 3.001;

const SMOOTHING_RADIUS_CELLS = 3;
// Less than the rounding of a reading that was taken to 0.1 in.
const MAX_SMOOTHING_MM = 1.25;
const ROUNDING_TOLERANCE_MM = 1e-6;

export interface TopoMapInput {
  outline: readonly Point[];
  elevations: readonly Elevation[];
  gridSpacingM: number;
  contourIntervalMm: number;
  /** Replaces the scale that fits `elevations`, for a change or for maps that share a scale. */
  scale?: ColorScale;
}

export interface TopoBand extends ColorBand {
  /** Encloses this band and all higher ones, so bands are painted in ascending order. */
  rings: Ring[];
}

export interface TopoMap extends Surface {
  lattice: Lattice;
  /** The bands of the scale that the readings reach, in ascending order. */
  bands: TopoBand[];
  /** Encloses the area beyond `UNMEASURED_DISTANCE_M`. Like a band, it extends past the outline. */
  unmeasuredRings: Ring[];
}

/**
 * Rounded readings form plateaus whose edges follow the grid. Moving each value towards its
 * surroundings, by less than `maxShiftMm`, turns those edges into the curves that they stand for.
 */
function smoothValues(lattice: Lattice, valuesMm: readonly number[], maxShiftMm: number): number[] {
  const blurredMm = [...valuesMm];
  blur2({ data: blurredMm, width: lattice.columnCount }, SMOOTHING_RADIUS_CELLS);
  return valuesMm.map((valueMm, index) => {
    const shiftMm = (blurredMm[index] ?? valueMm) - valueMm;
    return valueMm + maxShiftMm * Math.tanh(shiftMm / maxShiftMm);
  });
}

function traceBands(
  lattice: Lattice,
  valuesMm: readonly number[],
  readingsMm: readonly number[],
  scale: ColorScale,
): TopoBand[] {
  const lowMm = Math.min(...readingsMm) + ROUNDING_TOLERANCE_MM;
  const highMm = Math.max(...readingsMm) - ROUNDING_TOLERANCE_MM;
  const maxShiftMm = Math.min(MAX_SMOOTHING_MM, scale.intervalMm / 2);
  const smoothedMm = smoothValues(lattice, valuesMm, maxShiftMm);
  const findBandIndex = (valueMm: number): number =>
    clamp(scale.bands.filter(({ toMm }) => toMm <= valueMm).length, scale.bands.length - 1);
  return scale.bands
    .slice(findBandIndex(lowMm), findBandIndex(Math.max(lowMm, highMm)) + 1)
    .map((band, index) => {
      // The lowest band is the background, so it also holds what smoothing moved below its edge.
      const thresholdMm = index === 0 ? -Infinity : band.fromMm;
      return { ...band, rings: traceRings(lattice, smoothedMm, thresholdMm) };
    });
}

export function buildTopoMap(input: TopoMapInput): TopoMap {
  const { outline, elevations, gridSpacingM, contourIntervalMm } = input;
  if (elevations.length < MIN_TOPO_READING_COUNT) {
    throw new RangeError(
      `elevations must have at least ${MIN_TOPO_READING_COUNT} items, received ${elevations.length}`,
    );
  }
  if (!(gridSpacingM > 0 && contourIntervalMm > 0)) {
    throw new RangeError(
      `gridSpacingM and contourIntervalMm must be positive, received ${gridSpacingM} and ${contourIntervalMm}`,
    );
  }
  const readingsMm = elevations.map(({ valueMm }) => valueMm);
  const scale = input.scale ?? createElevationScale(readingsMm, contourIntervalMm);
  const lattice = createLattice(getBounds(outline), gridSpacingM);
  const surface = interpolateSurface(lattice, elevations);
  return {
    ...surface,
    lattice,
    bands: traceBands(lattice, surface.valuesMm, readingsMm, scale),
    unmeasuredRings: traceRings(lattice, surface.distancesM, UNMEASURED_DISTANCE_M),
  };
}

/** Returns the value that `topoMap` shows at `point`. */
export function sampleElevationMm(topoMap: TopoMap, point: Point): number {
  return sampleLattice(topoMap.lattice, topoMap.valuesMm, point);
}

/** Returns the distance from `point` to the nearest reading of `topoMap`. */
export function sampleReadingDistanceM(topoMap: TopoMap, point: Point): number {
  return sampleLattice(topoMap.lattice, topoMap.distancesM, point);
}
