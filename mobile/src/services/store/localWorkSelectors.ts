import type { AuthoredRecord, Project } from '@levelmark/core';
import { createSelector } from '@reduxjs/toolkit';
import { groupBy, orderBy } from 'es-toolkit';

import type { ReplicaState } from './createReplicaStore';
import {
  getServerRecord,
  hasFailedUpload,
  hasUnsentFile,
  isProjectPurged,
  isUnsent,
  type RecordEntry,
} from './entry';
import { type IndexedProject, selectIndexedProjects } from './projectSelectors';
import { selectLocalWork, selectProjectSyncStates } from './syncSelectors';

export interface Conflict {
  current: AuthoredRecord;
  copy: AuthoredRecord;
}

/** What one project holds that the server does not. */
export interface ProjectWork {
  project: Project;
  isDeleted: boolean;
  waitingChangeCount: number;
  waitingFileCount: number;
  conflictCount: number;
  rejectedEntries: RecordEntry[];
  failedUploads: RecordEntry[];
}

export interface DeletedProject {
  project: Project;
  /** Undefined until the server has the deletion. */
  deletedAt?: number;
  deletedBy?: string;
  isPurged: boolean;
  /** True when the device holds work that the server will not take while the project is deleted. */
  hasBlockedWork: boolean;
}

/** A purged project's record no longer names the client. */
export function getNamedProject({ project, entry }: IndexedProject): Project {
  return project.isPurged && entry.recordBeforePurge?.recordType === 'project'
    ? entry.recordBeforePurge
    : project;
}

export const selectConflicts = createSelector(
  [
    selectLocalWork,
    (state: ReplicaState) => state.account.member.id,
    (_state: ReplicaState, projectId: string) => projectId,
  ],
  (entries, memberId, projectId): Conflict[] =>
    entries
      .filter(({ record }) => record.projectId === projectId)
      .flatMap(({ record, server, pending, conflictCopies = [] }) => {
        const current = { record, updatedBy: pending || !server ? memberId : server.updatedBy };
        return conflictCopies.map((copy) => ({ current, copy }));
      }),
);

const selectUnsyncedProjects = createSelector(
  [selectIndexedProjects, selectProjectSyncStates],
  (projects, syncStates) => projects.filter(({ project }) => project.id in syncStates),
);

export const selectProjectWork = createSelector(
  [selectUnsyncedProjects, selectLocalWork],
  (projects, localWork) => {
    const entriesByProjectId = groupBy(localWork, ({ record }) => record.projectId);
    return projects.map((indexed): ProjectWork => {
      const entries = entriesByProjectId[indexed.project.id] ?? [];
      const waitingEntries = entries.filter(
        (entry) => isUnsent(entry) && !entry.pending?.rejection && !hasFailedUpload(entry),
      );
      const waitingFileCount = waitingEntries.filter(hasUnsentFile).length;
      return {
        project: getNamedProject(indexed),
        isDeleted: indexed.isDeleted,
        waitingChangeCount: waitingEntries.length - waitingFileCount,
        waitingFileCount,
        conflictCount: entries.flatMap(({ conflictCopies = [] }) => conflictCopies).length,
        rejectedEntries: entries.filter(({ pending }) => pending?.rejection),
        failedUploads: entries.filter(hasFailedUpload),
      };
    });
  },
);

export function hasBlockedWork({
  isDeleted,
  rejectedEntries,
  failedUploads,
}: ProjectWork): boolean {
  return isDeleted && rejectedEntries.length + failedUploads.length > 0;
}

/** The latest deletion first. A purged project is listed only while it holds local work. */
export const selectDeletedProjects = createSelector(
  [selectIndexedProjects, selectProjectWork],
  (projects, projectWork) => {
    const deletedProjects = projects
      .filter(({ isDeleted }) => isDeleted)
      .map((indexed): DeletedProject => {
        const work = projectWork.find(({ project }) => project.id === indexed.project.id);
        const server = getServerRecord(indexed.entry);
        const isPurged = isProjectPurged(indexed.entry);
        return {
          project: getNamedProject(indexed),
          deletedAt: server?.record.recordType === 'project' ? server.record.deletedAt : undefined,
          deletedBy: server?.record.deleted ? server.updatedBy : undefined,
          isPurged,
          hasBlockedWork: work !== undefined && (isPurged || hasBlockedWork(work)),
        };
      });
    return orderBy(
      deletedProjects.filter((deleted) => !deleted.isPurged || deleted.hasBlockedWork),
      ['hasBlockedWork', ({ deletedAt }) => deletedAt ?? Infinity],
      ['desc', 'desc'],
    );
  },
);
