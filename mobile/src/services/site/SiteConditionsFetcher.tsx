import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';

import { useMemberSession, useReplicaSelector, useSyncStatus } from '../hooks';
import { type DueFetch, selectDueFetches } from './dueFetches';
import { refreshSiteConditions } from './refreshSiteConditions';

const RETRY_DELAY_MS = 5 * millisecondsInMinute;

function ProjectFetcher({ projectId, lat, lng }: DueFetch): null {
  const session = useMemberSession();
  useEffect(() => {
    const fetchConditions = async (): Promise<void> => {
      if (await refreshSiteConditions(session, projectId, { lat, lng }))
        clearInterval(retryInterval);
    };
    const retryInterval = setInterval(() => void fetchConditions(), RETRY_DELAY_MS);
    void fetchConditions();
    return () => clearInterval(retryInterval);
  }, [session, projectId, lat, lng]);
  return null;
}

/** Fetches site conditions for a new location or survey, as soon as there is a connection. */
export function SiteConditionsFetcher(): ReactNode {
  const { isOnline } = useSyncStatus();
  const dueFetches = useReplicaSelector(selectDueFetches, isEqual);
  if (!isOnline) return null;
  return dueFetches.map((dueFetch) => (
    <ProjectFetcher key={`${dueFetch.projectId} ${dueFetch.surveyCount}`} {...dueFetch} />
  ));
}
