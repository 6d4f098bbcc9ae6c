import { maxBy, range, sumBy } from 'es-toolkit';

import { getAngleDeg } from '../geometry/point';
import { getSegmentLength, type Segment } from '../geometry/segment';

const PARALLEL_TOLERANCE_DEG = 3;

/** Returns the angle from `axisDeg` or its perpendicular to `angleDeg`, from −45 to 45. */
function getAxisOffsetDeg(angleDeg: number, axisDeg: number): number {
  const differenceDeg = angleDeg - axisDeg;
  return differenceDeg - 90 * Math.round(differenceDeg / 90);
}

/**
 * Returns the angle of the pair of axes along which the most wall length lies.
 * A mean over all walls would be skewed by a bay window or an angled wing.
 */
export function findDominantAngleDeg(walls: readonly Segment[]): number {
  const directions = walls.map((wall) => ({
    angleDeg: getAngleDeg(wall.start, wall.end),
    lengthM: getSegmentLength(wall),
  }));
  const candidates = range(-45, 45).map((axisDeg) => {
    const aligned = directions.filter(
      ({ angleDeg }) => Math.abs(getAxisOffsetDeg(angleDeg, axisDeg)) <= PARALLEL_TOLERANCE_DEG,
    );
    return { axisDeg, aligned, totalLengthM: sumBy(aligned, ({ lengthM }) => lengthM) };
  });
  const best = maxBy(candidates, ({ totalLengthM }) => totalLengthM);
  if (!best || best.totalLengthM === 0) return 0;
  const weightedOffsetSum = sumBy(
    best.aligned,
    ({ angleDeg, lengthM }) => getAxisOffsetDeg(angleDeg, best.axisDeg) * lengthM,
  );
  return best.axisDeg + weightedOffsetSum / best.totalLengthM;
}
