import { LIMITS } from '@levelmark/core';
import { buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { createContentSelector } from './contentSelectors';
import { selectProjectSummaries } from './projectSelectors';

let phone, project, survey;

beforeEach(async () => {
  ({ phone, project, survey } = await createSyncScenario());
});

test('saves nothing of an edit with an invalid record', async () => {
  await expect(
    phone.saveRecords([buildReading(survey, 0, 1), buildReading(survey, 1, 600)]),
  ).rejects.toThrow('could not be saved');
  expect(phone.getSyncState(project.id)).toBe('synced');
});

test('refuses a reading past the limit of a survey', async () => {
  await phone.saveRecords(
    range(LIMITS.readingsPerSurvey).map((index) => buildReading(survey, index, 1)),
  );
  await expect(
    phone.saveRecords([buildReading(survey, LIMITS.readingsPerSurvey, 1)]),
  ).rejects.toThrow('at most 3,000 readings');
});

test('queues nothing for an unchanged record', async () => {
  await phone.saveRecords([survey]);
  expect(phone.getSyncState(project.id)).toBe('synced');
});

test('keeps the identity of the lists that an edit does not change', async () => {
  const selectContent = createContentSelector(project.id);
  await phone.saveRecords([buildReading(survey, 0, 1)]);
  const { readings } = selectContent(phone.getState()).surveys[0];
  await phone.savePhoto(survey, Uint8Array.of(1));
  expect(selectContent(phone.getState()).surveys[0].readings).toBe(readings);
});

test('keeps the identity of the project list across a further reading', async () => {
  await phone.saveRecords([buildReading(survey, 0, 1)]);
  const summaries = selectProjectSummaries(phone.getState());
  await phone.saveRecords([buildReading(survey, 1, 2)]);
  expect(selectProjectSummaries(phone.getState())).toBe(summaries);
});
