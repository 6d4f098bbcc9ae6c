import {
  type Coordinates,
  filterRecordsByType,
  getProjectCoordinates,
  isSiteFetchDue,
} from '@levelmark/core';

import type { ReplicaState } from '../store/createReplicaStore';
import { listPartitionRecords, PROJECT_PARTITION_NAME } from '../store/partitions';
import { selectIndexedProject, selectIsOnDevice } from '../store/projectSelectors';

export interface DueFetch extends Coordinates {
  projectId: string;
  surveyCount: number;
}

/** Covers only the loaded projects that were opened on this device, so that not every device fetches for all. */
export function selectDueFetches(state: ReplicaState): DueFetch[] {
  return Object.entries(state.records.content).flatMap(([projectId, partitions]) => {
    const indexed = selectIndexedProject(state, projectId);
    const isOpened =
      state.checkpoint.downloads[projectId]?.isOpened && selectIsOnDevice(state, projectId);
    if (!indexed || indexed.isDeleted || !isOpened) return [];

    const { project, surveys } = indexed;
    const site = getProjectCoordinates(project);
    const records = listPartitionRecords(partitions[PROJECT_PARTITION_NAME]);
    const history = { project, siteConditions: filterRecordsByType(records, 'siteConditions') };
    return site && isSiteFetchDue(history, surveys)
      ? [{ ...site, projectId, surveyCount: surveys.length }]
      : [];
  });
}
