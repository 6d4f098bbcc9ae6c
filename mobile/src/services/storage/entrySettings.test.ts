import { createMemoryStore } from '@levelmark/dev/fakes/memoryStore';
import { expect, test } from 'vitest';

import { eraseEntrySettings, getEntrySettingsKey } from './entrySettings';

test('erases the entry settings of one member only', async () => {
  const store = createMemoryStore();
  await store.setItem(getEntrySettingsKey('removed', 'survey'), '{}');
  await store.setItem(getEntrySettingsKey('active', 'survey'), '{}');

  await eraseEntrySettings(store, 'removed');

  expect(await store.getAllKeys()).toEqual([getEntrySettingsKey('active', 'survey')]);
});
