import {
  buildReportDocument,
  createReportRecord,
  type Media,
  type Report,
  type ReportInput,
} from '@levelmark/core';

import { createId } from '../createId';
import type { ReportDependencies } from './reportImages';

/** Prints the PDF and keeps it on the device. The caller saves both records. */
export async function printReport(
  { adapters, mediaService }: ReportDependencies,
  input: ReportInput,
): Promise<{ report: Report; media: Media }> {
  const { pageCount, ...printJob } = buildReportDocument(input);
  const pdfUri = await adapters.printer.printToPdf(printJob);
  const media = await mediaService.importReport(input.content.project.id, pdfUri);
  const file = { id: createId(), mediaId: media.id, pageCount, createdAt: Date.now() };
  return { media, report: createReportRecord(input.content, input.choices, file) };
}
