import stringifyStable from 'fast-json-stable-stringify';
import { z } from 'zod';

import { listSurveyRecords, type ProjectContent } from '../records/content';
import { mediaSchema } from '../records/media';
import { type Report, reportSchema } from '../records/report';
import { listSelectedSurveys, type ReportChoices } from './choices';

export const REPORT_OUTDATED_MESSAGE = 'The survey has changed since this report was made.';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The response of `POST /projects/:id/reports`, whose body is a `ReportChoices`. */
export const printReportResponseSchema = z.object({ report: reportSchema, media: mediaSchema });
export type PrintReportResponse = z.infer<typeof printReportResponseSchema>;

function computeFnv1aHash(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

/**
 * Hashes content and not `updatedAt`: an offline edit can arrive with a time before the report's,
 * and an undone edit changes nothing. A survey's status and underlay are not printed.
 */
function computeSourceHash(content: ProjectContent, surveyIds: readonly string[]): string {
  const { clientName, address } = content.project;
  const records = listSelectedSurveys(content, surveyIds)
    .flatMap(listSurveyRecords)
    .map((record) => ({ ...record, updatedAt: undefined, status: undefined, underlay: undefined }));
  return computeFnv1aHash(stringifyStable({ clientName, address, records }));
}

export function createReportRecord(
  content: ProjectContent,
  choices: ReportChoices,
  file: Pick<Report, 'id' | 'mediaId' | 'pageCount' | 'createdAt'>,
): Report {
  const surveyIds = listSelectedSurveys(content, choices.surveyIds).map(({ survey }) => survey.id);
  return {
    ...file,
    recordType: 'report',
    projectId: content.project.id,
    updatedAt: file.createdAt,
    deleted: false,
    surveyIds,
    sections: [...new Set([...choices.sections, 'disclaimer' as const])],
    message: choices.message,
    sourceHash: computeSourceHash(content, surveyIds),
    revoked: false,
  };
}

export function isReportOutdated(report: Report, content: ProjectContent): boolean {
  if (report.sourceHash === undefined) return false;
  return report.sourceHash !== computeSourceHash(content, report.surveyIds);
}

/** Returns the latest report if it never had a link, and no survey was added or changed since. */
export function findReportToShare(content: ProjectContent): Report | undefined {
  const report = content.reports.at(-1);
  if (!report || report.shareExpiresAt !== undefined) return undefined;
  const hasNewSurvey = content.surveys.some(({ survey }) => survey.createdAt > report.createdAt);
  return hasNewSurvey || isReportOutdated(report, content) ? undefined : report;
}
