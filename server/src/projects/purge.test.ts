import { existsSync } from 'node:fs';

import { createChange, pullAllRecords, pullProjectContent } from '@levelmark/dev/testing/apiClient';
import { test as serverTest } from '@levelmark/dev/testing/serverTest';
import {
  createTestReading,
  saveRecords,
  shareTestReport,
} from '@levelmark/dev/testing/testRecords';
import { expect } from 'vitest';

import { getMediaFilePath } from '../media/files';
import { runMaintenance } from '../operations/maintenance';

const test = serverTest.extend('deleted', async ({ field }) => {
  const shared = await shareTestReport(field);
  await saveRecords(field, [{ ...shared.project, deleted: true }]);
  return shared;
});

test('restores a project with its files on day 29', async ({ server, field, deleted, clock }) => {
  clock.advanceDays(29);
  await runMaintenance(server.dependencies);
  await field.sync({ changes: [{ ...createChange(deleted.project), isRestore: true }] });
  expect((await fetch(deleted.link.url)).status).toBe(200);
});

test('does not undelete a project for an edit that is no restore', async ({ field, deleted }) => {
  expect(await field.push([{ ...deleted.project, updatedAt: Date.now() }])).toMatchObject([
    { code: 'project_deleted' },
  ]);
});

test('erases content and files after 30 days', async ({ server, field, deleted, clock }) => {
  clock.advanceDays(30);
  await runMaintenance(server.dependencies);
  expect(await pullProjectContent(field, deleted.project.id)).toEqual([]);
  expect(existsSync(getMediaFilePath(server.mediaDirectory, deleted.media))).toBe(false);
});

test('keeps a tombstone without the client’s name', async ({ server, field, deleted, clock }) => {
  clock.advanceDays(30);
  await runMaintenance(server.dependencies);
  expect(await pullAllRecords(field, { indexCursor: 0 })).toMatchObject([
    { id: deleted.project.id, isPurged: true, clientName: 'Deleted project' },
  ]);
});

test('rejects offline work on a purged project as project_purged', async ({
  server,
  field,
  deleted,
  clock,
}) => {
  clock.advanceDays(30);
  await runMaintenance(server.dependencies);
  expect(await field.push([createTestReading(deleted.survey, 0)])).toMatchObject([
    { code: 'project_purged' },
  ]);
});

test('writes one tombstone when two instances purge concurrently', async ({
  server,
  field,
  deleted,
  clock,
}) => {
  const { indexCursor } = await field.sync({ indexCursor: 0 });
  clock.advanceDays(30);
  await Promise.all([runMaintenance(server.dependencies), runMaintenance(server.dependencies)]);
  expect((await field.sync({ indexCursor })).records).toMatchObject([
    { record: { id: deleted.project.id }, version: indexCursor + 1 },
  ]);
});
