import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ACCOUNTS } from '@levelmark/dev/accounts';
import { queryPostgres } from '@levelmark/dev/server/databases';
import { pullAllRecords, sendRequest, signIn } from '@levelmark/dev/testing/apiClient';
import { startRestoredServer } from '@levelmark/dev/testing/startRestoredServer';
import { saveRecords } from '@levelmark/dev/testing/testRecords';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

// A fixture holds the data of one released format. Add new ones; never edit one.
const FIXTURES_DIRECTORY = join(import.meta.dirname, '../../../dev/fixtures/database');

describe.each(await readdir(FIXTURES_DIRECTORY))('the database of %s', (fixtureName) => {
  const directory = join(FIXTURES_DIRECTORY, fixtureName);
  let server;
  let client;
  let expectedRecords;

  beforeAll(async () => {
    server = await startRestoredServer(async ({ mediaDirectory }, databaseUrl) => {
      await queryPostgres(await readFile(join(directory, 'database.sql'), 'utf8'), [], databaseUrl);
      await cp(join(directory, 'media'), mediaDirectory, { recursive: true });
    });
    client = await signIn(server.url, ACCOUNTS.admin);
    expectedRecords = JSON.parse(await readFile(join(directory, 'records.json'), 'utf8'));
    return server.close;
  });

  test('keeps every record', async () => {
    const projectCursors = Object.fromEntries(
      expectedRecords.map(({ projectId }) => [projectId, 0]),
    );
    expect(await pullAllRecords(client, { indexCursor: 0, projectCursors })).toMatchObject(
      expectedRecords,
    );
  });

  test('serves every uploaded file', async () => {
    for (const { remoteUrl } of expectedRecords.filter((record) => record.remoteUrl)) {
      expect((await client.request('GET', remoteUrl)).status).toBe(200);
    }
  });

  test('limits sign-in attempts', async () => {
    const credentials = { email: ACCOUNTS.field.email, password: 'incorrect' };
    await Promise.all(
      range(10).map(() => sendRequest('POST', `${server.url}/auth/sign-in`, credentials)),
    );
    await expect(signIn(server.url, ACCOUNTS.field)).rejects.toThrow('429');
  });

  test('invites a member of another company', async () => {
    const invitation = { email: ACCOUNTS.emptyCompany.email, name: 'New Member', role: 'field' };
    expect((await client.request('POST', '/company/members', invitation)).status).toBe(200);
  });

  test('syncs a new edit', async () => {
    const { indexCursor } = await client.sync({ indexCursor: 0 });
    await saveRecords(client, [{ ...expectedRecords[0], notes: 'Edited' }]);
    expect(await pullAllRecords(client, { indexCursor })).toMatchObject([{ notes: 'Edited' }]);
  });
});
