import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import {
  ApiError,
  buildReportDocument,
  createReportRecord,
  findReportChoicesError,
  getMediaPath,
  type Media,
  type Member,
  type PrintReportResponse,
  type Project,
  type ReportChoices,
  type ReportInput,
} from '@levelmark/core';
import { TimeoutError } from 'es-toolkit';

import { loadCompanyData } from '../company/companyData';
import { readLogo } from '../company/logo';
import type { ServerDependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { getMediaFilePath, moveFile, withTemporaryFile } from '../media/files';
import { loadProjectContent } from '../projects/projectContent';
import { findRecord } from '../sync/recordQueries';
import { withRecordLock, writeRecords } from '../sync/recordWrites';
import { printPdf } from './printPdf';
import { loadReportPhotos } from './reportPhotos';

interface ReportRequest {
  member: Member;
  projectId: string;
  choices: ReportChoices;
}

function assertNotDeleted(project: Project): void {
  if (project.deleted)
    throw new ApiError('project_deleted', 'This project was deleted. Restore it to make a report.');
}

async function loadReportInput(
  dependencies: ServerDependencies,
  { member, projectId, choices }: ReportRequest,
): Promise<ReportInput> {
  const { database } = dependencies;
  const content = requireFound(
    await loadProjectContent(database, member.companyId, projectId),
    'project',
  );
  assertNotDeleted(content.project);
  const problem = findReportChoicesError(content, choices);
  if (problem !== null) throw new ApiError('invalid_request', problem);

  const logo = await readLogo(dependencies, member.companyId);
  return {
    content,
    choices,
    companyData: await loadCompanyData(database, member.companyId),
    logoSrc: logo && `data:image/png;base64,${logo.toString('base64')}`,
    photosByMediaId: await loadReportPhotos(dependencies, content, choices),
  };
}

async function printReportHtml(html: string, chromiumPath: string | undefined): Promise<Buffer> {
  if (chromiumPath === undefined || !existsSync(chromiumPath)) {
    throw new ApiError(
      'service_unavailable',
      'The server needs Chromium to make PDFs. Ask whoever runs it to install Chromium and set CHROMIUM_PATH. Until then, generate the report in the app.',
    );
  }
  try {
    return await printPdf(html, chromiumPath);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    throw new ApiError(
      'processing_timeout',
      'This report took too long to make. Choose fewer surveys and try again.',
    );
  }
}

/** Stores the file before its records, so that no device sees a report without a PDF. */
function storeReport(
  { database, mediaDirectory }: ServerDependencies,
  member: Member,
  { report, media }: PrintReportResponse,
  pdf: Buffer,
): Promise<void> {
  return withTemporaryFile(mediaDirectory, async (temporaryPath) => {
    await writeFile(temporaryPath, pdf, { flush: true });
    await withRecordLock(database, member.companyId, async (lock) => {
      const project = await findRecord(
        lock.transaction,
        member.companyId,
        'project',
        report.projectId,
      );
      assertNotDeleted(requireFound(project, 'project').record);
      await moveFile(temporaryPath, getMediaFilePath(mediaDirectory, media));
      const writes = [media, report].map((record, index) => {
        const version = lock.version + index + 1;
        return { record, version, editVersion: version, updatedBy: member.id };
      });
      await writeRecords(lock, writes);
    });
  });
}

export async function generateReport(
  dependencies: ServerDependencies,
  request: ReportRequest,
): Promise<PrintReportResponse> {
  const { member, projectId, choices } = request;
  const input = await loadReportInput(dependencies, request);
  const { html, pageCount } = buildReportDocument(input);
  const pdf = await printReportHtml(html, dependencies.chromiumPath);

  const createdAt = dependencies.getNowMs();
  const mediaId = randomUUID();
  const media: Media = {
    recordType: 'media',
    id: mediaId,
    projectId,
    updatedAt: createdAt,
    deleted: false,
    companyId: member.companyId,
    kind: 'report',
    contentType: 'application/pdf',
    byteCount: pdf.length,
    remoteUrl: getMediaPath(mediaId),
  };
  const report = createReportRecord(input.content, choices, {
    id: randomUUID(),
    mediaId,
    pageCount,
    createdAt,
  });
  await storeReport(dependencies, member, { report, media }, pdf);
  return { report, media };
}
