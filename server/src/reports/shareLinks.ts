import type { Media, ShareResponse } from '@levelmark/core';
import { eq } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { findUploadedMedia } from '../media/downloads';
import { findRecord, type StoredRecord } from '../sync/recordQueries';
import { type RecordLock, withRecordLock, writeServerFields } from '../sync/recordWrites';
import { records } from '../sync/schema';
import {
  addShareLink,
  assertShareable,
  buildShareResponse,
  hasLiveLink,
  SHARE_TOKEN_PATTERN,
} from './shareRules';

async function loadReport(lock: RecordLock, reportId: string): Promise<StoredRecord<'report'>> {
  const stored = await findRecord(lock.transaction, lock.companyId, 'report', reportId);
  return requireFound(stored?.record.deleted ? undefined : stored, 'report');
}

export function shareReport(
  { database, mediaDirectory, publicUrl, getNowMs }: ServerDependencies,
  companyId: string,
  reportId: string,
): Promise<ShareResponse> {
  return withRecordLock(database, companyId, async (lock) => {
    const stored = await loadReport(lock, reportId);
    const { projectId, mediaId } = stored.record;
    const project = await findRecord(lock.transaction, companyId, 'project', projectId);
    const media = await findUploadedMedia(lock.transaction, mediaDirectory, companyId, mediaId);
    assertShareable(project?.record, media?.contentType === 'application/pdf');

    const report = addShareLink(stored.record, getNowMs());
    if (report !== stored.record) await writeServerFields(lock, stored, report);
    return buildShareResponse(report, publicUrl);
  });
}

export function revokeShareLink(
  { database }: ServerDependencies,
  companyId: string,
  reportId: string,
): Promise<void> {
  return withRecordLock(database, companyId, async (lock) => {
    const stored = await loadReport(lock, reportId);
    if (stored.record.shareToken === undefined || stored.record.revoked) return;
    await writeServerFields(lock, stored, { ...stored.record, revoked: true });
  });
}

/** Returns the PDF behind `shareToken` while the link is live and its project is not deleted. */
export async function findSharedMedia(
  { database, mediaDirectory, getNowMs }: ServerDependencies,
  shareToken: string,
): Promise<Media | undefined> {
  if (!SHARE_TOKEN_PATTERN.test(shareToken)) return undefined;
  const [row] = await database.select().from(records).where(eq(records.shareToken, shareToken));
  if (row?.record.recordType !== 'report' || !hasLiveLink(row.record, getNowMs())) return undefined;
  const project = await findRecord(database, row.companyId, 'project', row.projectId);
  if (!project || project.record.deleted) return undefined;
  return findUploadedMedia(database, mediaDirectory, row.companyId, row.record.mediaId);
}
