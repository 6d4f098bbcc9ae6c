import { LIMITS } from '../../api/limits';
import { getExtent, isPointInBounds } from '../../geometry/bounds';
import { isSimplePolygon } from '../../geometry/polygon';
import { listWalls } from '../../geometry/walls';
import type { SurveyContent } from '../../records/content';
import type { Point } from '../../records/fields';
import type { Vertex } from '../../records/plan';
import type { SyncedRecord } from '../../records/syncedRecord';
import { getPhotoPinBounds } from '../planBounds';

export const CROSSING_WALLS_ERROR = 'Walls can’t cross or double back on each other';

export function findExtentError(points: readonly Point[]): string | undefined {
  const isTooLarge = getExtent(points) > LIMITS.planExtentM;
  return isTooLarge ? `A plan can be at most ${LIMITS.planExtentM} m (656 ft) across` : undefined;
}

export function findPolygonError(polygon: readonly Point[]): string | undefined {
  if (polygon.length < 3) return 'A shape needs at least 3 corners';
  return isSimplePolygon(polygon) ? findExtentError(polygon) : CROSSING_WALLS_ERROR;
}

/** Readings and profiles name their vertex or wall, and would lose their position without it. */
function findOrphanError(
  { survey, plan, readings, wallProfiles }: SurveyContent,
  outline: readonly Vertex[],
): string | undefined {
  const retainedVertexIds = new Set(outline.map(({ id }) => id));
  for (const { id } of plan.outline.filter((vertex) => !retainedVertexIds.has(vertex.id))) {
    if (id === survey.referenceNodeId)
      return 'This corner is the reference point, so it has to stay';
    if (readings.some(({ nodeId }) => nodeId === id))
      return 'This corner has a reading. Clear it in Elevations first.';
  }
  const retainedWallKeys = new Set(listWalls(outline).map(({ wallKey }) => wallKey));
  const profiledWall = listWalls(plan.outline).find(
    ({ wallKey }) =>
      !retainedWallKeys.has(wallKey) &&
      wallProfiles.some((profile) => profile.wallKey === wallKey && profile.stations.length > 0),
  );
  return profiledWall && `Wall ${profiledWall.label} has a profile. Delete it in Walls first.`;
}

function findRecordError(content: SurveyContent, record: SyncedRecord): string | undefined {
  if (record.deleted) return undefined;
  if (record.recordType === 'plan')
    return findPolygonError(record.outline) ?? findOrphanError(content, record.outline);
  if (record.recordType === 'planItem' && record.kind === 'room')
    return findPolygonError(record.points);
  if (record.recordType === 'photoPin' && !isPointInBounds(record, getPhotoPinBounds(content)))
    return 'Put the pin within 5 m (16 ft) of the drawing';
  return undefined;
}

/** Returns the reason, in the user's words, for which `edit` must not be saved. */
export function findPlanEditError(
  content: SurveyContent,
  edit: readonly SyncedRecord[],
): string | undefined {
  return edit
    .map((record) => findRecordError(content, record))
    .find((error) => error !== undefined);
}
