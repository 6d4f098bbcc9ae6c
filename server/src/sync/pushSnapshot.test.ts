import { createTombstone } from '@levelmark/core';
import { createChange } from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/serverTest';
import { buildCrack, buildPhotoPin, buildReading } from '@levelmark/dev/testing/syncRecords';
import { saveRecords, saveTestProject } from '@levelmark/dev/testing/testRecords';
import { expect } from 'vitest';

const PROJECT_VERSION = 1;
const SURVEY_VERSION = 2;

async function pushDeletion(client, record, baseVersion) {
  const seenVersions = { index: SURVEY_VERSION, content: 0 };
  const change = { ...createChange(createTombstone(record), baseVersion), seenVersions };
  return (await client.sync({ changes: [change] })).results[0];
}

test('renumbers a crack whose number another survey of the series has', async ({ field }) => {
  const { survey } = await saveTestProject(field);
  const followUp = { ...survey, id: 'followUp' };
  await saveRecords(field, [followUp, buildCrack(survey, 'first', 'C1')]);
  const [result] = await field.push([buildCrack(followUp, 'second', 'C1')]);
  expect(result).toMatchObject({ status: 'applied', current: { record: { label: 'C2' } } });
});

test('gives two pins that are pushed at once different numbers', async ({ field, office }) => {
  const { survey } = await saveTestProject(field);
  const results = await Promise.all([
    field.push([buildPhotoPin(survey, 'first', [])]),
    office.push([buildPhotoPin(survey, 'second', [])]),
  ]);
  expect(results.map(([result]) => result.current.record.pinNumber).sort()).toEqual([1, 2]);
});

test('rejects a pin whose assigned number would not be a safe integer', async ({ field }) => {
  const { survey } = await saveTestProject(field);
  const pinNumber = Number.MAX_SAFE_INTEGER;
  await saveRecords(field, [{ ...buildPhotoPin(survey, 'first', []), pinNumber }]);
  const [result] = await field.push([{ ...buildPhotoPin(survey, 'second', []), pinNumber }]);
  expect(result).toMatchObject({ status: 'rejected', code: 'invalid_record' });
});

test('keeps a survey with a reading that its deletion has not seen', async ({ field, office }) => {
  const { survey } = await saveTestProject(field);
  await saveRecords(field, [buildReading(survey, 0, 7)]);
  expect((await pushDeletion(office, survey, SURVEY_VERSION)).current.record.deleted).toBe(false);
});

test('keeps a project with a survey that its deletion has not seen', async ({ field, office }) => {
  const { project, survey } = await saveTestProject(field);
  await saveRecords(field, [{ ...survey, id: 'followUp' }]);
  expect((await pushDeletion(office, project, PROJECT_VERSION)).current.record.deleted).toBe(false);
});

test('applies a deletion without seenVersions, as app 1.0 sends it', async ({ field, office }) => {
  const { survey } = await saveTestProject(field);
  await saveRecords(field, [buildReading(survey, 0, 7)]);
  const [result] = await office.push([createTombstone(survey)], SURVEY_VERSION);
  expect(result.status).toBe('applied');
});
