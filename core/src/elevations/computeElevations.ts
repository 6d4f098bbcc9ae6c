import { isPointInPolygon } from '../geometry/polygon';
import { listExcludedRooms } from '../plan/drawing';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { Correction, Reading } from '../records/reading';
import { findNodePosition } from './nodeId';

export interface Elevation extends Point {
  valueMm: number;
}

export interface NodeElevation extends Elevation {
  nodeId: string;
  /** Absent at the reference. */
  reading?: Reading;
  correction?: Correction;
  /** True in a room that is excluded from the topo and its figures. */
  isExcluded: boolean;
}

/**
 * Returns the reference and every reading after its correction.
 * Readings that were taken against another reference are left out.
 */
export function computeElevations(content: SurveyContent): NodeElevation[] {
  const { survey, plan, readings, corrections } = content;
  const { referenceNodeId } = survey;
  if (referenceNodeId === undefined) return [];

  const excludedRooms = listExcludedRooms(content);
  const isInExcludedRoom = (position: Point): boolean =>
    excludedRooms.some((room) => isPointInPolygon(position, room.points));

  const elevations = readings
    .filter((reading) => reading.referenceNodeId === referenceNodeId)
    .map((reading): NodeElevation => {
      const { x, y } = findNodePosition(reading.nodeId, plan.outline) ?? reading;
      const correction = corrections.find(({ id }) => id === reading.correctionId);
      const valueMm = reading.valueMm - (correction?.offsetMm ?? 0);
      const isExcluded = isInExcludedRoom({ x, y });
      return { nodeId: reading.nodeId, x, y, valueMm, reading, correction, isExcluded };
    });

  const position = findNodePosition(referenceNodeId, plan.outline);
  if (!position) return elevations;
  const isExcluded = isInExcludedRoom(position);
  return [{ nodeId: referenceNodeId, ...position, valueMm: 0, isExcluded }, ...elevations];
}
