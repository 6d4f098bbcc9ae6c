import { LIMITS, RECORDS_PER_PULL } from '@levelmark/core';
import {
  createChange,
  EMPTY_SYNC_REQUEST,
  pullAllRecords,
  pullProjectContent,
  readJson,
} from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/serverTest';
import {
  createTestProject,
  createTestReading,
  saveRecords,
  saveTestProject,
} from '@levelmark/dev/testing/testRecords';
import { sql } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { withRecordLock, writeRecords } from './recordWrites';

const listIds = (records) => records.map((record) => record.id);

describe('a push', () => {
  test('reaches a second device', async ({ field, office }) => {
    const { project, survey } = await saveTestProject(field);
    expect(listIds(await pullAllRecords(office, { indexCursor: 0 }))).toEqual([
      project.id,
      survey.id,
    ]);
  });

  test('delivers a deletion as a tombstone', async ({ field, office }) => {
    const { project } = await saveTestProject(field);
    const { indexCursor } = await office.sync({ indexCursor: 0 });
    await saveRecords(field, [{ ...project, deleted: true }]);
    expect(await pullAllRecords(office, { indexCursor })).toMatchObject([
      { id: project.id, deleted: true },
    ]);
  });

  test('applies the valid records around an invalid one', async ({ field }) => {
    const { survey } = await saveTestProject(field);
    const results = await field.push(
      [1, 600, 3].map((valueMm, index) => createTestReading(survey, index, valueMm)),
    );
    expect(results.map(({ status }) => status)).toEqual(['applied', 'rejected', 'applied']);
  });

  test('returns the first result for a repeated changeId', async ({ field, office }) => {
    const { project } = createTestProject(field);
    const changes = [createChange(project)];
    const { results } = await field.sync({ changes });
    await saveRecords(office, [{ ...project, notes: 'Edited meanwhile' }]);
    expect((await field.sync({ changes })).results).toEqual(results);
  });

  test.for([
    [1000, 2000],
    [2000, 1000],
  ])(
    'keeps the later of two edits made at %i and %i, and returns the loser',
    async ([firstTime, secondTime], { field, office }) => {
      const { survey } = await saveTestProject(field);
      await field.push([{ ...createTestReading(survey, 0, 1), updatedAt: firstTime }]);
      const [result] = await office.push([
        { ...createTestReading(survey, 0, 2), updatedAt: secondTime },
      ]);
      expect(result).toMatchObject({
        status: 'conflict',
        current: { record: { updatedAt: 2000 } },
        loser: { record: { updatedAt: 1000 } },
      });
    },
  );

  test('clamps a future updatedAt', async ({ field }) => {
    const [result] = await field.push([
      { ...createTestProject(field).project, updatedAt: Date.UTC(2999, 0) },
    ]);
    expect(result.current.record.updatedAt).toBeLessThanOrEqual(Date.now());
  });

  test('stores text with NUL and an unpaired surrogate unchanged', async ({ field }) => {
    const clientName = 'Pasted\0 text \ud83d';
    await saveTestProject(field, { clientName });
    expect((await pullAllRecords(field, { indexCursor: 0 }))[0].clientName).toBe(clientName);
  });

  test('is not applied under a stale databaseEpoch', async ({ field }) => {
    await field.sync({
      databaseEpoch: 'stale',
      changes: [createChange(createTestProject(field).project)],
    });
    expect(await pullAllRecords(field, { indexCursor: 0 })).toEqual([]);
  });
});

describe('a record id of another company', () => {
  test('does not overwrite that record', async ({ field, otherCompanyAdmin }) => {
    const { project } = await saveTestProject(field);
    await saveRecords(otherCompanyAdmin, [{ ...project, clientName: 'Overwritten' }]);
    expect((await pullAllRecords(field, { indexCursor: 0 }))[0].clientName).toBe(
      project.clientName,
    );
  });

  test('pulls nothing', async ({ field, otherCompanyAdmin }) => {
    const { project, survey } = await saveTestProject(field);
    await saveRecords(field, [createTestReading(survey, 0)]);
    expect(
      await pullAllRecords(otherCompanyAdmin, {
        indexCursor: 0,
        projectCursors: { [project.id]: 0 },
      }),
    ).toEqual([]);
  });
});

describe('a pull', () => {
  test('skips no record when it runs between the commits of two concurrent transactions', async ({
    server,
    field,
  }) => {
    const { database } = server;
    const countLockWaiters = () =>
      database.$count(
        sql`pg_stat_activity`,
        sql`datname = current_database() and wait_event_type = 'Lock'`,
      );
    const writeProject = (runBeforeCommit) =>
      withRecordLock(database, field.company.id, async (lock) => {
        const version = lock.version + 1;
        await writeRecords(lock, [
          {
            record: createTestProject(field).project,
            updatedBy: field.member.id,
            version,
            editVersion: version,
          },
        ]);
        return runBeforeCommit();
      });

    let secondTransaction;
    await writeProject(async () => {
      secondTransaction = writeProject(() => field.sync({ indexCursor: 0 }));
      await expect.poll(countLockWaiters, { timeout: 30_000 }).toBe(1);
    });
    const pullBetweenCommits = await secondTransaction;
    const laterPull = await field.sync({ indexCursor: pullBetweenCommits.indexCursor });

    expect([pullBetweenCommits.records.length, laterPull.records.length]).toEqual([1, 1]);
  });

  test('returns each record of several projects once across pages', async ({ field }) => {
    const surveys = [(await saveTestProject(field)).survey, (await saveTestProject(field)).survey];
    const readings = range(RECORDS_PER_PULL * 0.6).flatMap((index) =>
      surveys.map((survey) => createTestReading(survey, index)),
    );
    for (const page of chunk(readings, LIMITS.changesPerSync)) await saveRecords(field, page);
    const projectCursors = Object.fromEntries(surveys.map((survey) => [survey.projectId, 0]));
    expect(listIds(await pullAllRecords(field, { projectCursors })).sort()).toEqual(
      listIds(readings).sort(),
    );
  });

  test('returns only the content of the requested project', async ({ field }) => {
    const { survey } = await saveTestProject(field);
    await saveRecords(field, [createTestReading(survey, 0)]);
    const { project: emptyProject } = await saveTestProject(field);
    expect(await pullProjectContent(field, emptyProject.id)).toEqual([]);
  });
});

test.for([
  ['501 changes', () => range(LIMITS.changesPerSync + 1).map(() => createChange({}))],
  ['more than 5 MB', () => [createChange('x'.repeat(LIMITS.syncBytes))]],
])('refuses a request of %s', async ([, createChanges], { field }) => {
  const body = await readJson(
    field.request('POST', '/sync', { ...EMPTY_SYNC_REQUEST, changes: createChanges() }),
  );
  expect(body.code).toBe('limit_exceeded');
});
