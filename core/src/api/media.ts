import { z } from 'zod';

import { idSchema } from '../records/fields';

/** The query of `POST /media`. The media record syncs first; the body has the multipart field `file`. */
export const uploadMediaQuerySchema = z.object({ mediaId: idSchema });

export const uploadMediaResponseSchema = z.object({ remoteUrl: z.string() });
export type UploadMediaResponse = z.infer<typeof uploadMediaResponseSchema>;

export function getMediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}
