import { randomUUID } from 'node:crypto';

import {
  createProjectWithSurvey,
  createSurveyRecordBase,
  getReadingId,
  type Media,
  type Project,
  type ProjectDetails,
  type Reading,
  type Report,
  type ShareResponse,
  shareResponseSchema,
  type Survey,
  type SyncedRecord,
} from '@levelmark/core';

import { type ApiClient, readSuccessBody } from './apiClient';
import { SAMPLE_PDF } from './sampleFiles';

const GRID_COLUMN_COUNT = 60;

interface TestProject {
  project: Project;
  survey: Survey;
}
interface TestReport extends TestProject {
  media: Media;
  report: Report;
}

export function createTestProject(
  { company, member }: ApiClient,
  details: Partial<ProjectDetails> = {},
): TestProject {
  return createProjectWithSurvey(
    { clientName: 'Test Client', address: '', notes: '', ...details },
    { company, member, now: new Date(), createId: randomUUID },
  );
}

export function createTestReading(survey: Survey, nodeIndex: number, valueMm = 0): Reading {
  const gridX = nodeIndex % GRID_COLUMN_COUNT;
  const gridY = Math.floor(nodeIndex / GRID_COLUMN_COUNT);
  const nodeId = `node-${nodeIndex}`;
  return {
    recordType: 'reading',
    ...createSurveyRecordBase(survey, getReadingId(survey.id, nodeId)),
    nodeId,
    referenceNodeId: 'reference',
    gridX,
    gridY,
    x: gridX,
    y: gridY,
    valueMm,
  };
}

export function createTestMedia({ id, companyId }: Project, kind: 'photo' | 'report'): Media {
  const contentType = kind === 'photo' ? 'image/jpeg' : 'application/pdf';
  return {
    recordType: 'media',
    id: randomUUID(),
    projectId: id,
    companyId,
    updatedAt: 0,
    deleted: false,
    kind,
    contentType,
    byteCount: 0,
  };
}

/** Saves `records` over whatever the server holds, and throws if one is rejected. */
export async function saveRecords(
  client: ApiClient,
  records: readonly SyncedRecord[],
): Promise<void> {
  const results = await client.push(
    records.map((record) => ({ ...record, updatedAt: Date.now() })),
  );
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw new Error(`A record was rejected: ${rejection.message}`);
}

export async function saveTestProject(
  client: ApiClient,
  details?: Partial<ProjectDetails>,
): Promise<TestProject> {
  const { project, survey } = createTestProject(client, details);
  await saveRecords(client, [project, survey]);
  return { project, survey };
}

/** Saves a project with a report whose file is not uploaded yet. */
export async function saveTestReport(client: ApiClient): Promise<TestReport> {
  const { project, survey } = createTestProject(client);
  const media = createTestMedia(project, 'report');
  const report: Report = {
    recordType: 'report',
    id: randomUUID(),
    projectId: project.id,
    updatedAt: 0,
    deleted: false,
    surveyIds: [survey.id],
    sections: ['disclaimer'],
    mediaId: media.id,
    createdAt: Date.now(),
    revoked: false,
  };
  await saveRecords(client, [project, survey, media, report]);
  return { project, survey, media, report };
}

export async function shareTestReport(
  client: ApiClient,
): Promise<TestReport & { link: ShareResponse }> {
  const saved = await saveTestReport(client);
  await readSuccessBody(await client.upload(saved.media.id, SAMPLE_PDF));
  const response = await client.request('POST', `/reports/${saved.report.id}/share`);
  return { ...saved, link: shareResponseSchema.parse(await readSuccessBody(response)) };
}
