import { minBy, partition, sortBy, uniqWith } from 'es-toolkit';

import { findNodePosition } from '../elevations/nodeId';
import { getDistance } from '../geometry/point';
import type { Wall } from '../geometry/walls';
import type { SurveyContent } from '../records/content';
import { compareSurveysByDate } from '../records/survey';
import type { Station, WallProfile } from '../records/wallProfile';
import { REFERENCE_TOLERANCE_M } from '../topo/commonReference';
import {
  createWallProfile,
  findProfileWall,
  hasForeignReference,
  isSameProfileLocation,
  type ProfileLocation,
} from './wallProfiles';

export interface DatedStations {
  date: number;
  stations: Station[];
}

/** A profile with the earlier profiles of the same type and position. */
export interface WallProfileHistory {
  profile: WallProfile;
  /** Undefined when the wall is no longer on the plan. */
  wall: Wall | undefined;
  current: DatedStations;
  /** The latest first. */
  earlier: DatedStations[];
  /** Text for the user, when different references keep level profiles from being related. */
  referenceWarning: string | undefined;
}

interface SurveyProfile {
  content: SurveyContent;
  profile: WallProfile;
}

/** A plumb profile is relative to its base station, so the laser's position cancels out. */
function getDatedStations({ content, profile }: SurveyProfile): DatedStations {
  const baseMm = profile.profileType === 'plumb' ? (profile.stations[0]?.valueMm ?? 0) : 0;
  return {
    date: content.survey.date,
    stations: profile.stations.map(({ distM, valueMm }) => ({ distM, valueMm: valueMm - baseMm })),
  };
}

function getReferenceNodeId({ content, profile }: SurveyProfile): string | undefined {
  return profile.referenceNodeId ?? content.survey.referenceNodeId;
}

function haveSameReference(first: SurveyProfile, second: SurveyProfile): boolean {
  if (getReferenceNodeId(first) === getReferenceNodeId(second)) return true;
  const [firstPosition, secondPosition] = [first, second].map((entry) =>
    findNodePosition(getReferenceNodeId(entry) ?? '', entry.content.plan.outline),
  );
  if (!firstPosition || !secondPosition) return false;
  return getDistance(firstPosition, secondPosition) <= REFERENCE_TOLERANCE_M;
}

/** Returns the nearest match, because two offline devices can each add a profile near `target`. */
export function findMatchingProfile(
  content: SurveyContent,
  target: ProfileLocation,
): WallProfile | undefined {
  return minBy(
    content.wallProfiles.filter((profile) => isSameProfileLocation(profile, target)),
    (profile) => Math.abs((profile.distanceAlongWallM ?? 0) - (target.distanceAlongWallM ?? 0)),
  );
}

function getReferenceWarning(current: SurveyProfile, unrelatedCount: number): string | undefined {
  if (hasForeignReference(current.profile, current.content.survey)) {
    return 'This profile was measured from a different reference point than the rest of this survey.';
  }
  if (unrelatedCount === 0) return undefined;
  return 'An earlier profile of this wall used a different reference point, so it is not compared.';
}

export function buildWallProfileHistory(
  profile: WallProfile,
  content: SurveyContent,
  earlierSurveys: readonly SurveyContent[],
): WallProfileHistory {
  const current = { content, profile };
  const matches = [...earlierSurveys]
    .sort((first, second) => compareSurveysByDate(second.survey, first.survey))
    .flatMap((earlierContent) => {
      const match = findMatchingProfile(earlierContent, profile);
      return match ? [{ content: earlierContent, profile: match }] : [];
    });
  const [comparable, unrelated] = partition(
    matches,
    (match) => profile.profileType === 'plumb' || haveSameReference(match, current),
  );
  return {
    profile,
    wall: findProfileWall(profile.wallKey, content.plan.outline),
    current: getDatedStations(current),
    earlier: comparable.map(getDatedStations),
    referenceWarning: getReferenceWarning(current, unrelated.length),
  };
}

/** Lists the profiles of `content` wall by wall, a level profile before the plumb profiles. */
export function listWallProfileHistories(
  content: SurveyContent,
  earlierSurveys: readonly SurveyContent[],
): WallProfileHistory[] {
  const { outline } = content.plan;
  const histories = content.wallProfiles.map((profile) =>
    buildWallProfileHistory(profile, content, earlierSurveys),
  );
  return sortBy(histories, [
    ({ wall }) => (wall ? outline.indexOf(wall.start) : outline.length),
    ({ profile }) => profile.distanceAlongWallM ?? -1,
  ]);
}

/** Lists an empty profile for each location that an earlier survey measured and `content` has not. */
export function listProposedProfileHistories(
  content: SurveyContent,
  earlierSurveys: readonly SurveyContent[],
): WallProfileHistory[] {
  const earlierProfiles = [...earlierSurveys].reverse().flatMap(({ wallProfiles }) => wallProfiles);
  return uniqWith(earlierProfiles, isSameProfileLocation)
    .filter((profile) => !findMatchingProfile(content, profile))
    .map((profile) =>
      buildWallProfileHistory(createWallProfile(content.survey, profile), content, earlierSurveys),
    )
    .filter(({ wall }) => wall);
}
