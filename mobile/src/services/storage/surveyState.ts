import type { KeyValueStore } from '../adapters/storage';

/** What a device stores about a survey and does not sync. Each name ends with its format version. */
const STATE_NAMES = ['entrySettings.v1', 'planDraft.v1'] as const;

export function getSurveyStateKey(
  memberId: string,
  stateName: (typeof STATE_NAMES)[number],
  surveyId: string,
): string {
  return `levelmark/${memberId}/${stateName}/${surveyId}`;
}

export async function eraseSurveyState(store: KeyValueStore, memberId: string): Promise<void> {
  const prefixes = STATE_NAMES.map((stateName) => getSurveyStateKey(memberId, stateName, ''));
  for (const key of await store.getAllKeys()) {
    if (prefixes.some((prefix) => key.startsWith(prefix))) await store.removeItem(key);
  }
}
