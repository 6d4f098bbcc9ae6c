import { groupBy } from 'es-toolkit';

import { LIMITS } from '../api/limits';
import type { SurveyContent } from '../records/content';
import type { Reading } from '../records/reading';
import type { Survey } from '../records/survey';
import { createTombstone } from '../records/syncedRecord';
import { computeElevations } from './computeElevations';
import type { PlanNode } from './grid';

/** Readings that another device took against one reference that is not the survey's. */
export interface ForeignReadingGroup {
  referenceNodeId: string;
  readings: Reading[];
  /** The elevation of that reference, once either reference is measured from the other. */
  referenceElevationMm: number | undefined;
}

/** Returns true once something was measured against the reference, which then cannot move. */
export function isReferenceFixed({ survey, readings, wallProfiles }: SurveyContent): boolean {
  if (survey.referenceNodeId === undefined) return false;
  return [...readings, ...wallProfiles].some(
    ({ referenceNodeId }) => referenceNodeId === survey.referenceNodeId,
  );
}

/** Lists the readings that were taken against another reference than the survey's. */
export function listForeignReadings({ survey, readings }: SurveyContent): Reading[] {
  return readings.filter(({ referenceNodeId }) => referenceNodeId !== survey.referenceNodeId);
}

function findReferenceElevationMm(content: SurveyContent, otherNodeId: string): number | undefined {
  const forward = computeElevations(content).find(({ nodeId }) => nodeId === otherNodeId);
  if (forward) return forward.valueMm;
  const otherContent = { ...content, survey: { ...content.survey, referenceNodeId: otherNodeId } };
  const backward = computeElevations(otherContent).find(
    ({ nodeId }) => nodeId === content.survey.referenceNodeId,
  );
  return backward && -backward.valueMm;
}

export function groupForeignReadings(content: SurveyContent): ForeignReadingGroup[] {
  const groups = groupBy(listForeignReadings(content), ({ referenceNodeId }) => referenceNodeId);
  return Object.entries(groups).map(([referenceNodeId, readings]) => ({
    referenceNodeId,
    readings,
    referenceElevationMm: findReferenceElevationMm(content, referenceNodeId),
  }));
}

/**
 * Returns the edit that expresses `group` against the survey's reference.
 * A reading that would leave the valid range is not converted, and stays flagged.
 */
export function convertForeignReadings(
  { survey }: SurveyContent,
  { readings, referenceElevationMm }: ForeignReadingGroup,
): Reading[] {
  const { referenceNodeId } = survey;
  if (referenceNodeId === undefined || referenceElevationMm === undefined) return [];
  return readings
    .map((reading) =>
      reading.nodeId === referenceNodeId
        ? createTombstone(reading)
        : { ...reading, referenceNodeId, valueMm: reading.valueMm + referenceElevationMm },
    )
    .filter(({ valueMm }) => Math.abs(valueMm) <= LIMITS.readingMagnitudeMm);
}

/** Readings need a reference, and the reference itself takes none. */
export function canTakeReading({ referenceNodeId }: Survey, node: PlanNode | undefined): boolean {
  return referenceNodeId !== undefined && node !== undefined && node.nodeId !== referenceNodeId;
}
