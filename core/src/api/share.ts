import { z } from 'zod';

import { timestampSchema } from '../records/fields';

export const REPORT_UNAVAILABLE_MESSAGE = 'This report is no longer available';

/** The response of `POST /reports/:id/share`. The changed report arrives with the next pull. */
export const shareResponseSchema = z.object({
  url: z.string(),
  shareToken: z.string(),
  shareExpiresAt: timestampSchema,
});
export type ShareResponse = z.infer<typeof shareResponseSchema>;
