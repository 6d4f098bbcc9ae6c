import type { Coordinates } from '@levelmark/core';

import { getSiteConditions } from '../api/endpoints';
import { getErrorMessage } from '../api/requestErrors';
import type { MemberSession } from '../session/memberSession';
import { siteFetchSlice } from './siteFetchSlice';

const { startFetch, finishFetch } = siteFetchSlice.actions;

/** Saves the current conditions at `site` as a new record. Resolves to false on failure. */
export async function refreshSiteConditions(
  { replica, httpClient, createId, saveRecords }: MemberSession,
  projectId: string,
  site: Coordinates,
): Promise<boolean> {
  replica.store.dispatch(startFetch(projectId));
  try {
    const response = await getSiteConditions(httpClient, site);
    const base = { id: createId(), projectId, updatedAt: 0, deleted: false };
    await replica.withContent([projectId], () =>
      saveRecords([{ recordType: 'siteConditions', ...base, ...response }]),
    );
    replica.store.dispatch(finishFetch({ projectId }));
    return true;
  } catch (error) {
    replica.store.dispatch(finishFetch({ projectId, errorMessage: getErrorMessage(error) }));
    return false;
  }
}
