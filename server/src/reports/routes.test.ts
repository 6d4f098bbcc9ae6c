import { pullProjectContent, readBytes, readJson } from '@levelmark/dev/testing/apiClient';
import { SAMPLE_PDF } from '@levelmark/dev/testing/sampleFiles';
import { test as serverTest } from '@levelmark/dev/testing/serverTest';
import { saveRecords, saveTestReport, shareTestReport } from '@levelmark/dev/testing/testRecords';
import { expect } from 'vitest';

const test = serverTest.extend('shared', ({ field }) => shareTestReport(field));

const shareReport = (client, report) =>
  readJson(client.request('POST', `/reports/${report.id}/share`));
const revokeLink = (client, report) => client.request('DELETE', `/reports/${report.id}/share`);

async function fetchPage(url) {
  const response = await fetch(url);
  return { status: response.status, text: await response.text() };
}

test('acceptance 10: a share link shows the PDF signed out, until it is revoked', async ({
  field,
  shared,
}) => {
  expect(await readBytes(fetch(shared.link.url))).toEqual(SAMPLE_PDF);
  await revokeLink(field, shared.report);
  expect((await fetchPage(shared.link.url)).text).toContain('This report is no longer available');
});

test('creates a token of 24 characters', ({ shared }) => {
  expect(shared.link.url).toMatch(/\/r\/[A-Za-z0-9]{24}$/);
});

test('serves the PDF inline, uncached and unindexed', async ({ shared }) => {
  expect(Object.fromEntries((await fetch(shared.link.url)).headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^inline/),
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
  });
});

test('answers a range request', async ({ shared }) => {
  const response = await fetch(shared.link.url, { headers: { range: 'bytes=1-3' } });
  expect([response.status, await response.text()]).toEqual([206, 'PDF']);
});

test('serves a link on day 29', async ({ shared, clock }) => {
  clock.advanceDays(29);
  expect((await fetch(shared.link.url)).status).toBe(200);
});

test.for([
  ['is 30 days old', ({ clock }) => clock.advanceDays(30)],
  ['is revoked', ({ field, shared }) => revokeLink(field, shared.report)],
  [
    'belongs to a deleted project',
    ({ field, shared }) => saveRecords(field, [{ ...shared.project, deleted: true }]),
  ],
])(
  'answers a link that %s like an unknown one',
  async ([, endLink], { server, field, shared, clock }) => {
    await endLink({ field, shared, clock });
    expect(await fetchPage(shared.link.url)).toEqual(await fetchPage(`${server.url}/r/unknown`));
  },
);

test('reuses a live link', async ({ office, shared }) => {
  expect(await shareReport(office, shared.report)).toEqual(shared.link);
});

test('replaces a revoked link when the report is shared again', async ({ field, shared }) => {
  await revokeLink(field, shared.report);
  const newLink = await shareReport(field, shared.report);
  expect((await fetch(newLink.url)).status).toBe(200);
  expect((await fetch(shared.link.url)).status).toBe(404);
});

test('does not let a stale device revive a revoked link', async ({ field, office, shared }) => {
  const staleRecords = await pullProjectContent(field, shared.project.id);
  await revokeLink(office, shared.report);
  await saveRecords(field, staleRecords);
  expect((await fetch(shared.link.url)).status).toBe(404);
});

test('refuses to share a report before its file is uploaded', async ({ field }) => {
  const { report } = await saveTestReport(field);
  expect((await shareReport(field, report)).code).toBe('file_not_uploaded');
});
