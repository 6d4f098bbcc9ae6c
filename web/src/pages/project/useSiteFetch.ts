import {
  createSiteConditions,
  getProjectCoordinates,
  isSiteFetchDue,
  type ProjectContent,
} from '@levelmark/core';
import { useEffect, useEffectEvent } from 'react';
import { v4 as createId } from 'uuid';
import { useFetchSiteConditionsMutation } from '../../services/api/siteConditionsApi';
import { useAppDispatch } from '../../services/store';
import { saveRecords } from '../../services/sync/saveRecords';

export interface SiteFetch {
  isLoading: boolean;
  error: unknown;
  refreshConditions: () => Promise<void>;
}

/** Fetches site conditions on request, and by itself for a new location or survey. */
export function useSiteFetch(projectContent: ProjectContent): SiteFetch {
  const dispatch = useAppDispatch();
  const [fetchConditions, { isLoading, error }] = useFetchSiteConditionsMutation();
  const { project, surveys } = projectContent;

  async function refreshConditions(): Promise<void> {
    const site = getProjectCoordinates(project);
    if (!site) return;
    const { data } = await fetchConditions(site);
    if (!data) return;
    dispatch(saveRecords([createSiteConditions(data, { id: createId(), projectId: project.id })]));
  }

  const isDue = isSiteFetchDue(
    projectContent,
    surveys.map(({ survey }) => survey),
  );
  const fetchDueConditions = useEffectEvent(refreshConditions);
  useEffect(() => {
    if (isDue) void fetchDueConditions();
  }, [isDue, project.lat, project.lng]);

  return { isLoading, error, refreshConditions };
}
