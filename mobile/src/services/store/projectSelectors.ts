import { compareSurveysByDate, type Project, type Survey } from '@levelmark/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { ReplicaState } from './createReplicaStore';
import { isProjectDeleted, type ProjectSyncState, type RecordEntry } from './entry';
import { getIndexPartitionName, listPartitionEntries, type Partition } from './partitions';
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

const indexProjects = weakMapMemoize((partition: Partition) => {
  const entries = listPartitionEntries(partition);
  const projects = new Map<string, IndexedProject>();
  for (const entry of entries) {
    const project = entry.record;
    if (project.recordType !== 'project') continue;
    projects.set(project.id, {
      entry,
      project,
      surveys: [],
      changedAt: project.updatedAt,
      isDeleted: isProjectDeleted(entry),
    });
  }
  for (const { record } of entries) {
    if (record.recordType !== 'survey' || record.deleted) continue;
    const indexed = projects.get(record.projectId);
    if (!indexed) continue;
    indexed.surveys = [...indexed.surveys, record].sort(compareSurveysByDate);
    indexed.changedAt = Math.max(indexed.changedAt, record.updatedAt);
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

/** Separate from the sync states, which change with every edit and every push. */
const selectProjectsByChangeTime = createSelector(
  [selectIndexedProjects, (state: ReplicaState) => state.checkpoint.changeTimes],
  (projects, changeTimes) =>
    projects
      .filter(({ isDeleted }) => !isDeleted)
      .map(({ project, surveys, changedAt }) => ({
        project,
        surveys,
        changedAt: Math.max(changedAt, changeTimes[project.id] ?? 0),
      }))
      .sort((first, second) => second.changedAt - first.changedAt),
);

export const selectProjectSummaries = createSelector(
  [selectProjectsByChangeTime, selectProjectSyncStates],
  (projects, syncStates) =>
    projects.map(({ project, surveys }): ProjectSummary => ({
      project,
      surveys,
      syncState: syncStates[project.id] ?? 'synced',
    })),
);
