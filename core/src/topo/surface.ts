import KDBush from 'kdbush';

import type { Elevation } from '../elevations/computeElevations';
import { computeIdwEstimate } from './interpolateIdw';
import { convertToLattice, type Lattice } from './lattice';

const NEIGHBOR_COUNT = 4;
// Inverse-distance weighting reproduces a uniform slope at the nodes and midway between them,
// which is every second lattice point. At the other points it draws a terrace around each node.
const SAMPLE_STEP = 2;
// A node id rounds its position to whole millimetres.
const SNAP_TOLERANCE_M = 0.001;
const INDEX_NODE_SIZE = 8;

export interface Surface {
  valuesMm: number[];
  /** The distance from each lattice point to the nearest reading. */
  distancesM: number[];
}

function snapToLattice(elevation: Elevation, lattice: Lattice): Elevation {
  const snapIndex = (index: number): number =>
    Math.abs(index - Math.round(index)) * lattice.cellSizeM <= SNAP_TOLERANCE_M
      ? Math.round(index)
      : index;
  const { x, y } = convertToLattice(elevation, lattice);
  return { x: snapIndex(x), y: snapIndex(y), valueMm: elevation.valueMm };
}

function sampleIdw(lattice: Lattice, elevations: readonly Elevation[]): Surface {
  const { columnCount, rowCount, cellSizeM } = lattice;
  const spatialIndex = new KDBush(elevations.length, INDEX_NODE_SIZE);
  for (const { x, y } of elevations) spatialIndex.add(x, y);
  spatialIndex.finish();

  const valuesMm = new Array<number>(columnCount * rowCount).fill(NaN);
  const distancesM = [...valuesMm];
  let searchRadius = Infinity;
  for (let y = 0; y < rowCount; y += SAMPLE_STEP) {
    for (let offset = 0; offset < columnCount; offset += SAMPLE_STEP) {
      // Rows alternate in direction, so that each sample is one step from the previous one,
      // whose neighbours are therefore at most one step farther away.
      const x = y % (2 * SAMPLE_STEP) === 0 ? offset : columnCount - 1 - offset;
      const candidates = spatialIndex
        .within(x, y, searchRadius)
        .map((index) => elevations[index])
        .filter((elevation) => elevation !== undefined);
      const estimate = computeIdwEstimate(candidates, { x, y }, NEIGHBOR_COUNT);
      valuesMm[y * columnCount + x] = estimate.valueMm;
      distancesM[y * columnCount + x] = estimate.nearestDistance * cellSizeM;
      searchRadius = estimate.farthestDistance + SAMPLE_STEP + SNAP_TOLERANCE_M / cellSizeM;
    }
  }
  return { valuesMm, distancesM };
}

/** Sets each lattice point between two samples to their mean, along the rows and then the columns. */
function fillBetweenSamples({ columnCount, rowCount }: Lattice, values: number[]): void {
  const setMean = (index: number, stride: number): void => {
    values[index] = ((values[index - stride] ?? NaN) + (values[index + stride] ?? NaN)) / 2;
  };
  for (let y = 0; y < rowCount; y += SAMPLE_STEP) {
    for (let x = 1; x < columnCount; x += SAMPLE_STEP) setMean(y * columnCount + x, 1);
  }
  for (let y = 1; y < rowCount; y += SAMPLE_STEP) {
    for (let x = 0; x < columnCount; x += 1) setMean(y * columnCount + x, columnCount);
  }
}

/**
 * Gives each corner of a cell that holds readings the value of the nearest one, so that a reading
 * between samples, such as a settled corner, keeps its full value.
 */
function assignReadings(
  { columnCount, rowCount }: Lattice,
  valuesMm: number[],
  elevations: readonly Elevation[],
): void {
  const distanceByIndex = new Map<number, number>();
  for (const { x, y, valueMm } of elevations) {
    if (x < 0 || x > columnCount - 1 || y < 0 || y > rowCount - 1) continue;
    for (let row = Math.floor(y); row <= Math.ceil(y); row += 1) {
      for (let column = Math.floor(x); column <= Math.ceil(x); column += 1) {
        const index = row * columnCount + column;
        const distance = Math.hypot(column - x, row - y);
        if (distance >= (distanceByIndex.get(index) ?? Infinity)) continue;
        distanceByIndex.set(index, distance);
        valuesMm[index] = valueMm;
      }
    }
  }
}

export function interpolateSurface(lattice: Lattice, elevations: readonly Elevation[]): Surface {
  const latticeElevations = elevations.map((elevation) => snapToLattice(elevation, lattice));
  const surface = sampleIdw(lattice, latticeElevations);
  fillBetweenSamples(lattice, surface.valuesMm);
  fillBetweenSamples(lattice, surface.distancesM);
  assignReadings(lattice, surface.valuesMm, latticeElevations);
  return surface;
}
