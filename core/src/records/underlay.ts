import { z } from 'zod';

import { idSchema, pointSchema } from './fields';

export const underlaySchema = z.object({
  mediaId: idSchema,
  opacity: z.number().min(0.1).max(0.9),
  scaleMPerPx: z.number().positive(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** The plan position of the image's centre. */
  position: pointSchema,
  /** Clockwise about `position`. */
  rotationDeg: z.number().min(-360).max(360),
});
export type Underlay = z.infer<typeof underlaySchema>;
