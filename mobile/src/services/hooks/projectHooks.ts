import type { Project, ProjectContent, SurveyContent } from '@levelmark/core';
import { useEffect, useMemo, useState } from 'react';

import { reportError } from '../reportError';
import { createContentSelector } from '../store/contentSelectors';
import type { ReplicaState } from '../store/createReplicaStore';
import type { ProjectSyncState } from '../store/entry';
import {
  type ProjectSummary,
  selectIsOnDevice,
  selectProject,
  selectProjectSummaries,
} from '../store/projectSelectors';
import { selectProjectSyncStates } from '../store/syncSelectors';
import { useMemberSession, useReplicaSelector } from './sessionHooks';

type UnavailableStatus = 'loading' | 'notOnDevice' | 'missing';

export type OpenedProject =
  | { status: 'ready'; content: ProjectContent }
  | { status: 'loading' }
  | { status: 'notOnDevice' }
  | { status: 'missing' }
  | { status: 'failed'; retry: () => void };

export function useProjectSummaries(): ProjectSummary[] {
  return useReplicaSelector(selectProjectSummaries);
}

export function useProject(projectId: string | undefined): Project | undefined {
  return useReplicaSelector((state) =>
    projectId === undefined ? undefined : selectProject(state, projectId),
  );
}

export function useProjectSyncState(projectId: string): ProjectSyncState {
  return useReplicaSelector((state) => selectProjectSyncStates(state)[projectId] ?? 'synced');
}

/** Keeps a project's content in memory while mounted. `retry` is set after a failed read. */
function useProjectContent(projectId: string): { content?: ProjectContent; retry?: () => void } {
  const { replica, adapters } = useMemberSession();
  const [failedProjectId, setFailedProjectId] = useState<string>();
  const hasFailed = failedProjectId === projectId;
  const content = useReplicaSelector(useMemo(() => createContentSelector(projectId), [projectId]));

  useEffect(() => {
    if (hasFailed) return undefined;
    replica.loadContent(projectId).catch((error: unknown) => {
      reportError(adapters.crashReporter, 'loadContent', error);
      setFailedProjectId(projectId);
    });
    return replica.retainContent(projectId);
  }, [replica, adapters, projectId, hasFailed]);

  return { content, retry: hasFailed ? () => setFailedProjectId(undefined) : undefined };
}

function selectUnavailableStatus(state: ReplicaState, projectId: string): UnavailableStatus {
  if (!selectProject(state, projectId)) return 'missing';
  const { hasNetwork, syncFailure } = state.activity;
  return selectIsOnDevice(state, projectId) || (hasNetwork && !syncFailure)
    ? 'loading'
    : 'notOnDevice';
}

/** Downloads the project if needed, and keeps it on the device from now on. */
export function useOpenedProject(projectId: string): OpenedProject {
  const { markProjectOpened } = useMemberSession();
  const { content, retry } = useProjectContent(projectId);
  const status = useReplicaSelector((state) => selectUnavailableStatus(state, projectId));

  useEffect(() => markProjectOpened(projectId), [markProjectOpened, projectId]);

  if (content) return { status: 'ready', content };
  return retry ? { status: 'failed', retry } : { status };
}

/** Reads what the device has, without marking the project as opened. */
export function useLatestSurveyContent(projectId: string): SurveyContent | undefined {
  return useProjectContent(projectId).content?.surveys.at(-1);
}
