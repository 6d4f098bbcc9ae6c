import { z } from 'zod';

import { LIMITS } from '../api/limits';
import { idSchema, nameSchema, pointSchema, surveyRecordFields, textSchema } from './fields';

const crackTypeSchema = z.enum([
  'vertical',
  'horizontal',
  'diagonal',
  'stairStep',
  'floor',
  'ceiling',
]);
export type CrackType = z.infer<typeof crackTypeSchema>;

export const CRACK_TYPES = crackTypeSchema.options;

export const CRACK_TYPE_LABELS: Record<CrackType, string> = {
  vertical: 'Vertical',
  horizontal: 'Horizontal',
  diagonal: 'Diagonal',
  stairStep: 'Stair-step',
  floor: 'Floor',
  ceiling: 'Ceiling',
};

export const planItemSchema = z.object({
  recordType: z.literal('planItem'),
  ...surveyRecordFields,
  kind: z.enum(['door', 'room', 'crack', 'symbol', 'note']),
  /** A door's two jambs, a room's polygon, a crack's polyline, or the position of a symbol or note. */
  points: z.array(pointSchema).min(1).max(LIMITS.pointsPerPlanItem),
  /** A room's name, or a crack's number such as `C1`. */
  label: nameSchema,
  text: textSchema.optional(),
  symbolId: idSchema.optional(),
  rotationDeg: z.number().min(-360).max(360).optional(),
  /** The hinged jamb, and the side to which the door opens, seen from the first jamb to the second. */
  doorSwing: z.enum(['startLeft', 'startRight', 'endLeft', 'endRight']).optional(),
  isExcludedFromTopo: z.boolean().optional(),
  crackType: crackTypeSchema.optional(),
  widthMm: z.number().min(LIMITS.minCrackWidthMm).max(LIMITS.maxCrackWidthMm).optional(),
  /** A typed crack length, which replaces the length of the drawn polyline. */
  lengthM: z.number().positive().max(LIMITS.planExtentM).optional(),
  /** On a crack copied by a follow-up: the id of that crack in the survey that first recorded it. */
  originalCrackId: idSchema.optional(),
});
export type PlanItem = z.infer<typeof planItemSchema>;
