import {
  createDefaultReportChoices,
  createTombstone,
  isReportOutdated,
  printReportResponseSchema,
  SHORT_DISCLAIMER,
} from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildHouse } from '@levelmark/dev/seed/buildHouse';
import { SAMPLE_COMPANY_DATA } from '@levelmark/dev/seed/sampleCompany';
import { buildSampleHouse, SAMPLE_HOUSE } from '@levelmark/dev/seed/sampleHouse';
import { type ApiClient, readSuccessBody, signIn } from '@levelmark/dev/testing/apiClient';
import { readPdfPages } from '@levelmark/dev/testing/readPdf';
import { startTestServer } from '@levelmark/dev/testing/startTestServer';
import { sql } from 'drizzle-orm';
import { range, sumBy } from 'es-toolkit';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { runTransaction } from '../database/connection';
import { loadProjectContent } from '../projects/projectContent';

const server = await startTestServer();
afterAll(server.close);
const office = await signIn(server.url, ACCOUNTS.office);
const sampleContent = buildSampleHouse().content;

function requestReport(
  client: ApiClient,
  content = sampleContent,
  choices: object = createDefaultReportChoices(content),
) {
  return client.request('POST', `/projects/${content.project.id}/reports`, choices);
}

async function generateReport(content = sampleContent) {
  const records = printReportResponseSchema.parse(
    await readSuccessBody(await requestReport(office, content)),
  );
  const download = await office.request('GET', `/media/${records.media.id}`);
  return { ...records, pages: await readPdfPages(await download.bytes()) };
}

/** Syncs a copy of the sample house, without uploading its photos. */
async function pushHouse(id: string) {
  const house = buildHouse(
    { ...SAMPLE_HOUSE, id },
    { companyData: SAMPLE_COMPANY_DATA, now: new Date(2025, 0, 1) },
  );
  await office.push(house.records);
  return house.content;
}

const { report, media, pages } = await generateReport();

it('prints the stored survey with the disclaimer', () => {
  expect(pages[0]?.text).toContain('Lowest point −1.8 in');
  expect(pages[0]?.text).toContain(SHORT_DISCLAIMER);
});

it('prints every stored photo, besides the logo of each page', () => {
  expect(sumBy(pages, ({ images }) => images.length - 1)).toBe(7);
});

it('records the page count of the PDF', () => {
  expect(report.pageCount).toBe(pages.length);
});

it('sends the report to the devices of the company', async () => {
  const field = await signIn(server.url, ACCOUNTS.field);
  const response = await field.sync({ projectCursors: { [report.projectId]: 0 } });
  expect(response.records.map(({ record }) => record)).toEqual(
    expect.arrayContaining([report, media]),
  );
});

it('stores a report that is not outdated', async () => {
  const content = await loadProjectContent(server.database, media.companyId, report.projectId);
  expect(content && isReportOutdated(report, content)).toBe(false);
});

it('marks a photo that is not uploaded yet', async () => {
  const result = await generateReport(await pushHouse('pending-photos'));
  expect(result.pages.map(({ text }) => text).join()).toContain('Photo not available');
});

it('answers 404 for a project of another company', async () => {
  const response = await requestReport(await signIn(server.url, ACCOUNTS.emptyCompany));
  expect(response.status).toBe(404);
});

it('rejects choices that name no survey of the project', async () => {
  const response = await requestReport(office, sampleContent, {
    surveyIds: ['other'],
    sections: ['plan'],
  });
  expect(await response.json()).toEqual({
    code: 'invalid_request',
    message: 'Choose at least one survey.',
  });
});

it('rejects a deleted project', async () => {
  const content = await pushHouse('deleted-house');
  await office.push([{ ...createTombstone(content.project), updatedAt: Date.now() }]);
  const response = await requestReport(office, content);
  expect(await response.json()).toMatchObject({ code: 'project_deleted' });
});

it('names the missing setting when the server has no Chromium', async () => {
  const serverWithoutChromium = await startTestServer({ chromiumPath: undefined });
  onTestFinished(serverWithoutChromium.close);
  const response = await requestReport(await signIn(serverWithoutChromium.url, ACCOUNTS.office));
  expect(await response.json()).toEqual({
    code: 'service_unavailable',
    message: expect.stringContaining('CHROMIUM_PATH'),
  });
});

it('answers 503 while 2 reports run and 8 wait', async () => {
  const { firstResponse, requests } = await runTransaction(server.database, async (transaction) => {
    // The lock holds each running report at its first query.
    await transaction.execute(sql`lock table records`);
    const requests = range(11).map(() =>
      requestReport(office, sampleContent, { surveyIds: ['unknown'], sections: [] }),
    );
    return { firstResponse: await Promise.race(requests), requests };
  });
  await Promise.all(requests);
  expect(firstResponse.status).toBe(503);
});
