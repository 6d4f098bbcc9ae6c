import { readFile } from 'node:fs/promises';

import { createDefaultReportChoices, printReportResponseSchema } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { readSuccessBody, signIn } from '@levelmark/dev/testing/apiClient';
import { readPdfPages } from '@levelmark/dev/testing/readPdf';
import type { Page } from '@playwright/test';

import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { generateReport, openReportBuilder } from '../support/report';

const LOGO_SIZE = { width: 288, height: 288 };
const PHOTO_WIDTH_PX = 840;

async function exportReport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export PDF'),
  ]);
  return readFile(await download.path());
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openReportBuilder(page);
  await generateReport(page);
});

test('acceptance 9: the PDF contains the plan, topo, photos, company logo and disclaimer', async ({
  page,
}) => {
  const [cover, ...pages] = await readPdfPages(await exportReport(page));
  const findPageText = (title: string) => pages.find(({ text }) => text.includes(title))?.text;

  expect(findPageText('Floor plan')).toContain(`42' 0"`);
  expect(findPageText('Floor elevations')).toContain('Low −1.8');
  expect(
    pages.flatMap(({ images }) => images).filter(({ width }) => width === PHOTO_WIDTH_PX),
  ).toHaveLength(7);
  expect(cover?.images).toEqual([LOGO_SIZE]);
  expect(findPageText('Disclaimer')).toContain('Nothing here is engineering or structural advice');
});

test('the app and the server print the same pages', async ({ page, server }) => {
  const office = await signIn(server.url, ACCOUNTS.office);
  const { content } = buildSampleHouse();
  const response = await office.request(
    'POST',
    `/projects/${content.project.id}/reports`,
    createDefaultReportChoices(content),
  );
  const { media } = printReportResponseSchema.parse(await readSuccessBody(response));
  const download = await office.request('GET', `/media/${media.id}`);

  expect(await readPdfPages(await exportReport(page))).toEqual(
    await readPdfPages(await download.bytes()),
  );
});
