import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { readJson, sendRequest } from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/processTest';
import { getServerEnvironment } from '@levelmark/dev/testing/serverProcess';
import { expect, vi } from 'vitest';

import { members } from './company/schema';

vi.setConfig({ testTimeout: 180_000 });

function runCli(storage, args) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, 'cli.ts'), ...args],
    { env: getServerEnvironment(storage) },
  );
}

test('a new production database has no login', async ({ database, startInstance }) => {
  await startInstance();
  expect(await database.$count(members)).toBe(0);
});

test('create-company prints a link on which the first admin sets a password', async ({
  storage,
  startInstance,
}) => {
  const args = [
    'create-company',
    '--name=Pier Works',
    '--admin-name=Owner',
    '--admin-email=owner@example.com',
  ];
  const [{ stdout }, { url }] = await Promise.all([runCli(storage, args), startInstance()]);
  const [, token] = /set-password#(\w+)/.exec(stdout);

  const session = await readJson(
    sendRequest('POST', `${url}/auth/set-password`, { token, password: 'a-new-password' }),
  );

  expect(session).toMatchObject({ member: { role: 'admin' }, company: { name: 'Pier Works' } });
});

test('a command names its missing option and exits with 1', async ({ storage }) => {
  await expect(runCli(storage, ['backup'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--directory: This option is required'),
  });
});
