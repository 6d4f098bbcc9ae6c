import { instrumentSchema, type Survey, ZEROED_INSTRUMENT } from '@levelmark/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import type { KeyValueStore } from '../../../services/adapters/storage';
import { useMember } from '../../../services/hooks';
import { reportError } from '../../../services/reportError';
import { getSurveyStateKey } from '../../../services/storage/surveyState';
import { showErrorToast } from '../../common/toast';

const entrySettingsSchema = z.object({
  instrument: instrumentSchema,
  correctionId: z.string().optional(),
  /** The reference on which `instrument` was zeroed. */
  referenceNodeId: z.string().optional(),
});
type StoredSettings = z.infer<typeof entrySettingsSchema>;

const DEFAULT_SETTINGS: StoredSettings = { instrument: ZEROED_INSTRUMENT };

export interface EntrySettings extends StoredSettings {
  isReferenceChanged: boolean;
  /** Records that the instrument is in use with the survey's current reference. */
  bindToReference: () => void;
  updateSettings: (changes: Partial<StoredSettings>) => void;
}

async function readSettings(store: KeyValueStore, key: string): Promise<StoredSettings> {
  const json = await store.getItem(key);
  return json === null ? DEFAULT_SETTINGS : entrySettingsSchema.parse(JSON.parse(json));
}

/**
 * Holds the instrument's zero and the selected correction of `survey`. They survive a restart,
 * and are not synced, because each device is used with its own instrument.
 */
export function useEntrySettings(survey: Survey): EntrySettings {
  const { keyValueStore, crashReporter } = useAdapters();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const storageKey = getSurveyStateKey(useMember().id, 'entrySettings.v1', survey.id);

  useEffect(() => {
    readSettings(keyValueStore, storageKey).then(setSettings, (error: unknown) => {
      reportError(crashReporter, 'readEntrySettings', error);
      showErrorToast('Couldn’t load the instrument setup. Set it again before you measure.');
    });
  }, [keyValueStore, crashReporter, storageKey]);

  const updateSettings = (changes: Partial<StoredSettings>): void => {
    const nextSettings = { ...settings, referenceNodeId: survey.referenceNodeId, ...changes };
    setSettings(nextSettings);
    keyValueStore.setItem(storageKey, JSON.stringify(nextSettings)).catch((error: unknown) => {
      reportError(crashReporter, 'writeEntrySettings', error);
      showErrorToast('Couldn’t save the instrument setup. Set it again if you leave this screen.');
    });
  };

  const isBound = settings.referenceNodeId !== undefined;
  const bindToReference = (): void => {
    if (!isBound) updateSettings({});
  };

  return {
    ...settings,
    isReferenceChanged: isBound && settings.referenceNodeId !== survey.referenceNodeId,
    bindToReference,
    updateSettings,
  };
}
