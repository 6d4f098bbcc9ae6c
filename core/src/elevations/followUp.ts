import { uniqBy } from 'es-toolkit';

import type { SurveyContent } from '../records/content';
import { createFirstSurvey, type CreationContext } from '../records/newProject';
import { getPlanId } from '../records/plan';
import type { PlanItem } from '../records/planItem';
import type { Correction } from '../records/reading';
import type { Survey } from '../records/survey';
import { createSurveyRecordBase, type SyncedRecord } from '../records/syncedRecord';
import { createCorrection } from './corrections';

function copyPlanItem({ widthMm, ...item }: PlanItem, survey: Survey, id: string): PlanItem {
  const copy = { ...item, ...createSurveyRecordBase(survey, id) };
  if (item.kind !== 'crack') return copy;
  return { ...copy, originalCrackId: item.originalCrackId ?? item.id };
}

/** Copies the plan, markup and reference of `earlier`, and no reading, photo or crack width. */
export function createFollowUpSurvey(
  earlier: SurveyContent,
  retainedCorrections: readonly Correction[],
  context: CreationContext,
): { survey: Survey; records: SyncedRecord[] } {
  const { projectId, areaName, seriesId, referenceNodeId, referenceNote, gridSpacingM } =
    earlier.survey;
  const emptySurvey = createFirstSurvey(projectId, areaName, context);
  const survey: Survey = {
    ...emptySurvey,
    // A follow-up sorts after its source even when this device's clock is behind.
    date: Math.max(emptySurvey.date, earlier.survey.date),
    createdAt: Math.max(emptySurvey.createdAt, earlier.survey.createdAt + 1),
    seriesId,
    referenceNodeId,
    referenceNote,
    gridSpacingM,
  };
  const records = [
    survey,
    { ...earlier.plan, ...createSurveyRecordBase(survey, getPlanId(survey.id)) },
    ...earlier.planItems.map((item) => copyPlanItem(item, survey, context.createId())),
    ...retainedCorrections.map((details) => createCorrection(survey, context.createId(), details)),
  ];
  return { survey, records };
}

/** Returns the latest survey of each series, the most recent first. `surveys` is sorted by date. */
export function listLatestSurveysBySeries(surveys: readonly SurveyContent[]): SurveyContent[] {
  return uniqBy([...surveys].reverse(), ({ survey }) => survey.seriesId);
}
