import {
  buildProjectContent,
  compareSurveysByDate,
  filterRecordsByType,
  type SyncedRecord,
} from '@levelmark/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store';

export type SaveState = 'saved' | 'saving' | 'failed';

export function selectSaveState({ sync }: RootState): SaveState {
  if (sync.sentChanges.length + sync.queuedChanges.length === 0) return 'saved';
  return sync.pushErrorMessage === undefined ? 'saving' : 'failed';
}

/** The server's records of one project by id, with this page's unsaved edits applied. */
export const selectProjectRecords = createSelector(
  [
    ({ sync }: RootState, projectId: string) => sync.storedRecords[projectId],
    ({ sync }: RootState) => sync.sentChanges,
    ({ sync }: RootState) => sync.queuedChanges,
  ],
  (storedRecords = {}, sentChanges, queuedChanges): ReadonlyMap<string, SyncedRecord> => {
    const versions = [...Object.values(storedRecords), ...sentChanges, ...queuedChanges];
    return new Map(versions.map(({ record }) => [record.id, record]));
  },
);

export const selectProjectContent = createSelector(
  [selectProjectRecords, (_: RootState, projectId: string) => projectId],
  (recordsById, projectId) => {
    const project = recordsById.get(projectId);
    if (project?.recordType !== 'project') return undefined;
    return buildProjectContent(project, [...recordsById.values()]);
  },
);

export const selectDeletedSurveys = createSelector(
  [selectProjectRecords, (_: RootState, projectId: string) => projectId],
  (recordsById, projectId) =>
    filterRecordsByType([...recordsById.values()], 'survey')
      .filter((survey) => survey.deleted && survey.projectId === projectId)
      .sort(compareSurveysByDate),
);
