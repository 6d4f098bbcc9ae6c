import { type Coordinates, createSiteConditions } from '@levelmark/core';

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
    const record = createSiteConditions(response, { id: createId(), projectId });
    await replica.withContent([projectId], () => saveRecords([record]));
    replica.store.dispatch(finishFetch({ projectId }));
    return true;
  } catch (error) {
    replica.store.dispatch(finishFetch({ projectId, errorMessage: getErrorMessage(error) }));
    return false;
  }
}
