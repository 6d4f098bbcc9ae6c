import {
  compareSurveysByDate,
  filterRecordsByType,
  type Project,
  type Survey,
} from '@levelmark/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';

import type { ReplicaState } from './createReplicaStore';
import { isProjectDeleted, type ProjectSyncState, type RecordEntry } from './entry';
import { getIndexPartitionName, type Partition } from './partitions';
import { selectProjectSyncStates } from './syncSelectors';

export interface ProjectSummary {
  project: Project;
  /** From the earliest to the latest. */
  surveys: Survey[];
  syncState: ProjectSyncState;
}

export interface IndexedProject {
  entry: RecordEntry;
  project: Project;
  surveys: Survey[];
  isDeleted: boolean;
  /** The latest `updatedAt` of the project and its surveys. */
  changedAt: number;
}

/** Returns the same array for the same items. */
const internList = weakMapMemoize(<Item>(...items: Item[]): Item[] => items);

const indexProjects = weakMapMemoize((partition: Partition) => {
  const entries = Object.values(partition);
  const allSurveys = filterRecordsByType(
    entries.map(({ record }) => record),
    'survey',
  );
  const surveysByProjectId = groupBy(
    allSurveys.filter(({ deleted }) => !deleted),
    ({ projectId }) => projectId,
  );
  const projects = new Map<string, IndexedProject>();
  for (const entry of entries) {
    const project = entry.record;
    if (project.recordType !== 'project') continue;
    const surveys = internList(
      ...(surveysByProjectId[project.id] ?? []).sort(compareSurveysByDate),
    );
    const changedAt = Math.max(project.updatedAt, ...surveys.map(({ updatedAt }) => updatedAt));
    projects.set(project.id, {
      entry,
      project,
      surveys,
      changedAt,
      isDeleted: isProjectDeleted(entry),
    });
  }
  return projects;
});

/** Includes deleted projects. */
export const selectIndexedProjects = createSelector(
  [(state: ReplicaState) => state.records.index],
  (index) => Object.values(index).flatMap((partition) => [...indexProjects(partition).values()]),
);

export function selectIndexedProject(
  state: ReplicaState,
  projectId: string,
): IndexedProject | undefined {
  const partition = state.records.index[getIndexPartitionName(projectId)];
  return partition && indexProjects(partition).get(projectId);
}

/** Returns undefined for a deleted project. */
export function selectProject(state: ReplicaState, projectId: string): Project | undefined {
  const indexed = selectIndexedProject(state, projectId);
  return indexed?.isDeleted ? undefined : indexed?.project;
}

/** True when the device holds the project's whole content, as of some sync. */
export function selectIsOnDevice(state: ReplicaState, projectId: string): boolean {
  if (state.checkpoint.downloads[projectId]?.isComplete) return true;
  const entry = selectIndexedProject(state, projectId)?.entry;
  return entry !== undefined && !entry.server && !entry.pending?.isResend;
}

const createSummary = weakMapMemoize(
  (project: Project, surveys: Survey[], syncState: ProjectSyncState): ProjectSummary => ({
    project,
    surveys,
    syncState,
  }),
);

export const selectProjectSummaries = createSelector(
  [
    selectIndexedProjects,
    selectProjectSyncStates,
    (state: ReplicaState) => state.checkpoint.changeTimes,
  ],
  (projects, syncStates, changeTimes) =>
    projects
      .filter(({ isDeleted }) => !isDeleted)
      .map(({ project, surveys, changedAt }) => ({
        summary: createSummary(project, surveys, syncStates[project.id] ?? 'synced'),
        changedAt: Math.max(changedAt, changeTimes[project.id] ?? 0),
      }))
      .sort((first, second) => second.changedAt - first.changedAt)
      .map(({ summary }) => summary),
);
