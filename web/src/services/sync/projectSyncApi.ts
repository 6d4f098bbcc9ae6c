import { idSchema, type Project, type SeenVersions, type Survey } from '@levelmark/core';

import { baseApi, settleQuery } from '../api/baseApi';
import { recordsApi } from '../api/recordsApi';
import { getErrorMessage, hasErrorCode } from '../api/requestErrors';
import type { AppThunk } from '../store';
import { createChange } from './createChange';
import { exchangeRecords } from './exchangeRecords';
import { discardConflictCopy, receiveRecords } from './syncSlice';

interface ProjectEdit {
  project: Project;
  /** The version that the member saw when they began the edit; 0 for a new project. */
  baseVersion: number;
  isRestore?: boolean;
  /** Replaces the page's cursors, for a project that is deleted without being open. */
  seenVersions?: SeenVersions;
  firstSurvey?: Survey;
}

/** Pulls the content first, so that a page never shows a survey whose records are still to come. */
function pullProject(projectId: string): AppThunk<Promise<'found' | 'missing'>> {
  return async (dispatch) => {
    if (!idSchema.safeParse(projectId).success) return 'missing';
    let hasMore = true;
    while (hasMore) ({ hasMore } = await dispatch(exchangeRecords([], projectId)));

    const options = { subscribe: false, forceRefetch: true };
    const index = await dispatch(recordsApi.endpoints.getProjectIndex.initiate(projectId, options));
    if (hasErrorCode(index.error, 'not_found')) return 'missing';
    if (!index.isSuccess) throw new Error(getErrorMessage(index.error));
    dispatch(receiveRecords(index.data.records));
    return 'found';
  };
}

/** Bypasses the queue: a form stays open until the server has responded, and shows a refusal itself. */
function saveProject(edit: ProjectEdit): AppThunk<Promise<'applied' | 'conflict'>> {
  return async (dispatch, getState) => {
    const { project, baseVersion, isRestore, firstSurvey } = edit;
    // An empty exchange measures the clock offset, which decides a conflict.
    await dispatch(exchangeRecords([]));
    const { sync } = getState();
    const change = createChange(sync, project, Date.now());
    const seenVersions = edit.seenVersions ?? change.seenVersions;
    const { results } = await dispatch(
      exchangeRecords([
        { ...change, baseVersion, isRestore, seenVersions },
        ...(firstSurvey ? [createChange(sync, firstSurvey, Date.now())] : []),
      ]),
    );

    const rejections = results.filter((result) => result.status === 'rejected');
    for (const { changeId } of rejections) dispatch(discardConflictCopy(changeId));
    if (rejections[0]) throw new Error(rejections[0].message);
    return results.some(({ status }) => status === 'conflict') ? 'conflict' : 'applied';
  };
}

export const { usePullProjectQuery, useSaveProjectMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    pullProject: build.query<'found' | 'missing', string>({
      queryFn: (projectId, { dispatch }) => settleQuery(dispatch, pullProject(projectId)),
      providesTags: ['Project'],
    }),
    saveProject: build.mutation<'applied' | 'conflict', ProjectEdit>({
      queryFn: (edit, { dispatch }) => settleQuery(dispatch, saveProject(edit)),
      invalidatesTags: ['ProjectTable'],
    }),
  }),
});
