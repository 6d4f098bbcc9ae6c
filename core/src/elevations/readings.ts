import type { SurveyContent } from '../records/content';
import { getReadingId, type Reading } from '../records/reading';
import type { Survey } from '../records/survey';
import { createSurveyRecordBase } from '../records/syncedRecord';
import { getGridIndex, type PlanNode } from './grid';

/** Two entries that differ by at most 0.1 in are the same measurement. */
const REPEAT_TOLERANCE_MM = 2.6;

export function createReading(
  survey: Survey,
  { nodeId, x, y }: PlanNode,
  valueMm: number,
  correctionId?: string,
): Reading {
  const { referenceNodeId } = survey;
  if (referenceNodeId === undefined) {
    throw new Error(`survey.referenceNodeId must be set to record node ${nodeId}`);
  }
  return {
    recordType: 'reading',
    ...createSurveyRecordBase(survey, getReadingId(survey.id, nodeId)),
    nodeId,
    referenceNodeId,
    ...getGridIndex({ x, y }, survey.gridSpacingM),
    x,
    y,
    valueMm,
    correctionId,
  };
}

/** Marks `reading` as confirmed when it repeats the reading that it replaces in `content`. */
export function confirmRepeatedReading(reading: Reading, content: SurveyContent): Reading {
  const isRepeated = content.readings.some(
    (previous) =>
      previous.id === reading.id &&
      previous.referenceNodeId === reading.referenceNodeId &&
      previous.correctionId === reading.correctionId &&
      Math.abs(previous.valueMm - reading.valueMm) <= REPEAT_TOLERANCE_MM,
  );
  return isRepeated ? { ...reading, isConfirmed: true } : reading;
}
