import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readJson } from '@levelmark/dev/testing/apiClient';
import { startTestServer } from '@levelmark/dev/testing/startTestServer';
import { createTestCompany } from '@levelmark/dev/testing/testCompany';
import { shareTestReport } from '@levelmark/dev/testing/testRecords';
import { beforeAll, expect, test } from 'vitest';

import { createLogger } from './logger';

const SITE_HTML = '<!doctype html><title>Site</title>';
const logLines = [];
let server;

beforeAll(async () => {
  const webDirectory = await mkdtemp(join(tmpdir(), 'levelmark-web-'));
  await writeFile(join(webDirectory, 'index.html'), SITE_HTML);
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  server = await startTestServer({ hasProjects: false, webDirectory, logger });
  return () => Promise.all([server.close(), rm(webDirectory, { recursive: true })]);
});

test('serves the site for a page address', async () => {
  const response = await fetch(`${server.url}/projects/some-id`, {
    headers: { accept: 'text/html' },
  });
  expect(await response.text()).toBe(SITE_HTML);
});

test('answers an unknown API address with an error code', async () => {
  expect((await readJson(fetch(`${server.url}/unknown`))).code).toBe('not_found');
});

test('sends a content security policy that allows only its own scripts', async () => {
  const policy = (await fetch(server.url)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toContain('script-src');
});

test('generates the OpenAPI document from the schemas', async () => {
  const { paths } = await readJson(fetch(`${server.url}/openapi.json`));
  expect(
    paths['/sync'].post.requestBody.content['application/json'].schema.properties.changes.maxItems,
  ).toBe(500);
});

test('logs no session or share token', async () => {
  const { field } = await createTestCompany(server);
  const { link } = await shareTestReport(field);
  await Promise.all([link.url, `${link.url}/`, `${link.url}%`].map((url) => fetch(url)));
  expect(logLines.join()).toContain('/r/:token');
  expect(logLines.join()).not.toMatch(new RegExp(`${field.token}|${link.shareToken}`));
});
