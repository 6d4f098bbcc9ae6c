import type { SyncResponse } from '@levelmark/core';
import { createAction } from '@reduxjs/toolkit';

import type { SentChange } from './entry';
import type { LocalEdit } from './entryTransitions';

// The actions that more than one slice handles.

export const saveEdits = createAction<{ edits: LocalEdit[]; createdProjectIds: string[] }>(
  'replica/saveEdits',
);

/** The content of every project in `response` must be loaded. */
export const applySyncResponse = createAction<{
  changes: SentChange[];
  response: SyncResponse;
  receivedAt: number;
}>('replica/applySyncResponse');

/** Takes the new `databaseEpoch`. All stored content must be loaded. */
export const resetDatabaseEpoch = createAction<string>('replica/resetDatabaseEpoch');

/** Takes the id of a project whose content is loaded. */
export const evictContent = createAction<string>('replica/evictContent');
