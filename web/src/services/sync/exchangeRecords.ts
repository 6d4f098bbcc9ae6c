import type { SyncResponse } from '@levelmark/core';

import { companyApi } from '../api/companyApi';
import { recordsApi } from '../api/recordsApi';
import type { AppThunk } from '../store';
import { receiveExchange } from './syncSlice';
import type { RecordChange } from './syncState';

/** Calls `POST /sync` once: pushes `changes`, and pulls one page of the project `pulledProjectId`. */
export function exchangeRecords(
  changes: RecordChange[],
  pulledProjectId?: string,
): AppThunk<Promise<SyncResponse>> {
  return async (dispatch, getState) => {
    const { databaseEpoch, projectCursors, companyVersion } = getState().sync;
    const request = {
      databaseEpoch,
      changes,
      indexCursor: null,
      projectCursors: pulledProjectId
        ? { [pulledProjectId]: projectCursors[pulledProjectId] ?? 0 }
        : {},
      companyVersion,
    };
    const response = await dispatch(
      recordsApi.endpoints.sync.initiate(request, { track: false }),
    ).unwrap();
    dispatch(receiveExchange({ changes, response, receivedAtMs: Date.now() }));
    const { companyData } = response;
    if (companyData) {
      dispatch(companyApi.util.updateQueryData('getCompanyData', undefined, () => companyData));
    }
    return response;
  };
}
