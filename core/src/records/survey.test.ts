import { buildProject } from '@levelmark/dev/testing/syncRecords';
import { expect, test } from 'vitest';

import { compareSurveysByDate } from './survey';

test('orders surveys with the same date and createdAt by id', () => {
  const { survey } = buildProject();
  const surveys = ['b', 'a'].map((id) => ({ ...survey, id }));
  expect(surveys.sort(compareSurveysByDate).map(({ id }) => id)).toEqual(['a', 'b']);
});
