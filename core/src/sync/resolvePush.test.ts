import { buildCrack, buildProject, buildReading } from '@levelmark/dev/testing/syncRecords';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '../api/limits';
import { parseChange, resolvePush } from './resolvePush';

const { project, survey } = buildProject();
const context = { companyId: project.companyId, memberId: project.createdBy, nowMs: 1000 };
const STORED_VERSION = 5;
const deletedProject = { ...project, deleted: true, deletedAt: 500 };

function createReading(valueMm, updatedAt) {
  return { ...buildReading(survey, 0, valueMm), updatedAt };
}

function pushChange(change, storedRecords = [project], snapshot = {}) {
  const records = storedRecords.map((record) => ({
    record,
    updatedBy: 'other',
    version: STORED_VERSION,
    editVersion: STORED_VERSION,
  }));
  const changes = [parseChange({ changeId: 'change', baseVersion: STORED_VERSION, ...change })];
  return resolvePush(
    changes,
    { version: STORED_VERSION, records, results: [], usages: [], ...snapshot },
    context,
  ).results[0];
}

test('applies an edit of the stored version even with an earlier updatedAt', () => {
  expect(
    pushChange({ record: createReading(2, 100) }, [project, createReading(1, 900)]),
  ).toMatchObject({ status: 'applied', current: { version: 6, record: { valueMm: 2 } } });
});

test('returns both sides of every conflict, with the later one as current', async () => {
  const timestamp = fc.integer({ min: 0, max: context.nowMs });
  await fc.assert(
    fc.asyncProperty(timestamp, timestamp, async (storedAt, pushedAt) => {
      const { current, loser } = pushChange(
        { record: createReading(2, pushedAt), baseVersion: 4 },
        [project, createReading(1, storedAt)],
      );
      expect([current.record.valueMm, loser.record.valueMm]).toEqual(
        pushedAt >= storedAt ? [2, 1] : [1, 2],
      );
    }),
    { seed: 1 },
  );
});

test('treats equal content as no conflict', () => {
  expect(
    pushChange({ record: createReading(1, 200), baseVersion: 0 }, [project, createReading(1, 100)]),
  ).toMatchObject({ status: 'applied', current: { version: STORED_VERSION } });
});

test('clamps a future updatedAt to the server time', () => {
  expect(pushChange({ record: createReading(1, 9000) }).current.record.updatedAt).toBe(
    context.nowMs,
  );
});

test('takes companyId from the session', () => {
  expect(
    pushChange({ record: { ...project, companyId: 'other' } }, []).current.record.companyId,
  ).toBe(context.companyId);
});

test('rejects content without its project', () => {
  expect(pushChange({ record: survey }, []).code).toBe('project_not_found');
});

test('rejects an edit of a deleted project', () => {
  expect(pushChange({ record: project }, [deletedProject]).code).toBe('project_deleted');
});

test('undeletes a project with isRestore, whatever its base version', () => {
  expect(
    pushChange({ record: project, isRestore: true, baseVersion: 1 }, [deletedProject]),
  ).toMatchObject({ status: 'applied', current: { record: { deleted: false } } });
});

test('rejects the restore of a purged project', () => {
  expect(
    pushChange({ record: project, isRestore: true }, [{ ...deletedProject, isPurged: true }]).code,
  ).toBe('project_purged');
});

test('rejects a new reading in a full survey', () => {
  const usages = [
    { surveyId: survey.id, recordType: 'reading', itemCount: LIMITS.readingsPerSurvey },
  ];
  expect(pushChange({ record: createReading(1, 1) }, [project], { usages }).code).toBe(
    'limit_exceeded',
  );
});

describe('a change with the number that a crack had before it was renumbered', () => {
  const crack = buildCrack(survey, 'crack', 'C1');
  const storedRecords = [project, { ...crack, label: 'C2', updatedAt: 900 }];

  test('is no conflict when nothing else differs', () => {
    expect(pushChange({ record: crack, baseVersion: 0 }, storedRecords).status).toBe('applied');
  });

  test('keeps the stored number', () => {
    const { current } = pushChange({ record: { ...crack, widthMm: 2 } }, storedRecords);
    expect(current.record).toMatchObject({ label: 'C2', widthMm: 2 });
  });

  test('is returned unchanged when it loses a conflict', () => {
    const record = { ...crack, widthMm: 2 };
    expect(pushChange({ record, baseVersion: 0 }, storedRecords).loser.record).toEqual(record);
  });
});
