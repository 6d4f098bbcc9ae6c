import {
  SITE_SOURCES,
  type SiteConditions,
  type SiteConditionsResponse,
  type SiteSource,
} from '../records/siteConditions';
import { hasSiteValue } from './selectSiteConditions';

/** What a screen shows for one source. */
export interface SiteValue {
  source: SiteSource;
  /** The latest record in which `source` has a value. */
  conditions: SiteConditions | undefined;
  /** True when a later fetch gave no value. */
  isStale: boolean;
  /** Why the latest fetch has no value, in the user's words. */
  unavailableReason: string;
}

export function createSiteConditions(
  response: SiteConditionsResponse,
  ids: Pick<SiteConditions, 'id' | 'projectId'>,
): SiteConditions {
  return { recordType: 'siteConditions', ...ids, updatedAt: 0, deleted: false, ...response };
}

function getUnavailableReason(source: SiteSource, conditions: SiteConditions | undefined): string {
  if (!conditions) return 'Not fetched yet';
  return conditions.failedSources?.includes(source)
    ? 'The source didn’t respond'
    : 'The source has no data for this location';
}

/** `records` are sorted with the latest first. */
export function listSiteValues(records: readonly SiteConditions[]): SiteValue[] {
  const [latestRecord] = records;
  return SITE_SOURCES.map((source) => {
    const conditions = records.find((record) => hasSiteValue(record, source));
    return {
      source,
      conditions,
      isStale: conditions !== latestRecord,
      unavailableReason: getUnavailableReason(source, latestRecord),
    };
  });
}
