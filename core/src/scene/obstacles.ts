import RBush from 'rbush';

import { type Bounds, getBounds } from '../geometry/bounds';
import { listPolygonEdges } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import type { Point } from '../records/fields';

/** A convex polygon or a segment in screen pixels, with its bounding box. */
export interface Shape extends Bounds {
  points: readonly Point[];
}

export function createShape(points: readonly Point[]): Shape {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return { minX, minY, maxX, maxY, points };
}

export function createSegmentShape({ start, end }: Segment): Shape {
  return createShape([start, end]);
}

export function createBoxShape({ minX, minY, maxX, maxY }: Bounds): Shape {
  const points = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  return { minX, minY, maxX, maxY, points };
}

function projectShape(
  { points }: Shape,
  axisX: number,
  axisY: number,
): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const { x, y } of points) {
    const projection = x * axisX + y * axisY;
    if (projection < min) min = projection;
    if (projection > max) max = projection;
  }
  return { min, max };
}

function hasSeparatingEdge(shape: Shape, other: Shape): boolean {
  return listPolygonEdges(shape.points).some(({ start, end }) => {
    // The search of the tree has already found an overlap along both screen axes.
    if (start.x === end.x || start.y === end.y) return false;
    const first = projectShape(shape, end.y - start.y, start.x - end.x);
    const second = projectShape(other, end.y - start.y, start.x - end.x);
    return first.max < second.min || second.max < first.min;
  });
}

/** The shapes that a label must not overlap. */
export interface ObstacleIndex {
  addShape: (shape: Shape) => void;
  isFree: (shape: Shape) => boolean;
}

export function createObstacleIndex(shapes: readonly Shape[]): ObstacleIndex {
  const tree = new RBush<Shape>().load(shapes);
  return {
    addShape: (shape) => void tree.insert(shape),
    // The separating axis theorem, since the bounding box of a slanted shape is mostly empty.
    isFree: (shape) =>
      tree
        .search(shape)
        .every((other) => hasSeparatingEdge(shape, other) || hasSeparatingEdge(other, shape)),
  };
}
