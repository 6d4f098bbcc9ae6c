import { createTombstone } from '@levelmark/core';
import { SEED_IDS } from '@levelmark/dev/seed/companies';
import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { millisecondsInDay } from 'date-fns/constants';
import { beforeEach, expect, test } from 'vitest';

import { selectDeletedSurveys } from './deletedSurveySelectors';

let phone, tablet, project, survey;

beforeEach(async () => {
  ({ phone, tablet, project, survey } = await createSyncScenario());
  await tablet.pushRecords([createTombstone(survey)]);
  await phone.syncAll();
});

test('lists a deleted survey with the member who deleted it', () => {
  expect(selectDeletedSurveys(phone.getState(), Date.now())).toMatchObject([
    { survey: { id: survey.id }, deletedBy: SEED_IDS.members.office },
  ]);
});

test('omits a survey 31 days after its deletion', () => {
  expect(selectDeletedSurveys(phone.getState(), Date.now() + 31 * millisecondsInDay)).toEqual([]);
});

test('omits a survey of a deleted project', async () => {
  await phone.saveRecords([createTombstone(project)]);
  expect(selectDeletedSurveys(phone.getState(), Date.now())).toEqual([]);
});
