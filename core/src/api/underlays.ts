import { z } from 'zod';

import { LIMITS } from './limits';

/** 150 dpi on a 36 in sheet, at which its smallest dimension text is 14 px tall. */
export const UNDERLAY_MAX_SIDE_PX = 5400;

/** The query of `POST /underlays/render`. The body has a PDF in the multipart field `file`. */
export const renderUnderlayQuerySchema = z.object({
  pageNumber: z.coerce.number().int().min(1).max(LIMITS.pdfPages).optional(),
});

const pageImageSchema = z.object({
  pageNumber: z.int().positive(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** A JPEG. */
  dataUri: z.string(),
});
export type PageImage = z.infer<typeof pageImageSchema>;

/**
 * `pages` has one full-size image when the query names a page or the PDF has only one.
 * Otherwise it has a thumbnail of every page.
 */
export const renderUnderlayResponseSchema = z.object({
  pageCount: z.int().positive(),
  pages: z.array(pageImageSchema).min(1),
});
export type RenderUnderlayResponse = z.infer<typeof renderUnderlayResponseSchema>;
