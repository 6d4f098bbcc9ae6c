import { getDistance } from '../geometry/point';
import { listWalls, type Wall } from '../geometry/walls';
import type { Vertex } from '../records/plan';
import type { Survey } from '../records/survey';
import { createSurveyRecordBase } from '../records/syncedRecord';
import type { WallProfile } from '../records/wallProfile';
import { MM_PER_METER } from '../units/conversion';

/** Includes a margin for binary fractions, so that stations exactly 0.1 m apart align. */
const ALIGNMENT_TOLERANCE_M = 0.1 + 1e-9;

export type ProfileType = WallProfile['profileType'];
export type ProfileLocation = Pick<WallProfile, 'wallKey' | 'profileType' | 'distanceAlongWallM'>;

/** The id derives from the location, so that two devices that measure it write the same record. */
export function createWallProfile(survey: Survey, location: ProfileLocation): WallProfile {
  const { wallKey, profileType, distanceAlongWallM = 0 } = location;
  const isLevel = profileType === 'level';
  const idSuffix = isLevel ? 'level' : `plumb${Math.round(distanceAlongWallM * MM_PER_METER)}`;
  return {
    recordType: 'wallProfile',
    ...createSurveyRecordBase(survey, `${survey.id}_${wallKey}_${idSuffix}`),
    wallKey,
    profileType,
    ...(isLevel ? { referenceNodeId: survey.referenceNodeId } : { distanceAlongWallM }),
    stations: [],
  };
}

export function areDistancesAligned(firstM: number, secondM: number): boolean {
  return Math.abs(firstM - secondM) <= ALIGNMENT_TOLERANCE_M;
}

export function isSameProfileLocation(first: ProfileLocation, second: ProfileLocation): boolean {
  return (
    first.wallKey === second.wallKey &&
    first.profileType === second.profileType &&
    areDistancesAligned(first.distanceAlongWallM ?? 0, second.distanceAlongWallM ?? 0)
  );
}

/**
 * Finds the wall of `wallKey`. A wall that was since split by a new vertex still spans its two
 * original vertices. Returns undefined when either of those was deleted.
 */
export function findProfileWall(wallKey: string, outline: readonly Vertex[]): Wall | undefined {
  const walls = listWalls(outline);
  const unchangedWall = walls.find((wall) => wall.wallKey === wallKey);
  if (unchangedWall) return unchangedWall;

  const firstPart = walls.find(({ start }) => wallKey.startsWith(`${start.id}_`));
  const lastPart = walls.find(({ end }) => wallKey.endsWith(`_${end.id}`));
  if (!firstPart || !lastPart) return undefined;
  return {
    wallKey,
    start: firstPart.start,
    end: lastPart.end,
    label: `${firstPart.label}–${lastPart.label}`,
    lengthM: getDistance(firstPart.start, lastPart.end),
  };
}

/** Returns true for a level profile that another device measured against a different reference. */
export function hasForeignReference({ referenceNodeId }: WallProfile, survey: Survey): boolean {
  return referenceNodeId !== undefined && referenceNodeId !== survey.referenceNodeId;
}
