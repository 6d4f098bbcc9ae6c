import { createMemoryStore } from '@levelmark/dev/fakes/memoryStore';
import { expect, test } from 'vitest';

import { eraseSurveyState, getSurveyStateKey } from './surveyState';

test('keeps the released key of the entry settings', () => {
  expect(getSurveyStateKey('member', 'entrySettings.v1', 'survey')).toBe(
    'levelmark/member/entrySettings.v1/survey',
  );
});

test('erases the survey state of one member only', async () => {
  const store = createMemoryStore();
  const otherMemberKey = getSurveyStateKey('active', 'planDraft.v1', 'survey');
  await store.setItem(getSurveyStateKey('removed', 'entrySettings.v1', 'survey'), '{}');
  await store.setItem(getSurveyStateKey('removed', 'planDraft.v1', 'survey'), '{}');
  await store.setItem(otherMemberKey, '{}');

  await eraseSurveyState(store, 'removed');

  expect(await store.getAllKeys()).toEqual([otherMemberKey]);
});
