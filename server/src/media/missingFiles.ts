import { filterRecordsByType } from '@levelmark/core';
import { and, eq } from 'drizzle-orm';

import { projectSummaries } from '../projects/schema';
import { findRecord, isInProject } from '../sync/recordQueries';
import { withRecordLock, writeServerFields } from '../sync/recordWrites';
import { records } from '../sync/schema';
import { hasStoredFile, type MediaStorage } from './storeMedia';

async function listMissingMediaIds(
  { database, mediaDirectory }: MediaStorage,
  companyId: string,
  projectId: string,
): Promise<string[]> {
  const rows = await database
    .select({ record: records.record })
    .from(records)
    .where(and(isInProject(companyId, projectId), eq(records.recordType, 'media')));
  const projectRecords = rows.map((row) => row.record);
  return filterRecordsByType(projectRecords, 'media')
    .filter((media) => media.remoteUrl !== undefined && !hasStoredFile(mediaDirectory, media))
    .map((media) => media.id);
}

/**
 * Clears `remoteUrl` on each media record whose file is missing, so that a device with a copy
 * uploads it again. Returns the number of such records.
 */
export async function markMissingFiles(storage: MediaStorage): Promise<number> {
  const { database } = storage;
  let missingCount = 0;
  for (const { companyId, projectId } of await database.select().from(projectSummaries)) {
    for (const mediaId of await listMissingMediaIds(storage, companyId, projectId)) {
      await withRecordLock(database, companyId, async (lock) => {
        const stored = await findRecord(lock.transaction, companyId, 'media', mediaId);
        if (!stored) return;
        await writeServerFields(lock, stored, { ...stored.record, remoteUrl: undefined });
      });
      missingCount += 1;
    }
  }
  return missingCount;
}
