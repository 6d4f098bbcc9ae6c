import { z } from 'zod';

import { idSchema, pointSchema } from './fields';

export const MIN_UNDERLAY_OPACITY = 0.1;
export const MAX_UNDERLAY_OPACITY = 0.9;

export const underlaySchema = z.object({
  mediaId: idSchema,
  opacity: z.number().min(MIN_UNDERLAY_OPACITY).max(MAX_UNDERLAY_OPACITY),
  scaleMPerPx: z.number().positive(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** The plan position of the image's centre. */
  position: pointSchema,
  /** Clockwise about `position`. */
  rotationDeg: z.number().min(-360).max(360),
  /** False while `scaleMPerPx` is only the initial estimate. */
  isCalibrated: z.boolean(),
  /** True when the drawing is made over this image, so that the two are rescaled together. */
  isTraced: z.boolean(),
});
export type Underlay = z.infer<typeof underlaySchema>;
