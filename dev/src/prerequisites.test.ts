import { afterEach, expect, test, vi } from 'vitest';

import { checkPostgres, findChromiumPath } from './prerequisites';
import { getPostgresUrl } from './server/databases';

afterEach(() => vi.unstubAllEnvs());

test('names CHROMIUM_PATH when Chromium is missing', () => {
  vi.stubEnv('CHROMIUM_PATH', '/missing/chromium');
  expect(findChromiumPath).toThrow('set CHROMIUM_PATH');
});

test('names DATABASE_URL when PostgreSQL refuses the connection', async () => {
  const url = new URL(getPostgresUrl());
  url.username = 'missing_user';
  vi.stubEnv('DATABASE_URL', url.href);
  await expect(checkPostgres()).rejects.toThrow('set DATABASE_URL');
});
