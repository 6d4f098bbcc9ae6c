import { z } from 'zod';

import { LIMITS } from '../api/limits';
import { idSchema, surveyRecordFields } from './fields';
import { measuredValueSchema } from './reading';

const MAX_STATION_COUNT = 500;

const distanceSchema = z.number().min(0).max(LIMITS.planExtentM);

const stationSchema = z.object({ distM: distanceSchema, valueMm: measuredValueSchema });
export type Station = z.infer<typeof stationSchema>;

export const wallProfileSchema = z.object({
  recordType: z.literal('wallProfile'),
  ...surveyRecordFields,
  wallKey: idSchema,
  profileType: z.enum(['level', 'plumb']),
  /** The position of a plumb profile, from the wall's first vertex. */
  distanceAlongWallM: distanceSchema.optional(),
  /** The reference of a level profile. */
  referenceNodeId: idSchema.optional(),
  /** The distance from the laser to the wall at the base station of a plumb profile. */
  baseGapMm: z.number().optional(),
  /** Sorted by `distM`, which is a height in a plumb profile. Positive is higher, or inward. */
  stations: z.array(stationSchema).max(MAX_STATION_COUNT),
});
export type WallProfile = z.infer<typeof wallProfileSchema>;
