import RBush from 'rbush';

import type { Point } from '../records/fields';
import { type Bounds, expandBounds, getBounds } from './bounds';
import { getDistanceToSegment, type Segment } from './segment';

/** Finds the segments within `radiusM` of `point`, in their original order. */
export type SegmentSearch = (point: Point, radiusM: number) => Segment[];

/** Returns a function that lists the indexes of the `segments` whose bounding box touches `bounds`. */
export function indexSegmentBounds(segments: readonly Segment[]): (bounds: Bounds) => number[] {
  const tree = new RBush<Bounds & { index: number }>().load(
    segments.map(({ start, end }, index) => ({ index, ...getBounds([start, end]) })),
  );
  return (bounds) => tree.search(bounds).map(({ index }) => index);
}

export function createSegmentSearch(segments: readonly Segment[]): SegmentSearch {
  const listIndexesInBounds = indexSegmentBounds(segments);
  return (point, radiusM) =>
    listIndexesInBounds(expandBounds(getBounds([point]), radiusM))
      .sort((first, second) => first - second)
      .flatMap((index) => segments[index] ?? [])
      .filter((segment) => getDistanceToSegment(point, segment) <= radiusM);
}
