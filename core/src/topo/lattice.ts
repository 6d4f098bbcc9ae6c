import { contours } from 'd3-contour';
import { clamp } from 'es-toolkit';

import type { Bounds } from '../geometry/bounds';
import type { Point } from '../records/fields';

const CELLS_PER_GRID_SPACING = 4;
// Enough for the most readings that a survey holds. A larger, sparsely measured plan gets larger cells.
const MAX_POINT_COUNT = 100_000;

/** Square cells aligned with the survey's grid. Values on a lattice are stored row by row. */
export interface Lattice {
  origin: Point;
  cellSizeM: number;
  /** The counts of points, which are odd. */
  columnCount: number;
  rowCount: number;
}

/** A closed curve, in plan metres, whose first point is not repeated. */
export type Ring = Point[];

/** Creates a lattice that extends past `bounds`, so that rings close outside the outline. */
export function createLattice(bounds: Bounds, gridSpacingM: number): Lattice {
  const cellSizeM = gridSpacingM / CELLS_PER_GRID_SPACING;
  const getFirstIndex = (minM: number): number => 2 * Math.floor((minM / cellSizeM - 1) / 2);
  const getLastIndex = (maxM: number): number => 2 * Math.ceil((maxM / cellSizeM + 1) / 2);
  const firstColumn = getFirstIndex(bounds.minX);
  const firstRow = getFirstIndex(bounds.minY);
  const columnCount = getLastIndex(bounds.maxX) - firstColumn + 1;
  const rowCount = getLastIndex(bounds.maxY) - firstRow + 1;
  if (columnCount * rowCount > MAX_POINT_COUNT) return createLattice(bounds, gridSpacingM * 2);
  const origin = { x: firstColumn * cellSizeM, y: firstRow * cellSizeM };
  return { origin, cellSizeM, columnCount, rowCount };
}

/** Returns the fractional column (`x`) and row (`y`) of the plan position `point`. */
export function convertToLattice(point: Point, { origin, cellSizeM }: Lattice): Point {
  return { x: (point.x - origin.x) / cellSizeM, y: (point.y - origin.y) / cellSizeM };
}

function convertFromLattice({ x, y }: Point, { origin, cellSizeM }: Lattice): Point {
  return { x: origin.x + x * cellSizeM, y: origin.y + y * cellSizeM };
}

/** Interpolates `values` bilinearly at the plan position `point`. */
export function sampleLattice(lattice: Lattice, values: readonly number[], point: Point): number {
  const { columnCount, rowCount } = lattice;
  const { x, y } = convertToLattice(point, lattice);
  const column = clamp(Math.floor(x), 0, columnCount - 2);
  const row = clamp(Math.floor(y), 0, rowCount - 2);
  const sampleRow = (rowIndex: number): number => {
    const left = values[rowIndex * columnCount + column] ?? NaN;
    const right = values[rowIndex * columnCount + column + 1] ?? NaN;
    return left + (right - left) * clamp(x - column, 0, 1);
  };
  const top = sampleRow(row);
  return top + (sampleRow(row + 1) - top) * clamp(y - row, 0, 1);
}

/** Returns the rings that enclose, by the even-odd rule, the `values` at or above `threshold`. */
export function traceRings(lattice: Lattice, values: number[], threshold: number): Ring[] {
  const generator = contours().size([lattice.columnCount, lattice.rowCount]);
  const polygons = generator.contour(values, threshold).coordinates;
  // d3-contour puts a value at the centre of its cell, and repeats the first point of a ring.
  return polygons
    .flat()
    .map((ring) =>
      ring
        .slice(1)
        .map(([x = 0, y = 0]) => convertFromLattice({ x: x - 0.5, y: y - 0.5 }, lattice)),
    );
}
