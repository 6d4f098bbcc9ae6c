import type { KeyValueStore } from '../adapters/storage';

export function getEntrySettingsKey(memberId: string, surveyId: string): string {
  return `levelmark/${memberId}/entrySettings.v1/${surveyId}`;
}

export async function eraseEntrySettings(store: KeyValueStore, memberId: string): Promise<void> {
  const prefix = getEntrySettingsKey(memberId, '');
  for (const key of await store.getAllKeys()) {
    if (key.startsWith(prefix)) await store.removeItem(key);
  }
}
