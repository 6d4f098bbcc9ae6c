import { LIMITS, type Project, type Survey } from '@levelmark/core';
import { createSelector } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';

import type { ReplicaState } from './createReplicaStore';
import { listEntries } from './partitions';
import { selectIndexedProjects } from './projectSelectors';

const LISTING_PERIOD_MS = LIMITS.deletedProjectDays * millisecondsInDay;

export interface DeletedSurvey {
  survey: Survey;
  project: Project;
  /** Undefined until the server has the deletion. */
  deletedBy?: string;
}

/** The recently deleted surveys of the projects that are not deleted, the latest deletion first. */
export const selectDeletedSurveys = createSelector(
  [
    (state: ReplicaState) => state.records.index,
    selectIndexedProjects,
    (_state: ReplicaState, nowMs: number) => nowMs,
  ],
  (index, projects, nowMs) => {
    const deletedSurveys = listEntries(index).flatMap(
      ({ record: survey, server, pending }): DeletedSurvey[] => {
        if (survey.recordType !== 'survey' || !survey.deleted) return [];
        if (nowMs - survey.updatedAt > LISTING_PERIOD_MS) return [];
        const indexed = projects.find(({ project }) => project.id === survey.projectId);
        if (!indexed || indexed.isDeleted) return [];
        const deletedBy = pending ? undefined : server?.updatedBy;
        return [{ survey, project: indexed.project, deletedBy }];
      },
    );
    return orderBy(deletedSurveys, [({ survey }) => survey.updatedAt], ['desc']);
  },
);
