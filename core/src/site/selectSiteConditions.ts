import { millisecondsInDay } from 'date-fns/constants';
import { orderBy, sortBy } from 'es-toolkit';

import type { ProjectContent } from '../records/content';
import {
  SITE_SOURCES,
  type SiteConditions,
  type SiteConditionsResponse,
  type SiteSource,
} from '../records/siteConditions';
import type { Survey } from '../records/survey';
import { getProjectCoordinates } from './coordinates';

// About 100 m, so that a second GPS fix on the same lot keeps the earlier records.
const SAME_SITE_TOLERANCE_DEG = 0.001;

export type SiteHistory = Pick<ProjectContent, 'project' | 'siteConditions'>;

export function hasSiteValue(conditions: SiteConditionsResponse, source: SiteSource): boolean {
  const values = {
    rainfall: conditions.rainfallBalanceMm,
    soil: conditions.soilUnit,
    drought: conditions.droughtCategory,
  };
  return values[source] !== null;
}

/** Returns the records fetched for the project's present location, the latest first. */
export function listSiteConditions({ project, siteConditions }: SiteHistory): SiteConditions[] {
  const site = getProjectCoordinates(project);
  if (!site) return [];
  const siteRecords = siteConditions.filter(
    ({ lat, lng }) => Math.hypot(lat - site.lat, lng - site.lng) <= SAME_SITE_TOLERANCE_DEG,
  );
  return orderBy(siteRecords, ['fetchedAt', 'id'], ['desc', 'asc']);
}

/** Returns the latest record in which `source` has a value, so that an outage hides nothing. */
export function findLatestSiteConditions(
  history: SiteHistory,
  source: SiteSource,
): SiteConditions | undefined {
  return listSiteConditions(history).find((conditions) => hasSiteValue(conditions, source));
}

/** Returns the calendar date by solar time at the site, so that every device and the server agree. */
export function getFetchDate({ fetchedAt, lng }: SiteConditions): number {
  return Math.floor(fetchedAt / millisecondsInDay + lng / 360) * millisecondsInDay;
}

/**
 * Returns the record fetched nearest to the date of `survey`. Among equally near records it takes
 * the most complete, then the earliest, so that a later refresh does not replace it.
 */
export function findSurveySiteConditions(
  history: SiteHistory,
  survey: Pick<Survey, 'date'>,
): SiteConditions | undefined {
  return sortBy(listSiteConditions(history), [
    (conditions) => Math.abs(getFetchDate(conditions) - survey.date),
    (conditions) => SITE_SOURCES.filter((source) => !hasSiteValue(conditions, source)).length,
    'fetchedAt',
  ])[0];
}
