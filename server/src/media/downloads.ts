import { getMediaFileName, type Media } from '@levelmark/core';
import type { FastifyReply } from 'fastify';

import type { Executor } from '../database/connection';
import { findRecord } from '../sync/recordQueries';
import { getProjectDirectory } from './files';
import { hasStoredFile } from './storeMedia';

export async function findUploadedMedia(
  executor: Executor,
  mediaDirectory: string,
  companyId: string,
  mediaId: string,
): Promise<Media | undefined> {
  const stored = await findRecord(executor, companyId, 'media', mediaId);
  return stored && hasStoredFile(mediaDirectory, stored.record) ? stored.record : undefined;
}

/** Streams the file, with support for range and conditional requests. */
export function sendMediaFile(
  reply: FastifyReply,
  mediaDirectory: string,
  media: Media,
): FastifyReply {
  return reply.sendFile(getMediaFileName(media), getProjectDirectory(mediaDirectory, media));
}
