import { millisecondsInHour } from 'date-fns/constants';

import { deleteExpiredAttemptCounters } from '../auth/attemptCounters';
import { deleteExpiredPasswordLinks } from '../auth/passwordLinks';
import { deleteExpiredSessions } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { deleteStaleTemporaryFiles } from '../media/files';
import { purgeExpiredProjects } from '../projects/purge';
import { deleteExpiredSiteValues } from '../site-conditions/cache';
import { deleteExpiredChangeResults } from '../sync/changeResults';

/** Every step is idempotent, so several instances can run this at the same time. */
export async function runMaintenance(dependencies: ServerDependencies): Promise<void> {
  const { database, mediaDirectory } = dependencies;
  const nowMs = dependencies.getNowMs();
  await purgeExpiredProjects(dependencies);
  await deleteExpiredSessions(database, nowMs);
  await deleteExpiredPasswordLinks(database, nowMs);
  await deleteExpiredAttemptCounters(database, nowMs);
  await deleteExpiredChangeResults(database, nowMs);
  await deleteExpiredSiteValues(database, nowMs);
  await deleteStaleTemporaryFiles(mediaDirectory, nowMs);
}

/** Runs maintenance now and every hour. The returned function stops it after the current run. */
export function scheduleMaintenance(dependencies: ServerDependencies): () => Promise<void> {
  let lastRun = Promise.resolve();
  function enqueueRun(): void {
    lastRun = lastRun
      .then(() => runMaintenance(dependencies))
      .catch((error: unknown) => dependencies.logger.error({ err: error }, 'Maintenance failed'));
  }
  enqueueRun();
  const interval = setInterval(enqueueRun, millisecondsInHour);
  return () => {
    clearInterval(interval);
    return lastRun;
  };
}
