import { readPdfText } from '@levelmark/dev/testing/readPdf';
import type { APIRequestContext, Page } from '@playwright/test';

import { getVisibleText, openProject, tapButton } from './app';

const GENERATION_TIMEOUT_MS = 90_000;

/** Starts on the Projects list. */
export async function openReportBuilder(page: Page, clientName?: string): Promise<void> {
  await openProject(page, clientName);
  await tapButton(page, 'Report');
}

export async function generateReport(page: Page): Promise<void> {
  await tapButton(page, 'Generate PDF');
  await getVisibleText(page, 'Report ready').waitFor({ timeout: GENERATION_TIMEOUT_MS });
}

/** Leaves the share sheet open, and returns the link that it shows. */
export async function shareReport(page: Page): Promise<string> {
  await tapButton(page, 'Share link');
  return getVisibleText(page, /\/r\/[\w-]{24}$/).innerText();
}

export async function readSharedText(request: APIRequestContext, url: string): Promise<string> {
  return readPdfText(await (await request.get(url)).body());
}
