import { groupBy, sortBy } from 'es-toolkit';

import type { Media } from './media';
import type { PhotoPin } from './photoPin';
import { createEmptyPlan, type Plan } from './plan';
import type { PlanItem } from './planItem';
import type { Project } from './project';
import type { Correction, Reading } from './reading';
import type { Report } from './report';
import type { SiteConditions } from './siteConditions';
import { compareSurveysByDate, type Survey } from './survey';
import { filterRecordsByType, type SyncedRecord } from './syncedRecord';
import type { WallProfile } from './wallProfile';

/** A survey with its records, without tombstones. Each list is sorted by id. */
export interface SurveyContent {
  survey: Survey;
  plan: Plan;
  planItems: PlanItem[];
  readings: Reading[];
  corrections: Correction[];
  wallProfiles: WallProfile[];
  photoPins: PhotoPin[];
}

/** A project with its records, without tombstones. Dated lists run from earliest to latest. */
export interface ProjectContent {
  project: Project;
  surveys: SurveyContent[];
  siteConditions: SiteConditions[];
  reports: Report[];
  media: Media[];
}

export function getSurveyId(record: SyncedRecord): string | undefined {
  return 'surveyId' in record ? record.surveyId : undefined;
}

/** Groups the `records` that belong to `survey`, in the same order on every device. */
export function buildSurveyContent(
  survey: Survey,
  records: readonly SyncedRecord[],
): SurveyContent {
  const surveyRecords = records
    .filter((record) => !record.deleted && getSurveyId(record) === survey.id)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    survey,
    plan: filterRecordsByType(surveyRecords, 'plan')[0] ?? createEmptyPlan(survey),
    planItems: filterRecordsByType(surveyRecords, 'planItem'),
    readings: filterRecordsByType(surveyRecords, 'reading'),
    corrections: filterRecordsByType(surveyRecords, 'correction'),
    wallProfiles: filterRecordsByType(surveyRecords, 'wallProfile'),
    photoPins: filterRecordsByType(surveyRecords, 'photoPin'),
  };
}

export function buildProjectContent(
  project: Project,
  records: readonly SyncedRecord[],
): ProjectContent {
  const projectRecords = records.filter(
    (record) => !record.deleted && record.projectId === project.id,
  );
  const recordsBySurveyId = groupBy(projectRecords, (record) => getSurveyId(record) ?? '');
  return {
    project,
    surveys: filterRecordsByType(projectRecords, 'survey')
      .sort(compareSurveysByDate)
      .map((survey) => buildSurveyContent(survey, recordsBySurveyId[survey.id] ?? [])),
    siteConditions: sortBy(filterRecordsByType(projectRecords, 'siteConditions'), ['fetchedAt']),
    reports: sortBy(filterRecordsByType(projectRecords, 'report'), ['createdAt']),
    media: filterRecordsByType(projectRecords, 'media'),
  };
}

export function listSurveyRecords(content: SurveyContent): SyncedRecord[] {
  return [
    content.survey,
    content.plan,
    ...content.planItems,
    ...content.readings,
    ...content.corrections,
    ...content.wallProfiles,
    ...content.photoPins,
  ];
}

/** Returns `content` as it is after `edit` is saved. */
export function applySurveyEdit(
  content: SurveyContent,
  edit: readonly SyncedRecord[],
): SurveyContent {
  const recordsById = new Map(
    [...listSurveyRecords(content), ...edit].map((record) => [record.id, record]),
  );
  const editedSurvey = filterRecordsByType(edit, 'survey').find(
    (survey) => survey.id === content.survey.id,
  );
  return buildSurveyContent(editedSurvey ?? content.survey, [...recordsById.values()]);
}

/** Returns the surveys that precede `survey` in its series, from the earliest to the latest. */
export function listEarlierSurveys(
  surveys: readonly SurveyContent[],
  survey: Survey,
): SurveyContent[] {
  return surveys.filter(
    (other) =>
      other.survey.seriesId === survey.seriesId && compareSurveysByDate(other.survey, survey) < 0,
  );
}
