import { union } from 'es-toolkit';

import type { ReplicaState } from '../store/createReplicaStore';
import { isProjectPurged } from '../store/entry';
import { listLocalWorkProjectIds } from '../store/partitions';
import { selectIndexedProjects } from '../store/projectSelectors';

/** The projects that are assigned to the member or were opened here. Their files are downloaded too. */
export function selectOwnProjectIds(state: ReplicaState): string[] {
  const { account, checkpoint } = state;
  return selectIndexedProjects(state)
    .filter(
      ({ project, entry }) =>
        (project.assigneeId === account.member.id || checkpoint.downloads[project.id]?.isOpened) &&
        !isProjectPurged(entry),
    )
    .map(({ project }) => project.id);
}

/** The projects whose content the device pulls. */
export function selectPulledProjectIds(state: ReplicaState): string[] {
  return union(
    [...selectOwnProjectIds(state), ...listLocalWorkProjectIds(state.records.content)],
    state.checkpoint.recentProjectIds,
  );
}

/** While an opened project waits for its content, only such projects are pulled. */
export function selectProjectCursors(state: ReplicaState): Record<string, number> {
  const { downloads } = state.checkpoint;
  const projectIds = selectPulledProjectIds(state);
  const awaitedIds = projectIds.filter(
    (projectId) => downloads[projectId]?.isOpened && !downloads[projectId].isComplete,
  );
  return Object.fromEntries(
    (awaitedIds.length > 0 ? awaitedIds : projectIds).map((projectId) => [
      projectId,
      downloads[projectId]?.cursor ?? 0,
    ]),
  );
}
