import { createPlanItem } from '../plan/drawing';
import type { SurveyContent } from '../records/content';
import type { Plan } from '../records/plan';
import type { PlanItem } from '../records/planItem';
import { type CreateId, createTombstone, type SyncedRecord } from '../records/syncedRecord';
import type { ScannedPlan } from './convertScanToPlan';

/** Returns the edit that replaces the outline, rooms and doors. Other markup stays where it is. */
export function buildScanEdit(
  { survey, plan, planItems }: SurveyContent,
  { outline, rooms, doors }: ScannedPlan,
  createId: CreateId,
): SyncedRecord[] {
  const createItem = (fields: Pick<PlanItem, 'kind' | 'points' | 'label'>): PlanItem =>
    createPlanItem(survey, createId(), fields);
  const scannedPlan: Plan = {
    ...plan,
    outline: outline.map((point) => ({ ...point, id: createId() })),
    source: 'scan',
    isScaled: true,
    underlay: plan.underlay && { ...plan.underlay, isTraced: false },
    // A scan has its own orientation.
    northAngleDeg: undefined,
  };
  // A reference is a position on the replaced outline.
  const surveyEdit = survey.referenceNodeId ? [{ ...survey, referenceNodeId: undefined }] : [];
  return [
    ...surveyEdit,
    scannedPlan,
    ...planItems.filter(({ kind }) => kind === 'room' || kind === 'door').map(createTombstone),
    ...rooms.map((room) => createItem({ kind: 'room', ...room })),
    ...doors.map(({ start, end }) => createItem({ kind: 'door', points: [start, end], label: '' })),
  ];
}
