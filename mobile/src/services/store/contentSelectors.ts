import {
  buildProjectContent,
  buildSurveyContent,
  type ProjectContent,
  type Survey,
  type SurveyContent,
} from '@levelmark/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { ReplicaState } from './createReplicaStore';
import { listPartitionRecords, type Partition, PROJECT_PARTITION_NAME } from './partitions';
import { selectIndexedProject, selectIsOnDevice, selectProject } from './projectSelectors';

/** Takes each field of `next` from `previous` where the two are equal. */
function reuseEqualFields<Value extends object>(next: Value, previous: Value | undefined): Value {
  if (!previous) return next;
  const merged = { ...next };
  let hasChanged = false;
  for (const key in next) {
    if (isEqual(next[key], previous[key])) merged[key] = previous[key];
    else hasChanged = true;
  }
  return hasChanged ? merged : previous;
}

/** The selector returns undefined until the content is loaded. Unchanged lists and surveys keep their identity. */
export function createContentSelector(
  projectId: string,
): (state: ReplicaState) => ProjectContent | undefined {
  let previous: ProjectContent | undefined;

  const getSurveyContent = weakMapMemoize(
    (survey: Survey, partition: Partition | undefined): SurveyContent =>
      reuseEqualFields(
        buildSurveyContent(survey, listPartitionRecords(partition)),
        previous?.surveys.find((content) => content.survey.id === survey.id),
      ),
  );

  return createSelector(
    [
      (state: ReplicaState) => selectProject(state, projectId),
      (state: ReplicaState) => selectIndexedProject(state, projectId)?.surveys,
      (state: ReplicaState) =>
        selectIsOnDevice(state, projectId) ? state.records.content[projectId] : undefined,
    ],
    (project, surveys, partitions) => {
      if (!project || !surveys || !partitions) return undefined;
      const content = {
        ...buildProjectContent(project, listPartitionRecords(partitions[PROJECT_PARTITION_NAME])),
        surveys: surveys.map((survey) => getSurveyContent(survey, partitions[survey.id])),
      };
      previous = reuseEqualFields(content, previous);
      return previous;
    },
  );
}
