import { polygonArea, polygonContains } from 'd3-polygon';

import type { Point } from '../records/fields';
import { expandBounds, getBounds } from './bounds';
import {
  areSegmentsIntersecting,
  getDistanceToSegment,
  isPointOnSegment,
  type Segment,
} from './segment';
import { indexSegmentBounds } from './segmentSearch';

// A node id rounds its position to whole millimetres, which can move it just outside a wall.
const BOUNDARY_TOLERANCE_M = 0.002;

export function convertToCoordinatePairs(points: readonly Point[]): [number, number][] {
  return points.map(({ x, y }) => [x, y]);
}

export function listPolylineSegments<Endpoint extends Point>(
  points: readonly Endpoint[],
): Segment<Endpoint>[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return end ? [{ start, end }] : [];
  });
}

export function listPolygonEdges<Endpoint extends Point>(
  polygon: readonly Endpoint[],
): Segment<Endpoint>[] {
  return polygon.map((start, index) => ({
    start,
    end: polygon[(index + 1) % polygon.length] ?? start,
  }));
}

export function getPolygonArea(polygon: readonly Point[]): number {
  return Math.abs(polygonArea(convertToCoordinatePairs(polygon)));
}

/** Returns true when the vertices run clockwise on the plan, whose y axis points down. */
export function isPolygonClockwise(polygon: readonly Point[]): boolean {
  return polygonArea(convertToCoordinatePairs(polygon)) < 0;
}

export function getDistanceToBoundary(point: Point, polygon: readonly Point[]): number {
  return Math.min(...listPolygonEdges(polygon).map((edge) => getDistanceToSegment(point, edge)));
}

function isPointOnBoundary(point: Point, polygon: readonly Point[]): boolean {
  return getDistanceToBoundary(point, polygon) <= BOUNDARY_TOLERANCE_M;
}

/** Returns true for a point inside `polygon` or on its boundary. */
export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  if (polygon.length < 3) return false;
  return (
    polygonContains(convertToCoordinatePairs(polygon), [point.x, point.y]) ||
    isPointOnBoundary(point, polygon)
  );
}

function isFoldedBack(edge: Segment, nextEdge: Segment): boolean {
  return isPointOnSegment(edge.start, nextEdge) || isPointOnSegment(nextEdge.end, edge);
}

/** Returns true when edges meet only at the vertex that consecutive edges share. */
export function isSimplePolygon(polygon: readonly Point[]): boolean {
  if (polygon.length < 3) return false;
  const edges = listPolygonEdges(polygon);
  const listIndexesInBounds = indexSegmentBounds(edges);
  return edges.every((edge, index) => {
    const bounds = expandBounds(getBounds([edge.start, edge.end]), BOUNDARY_TOLERANCE_M);
    return listIndexesInBounds(bounds).every((otherIndex) => {
      const otherEdge = edges[otherIndex];
      if (!otherEdge || otherIndex <= index) return true;
      if (otherIndex === index + 1) return !isFoldedBack(edge, otherEdge);
      if (index === 0 && otherIndex === edges.length - 1) return !isFoldedBack(otherEdge, edge);
      return !areSegmentsIntersecting(edge, otherEdge);
    });
  });
}
