import { readFile } from 'node:fs/promises';

import {
  createDefaultReportChoices,
  printReportResponseSchema,
  REPORT_UNAVAILABLE_MESSAGE,
} from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { readSuccessBody, signIn } from '@levelmark/dev/testing/apiClient';
import { readPdfPages, readPdfText } from '@levelmark/dev/testing/readPdf';
import type { Page } from '@playwright/test';

import { getButton, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { generateReport, openReportBuilder, shareReport } from '../support/report';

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

test('a link shared from the app opens the PDF until it is revoked there', async ({
  page,
  request,
}) => {
  const url = await shareReport(page);
  expect(await readPdfText(await (await request.get(url)).body())).toContain('Sample Residence');

  await tapButton(page, 'Close');
  await tapButton(page, /Link expires/);
  await tapButton(page, 'Revoke link');
  await page
    .getByRole('dialog', { name: 'Revoke this link?' })
    .getByRole('button', { name: 'Revoke link' })
    .click();
  await getButton(page, /Revoked$/).waitFor();

  expect(await (await request.get(url)).text()).toContain(REPORT_UNAVAILABLE_MESSAGE);
});
