import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  createApiClient,
  pullAllRecords,
  pullProjectContent,
  readBytes,
} from '@levelmark/dev/testing/apiClient';
import { SAMPLE_PDF } from '@levelmark/dev/testing/sampleFiles';
import { test as serverTest } from '@levelmark/dev/testing/serverTest';
import { startRestoredServer } from '@levelmark/dev/testing/startRestoredServer';
import { shareTestReport } from '@levelmark/dev/testing/testRecords';
import { expect, onTestFinished } from 'vitest';

import { getMediaFilePath } from '../media/files';
import { createBackup, restoreBackup } from './backup';

const test = serverTest.extend('backup', async ({ server, field }, { onCleanup }) => {
  const shared = await shareTestReport(field);
  const directory = await mkdtemp(join(tmpdir(), 'levelmark-backup-'));
  onCleanup(() => rm(directory, { recursive: true }));
  await createBackup(server.dependencies, server.databaseUrl, directory);
  return { ...shared, directory };
});

/** Returns `client` as it connects to a new server that was restored from `backup`. */
async function connectAfterRestore(client, backup) {
  const restored = await startRestoredServer((dependencies, databaseUrl) =>
    restoreBackup(dependencies, databaseUrl, backup.directory),
  );
  onTestFinished(restored.close);
  return createApiClient(restored.url, client);
}

test('restores records, files and share links', async ({ field, backup }) => {
  const cursors = { indexCursor: 0, projectCursors: { [backup.project.id]: 0 } };
  const restored = await connectAfterRestore(field, backup);
  expect(await pullAllRecords(restored, cursors)).toEqual(await pullAllRecords(field, cursors));
  expect(await readBytes(restored.request('GET', `/r/${backup.link.shareToken}`))).toEqual(
    SAMPLE_PDF,
  );
});

test('resets the cursors of a device that synced before the restore', async ({ field, backup }) => {
  const { databaseEpoch, indexCursor } = await field.sync({ indexCursor: 0 });
  const restored = await connectAfterRestore(field, backup);
  expect(await restored.sync({ databaseEpoch, indexCursor })).toMatchObject({
    databaseEpoch: expect.not.stringMatching(databaseEpoch),
    indexCursor: 0,
  });
});

test('marks a file that the backup lacks as not uploaded', async ({ field, backup }) => {
  await rm(getMediaFilePath(backup.directory, backup.media));
  const records = await pullProjectContent(
    await connectAfterRestore(field, backup),
    backup.project.id,
  );
  expect(records.find(({ id }) => id === backup.media.id)).not.toHaveProperty('remoteUrl');
});

test('refuses to restore into a database that has tables', async ({ server, backup }) => {
  await expect(
    restoreBackup(server.dependencies, server.databaseUrl, backup.directory),
  ).rejects.toThrow('must name an empty database');
});

test('refuses to overwrite a backup', async ({ server, backup }) => {
  await expect(
    createBackup(server.dependencies, server.databaseUrl, backup.directory),
  ).rejects.toThrow('already holds a backup');
});
