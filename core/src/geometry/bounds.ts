import type { Point } from '../records/fields';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns the bounding box of `points`; for no points, an empty box at the origin. */
export function getBounds(points: readonly Point[]): Bounds {
  const first = points[0] ?? { x: 0, y: 0 };
  const bounds = { minX: first.x, minY: first.y, maxX: first.x, maxY: first.y };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** Returns the longer side of the bounding box of `points`. */
export function getExtent(points: readonly Point[]): number {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return Math.max(maxX - minX, maxY - minY);
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function translateBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): Bounds {
  return { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function isPointInBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}
