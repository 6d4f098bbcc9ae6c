import type { Coordinates } from '@levelmark/core';

import { refreshSiteConditions } from '../site/refreshSiteConditions';
import type { SiteFetchStatus } from '../site/siteFetchSlice';
import { useMemberSession, useReplicaSelector } from './sessionHooks';

export function useSiteConditionsRefresh(
  projectId: string,
  site: Coordinates,
): SiteFetchStatus & { refreshConditions: () => void } {
  const session = useMemberSession();
  const status = useReplicaSelector(({ siteFetches }) => siteFetches[projectId]);
  return {
    isRefreshing: false,
    ...status,
    refreshConditions: () => void refreshSiteConditions(session, projectId, site),
  };
}
