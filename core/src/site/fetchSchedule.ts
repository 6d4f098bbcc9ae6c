import type { Survey } from '../records/survey';
import { getProjectCoordinates } from './coordinates';
import { listSiteConditions, type SiteHistory } from './selectSiteConditions';

/** Returns true when the project's location has no record, or none since a survey was created. */
export function isSiteFetchDue(
  history: SiteHistory,
  surveys: readonly Pick<Survey, 'createdAt'>[],
): boolean {
  if (!getProjectCoordinates(history.project)) return false;
  const [latestRecord] = listSiteConditions(history);
  return !latestRecord || surveys.some(({ createdAt }) => createdAt > latestRecord.fetchedAt);
}
