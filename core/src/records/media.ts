import { z } from 'zod';

import { idSchema, projectRecordFields } from './fields';

export const mediaKindSchema = z.enum(['photo', 'underlay', 'report']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** The synced description of a file. Its `localPath` and `uploadState` belong to each device. */
export const mediaSchema = z.object({
  recordType: z.literal('media'),
  ...projectRecordFields,
  companyId: idSchema,
  kind: mediaKindSchema,
  contentType: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  byteCount: z.int().nonnegative(),
  widthPx: z.int().positive().optional(),
  heightPx: z.int().positive().optional(),
  /** A path on the API, set by the server once it has stored the file. */
  remoteUrl: z.string().max(500).optional(),
});
export type Media = z.infer<typeof mediaSchema>;

const FILE_EXTENSIONS: Record<Media['contentType'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export function getMediaFileName({ id, contentType }: Pick<Media, 'id' | 'contentType'>): string {
  return `${id}.${FILE_EXTENSIONS[contentType]}`;
}
