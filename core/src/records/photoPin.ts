import { z } from 'zod';

import { LIMITS } from '../api/limits';
import { coordinateSchema, idSchema, nameSchema, surveyRecordFields, textSchema } from './fields';

export const MAX_TAGS_PER_PIN = 20;

export const photoPinSchema = z.object({
  recordType: z.literal('photoPin'),
  ...surveyRecordFields,
  pinNumber: z.int().positive(),
  x: coordinateSchema,
  y: coordinateSchema,
  caption: textSchema,
  tags: z.array(nameSchema).max(MAX_TAGS_PER_PIN),
  mediaIds: z.array(idSchema).max(LIMITS.photosPerSurvey),
});
export type PhotoPin = z.infer<typeof photoPinSchema>;
