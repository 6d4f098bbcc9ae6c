import { z } from 'zod';

import { LIMITS } from '../api/limits';
import { idSchema, pointSchema, surveyRecordFields } from './fields';
import type { Survey } from './survey';
import { underlaySchema } from './underlay';

const vertexSchema = pointSchema.extend({ id: idSchema });
export type Vertex = z.infer<typeof vertexSchema>;

export const planSchema = z.object({
  recordType: z.literal('plan'),
  ...surveyRecordFields,
  /** Empty, or a closed polygon whose first vertex is not repeated. */
  outline: z.array(vertexSchema).max(LIMITS.verticesPerOutline),
  source: z.enum(['scan', 'hand', 'trace']),
  underlay: underlaySchema.optional(),
  /** False for a trace without calibration, whose coordinates are not true metres. */
  isScaled: z.boolean(),
  /** Clockwise from the top of the plan. */
  northAngleDeg: z.number().min(-360).max(360).optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** A survey has one plan, so two devices that both draw it edit the same record. */
export function getPlanId(surveyId: string): string {
  return `${surveyId}_plan`;
}

export function createEmptyPlan(survey: Survey): Plan {
  return {
    recordType: 'plan',
    id: getPlanId(survey.id),
    projectId: survey.projectId,
    surveyId: survey.id,
    updatedAt: 0,
    deleted: false,
    outline: [],
    source: 'hand',
    isScaled: true,
  };
}
