import { minBy } from 'es-toolkit';

import { getBounds, getBoundsCenter } from '../geometry/bounds';
import { getPolygonArea, isPointInPolygon } from '../geometry/polygon';
import type { PlanSymbol } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { Plan } from '../records/plan';
import type { PlanItem } from '../records/planItem';
import type { Survey } from '../records/survey';
import { createSurveyRecordBase } from '../records/syncedRecord';

/** The records of a survey that are drawn on its plan. */
export type PlanDrawing = Pick<SurveyContent, 'plan' | 'planItems' | 'photoPins'>;

export function createPlanItem(
  survey: Survey,
  id: string,
  fields: Pick<PlanItem, 'kind' | 'points'> & Partial<PlanItem>,
): PlanItem {
  return { recordType: 'planItem', label: '', ...fields, ...createSurveyRecordBase(survey, id) };
}

export function filterItemsByKind(
  planItems: readonly PlanItem[],
  kind: PlanItem['kind'],
): PlanItem[] {
  return planItems.filter((item) => item.kind === kind);
}

/** Returns the first point of `item`, which is the position of a symbol or a note. */
export function getItemPosition(item: PlanItem): Point {
  const [position] = item.points;
  if (!position) throw new Error(`Plan item ${item.id} must have at least 1 point, received 0`);
  return position;
}

export function getItemCenter(item: PlanItem): Point {
  return getBoundsCenter(getBounds(item.points));
}

export function getPlanAreaM2(plan: Plan): number | undefined {
  return plan.isScaled && plan.outline.length > 0 ? getPolygonArea(plan.outline) : undefined;
}

/** Returns the smallest room that contains `point`, so that a closet wins over its bedroom. */
export function findRoomAt(point: Point, planItems: readonly PlanItem[]): PlanItem | undefined {
  const rooms = filterItemsByKind(planItems, 'room').filter((room) =>
    isPointInPolygon(point, room.points),
  );
  return minBy(rooms, (room) => getPolygonArea(room.points));
}

export function listUsedSymbols(
  planItems: readonly PlanItem[],
  symbols: readonly PlanSymbol[],
): { symbol: PlanSymbol; itemCount: number }[] {
  return symbols
    .map((symbol) => ({
      symbol,
      itemCount: planItems.filter((item) => item.symbolId === symbol.id).length,
    }))
    .filter(({ itemCount }) => itemCount > 0);
}

export function listExcludedRooms({ planItems }: PlanDrawing): PlanItem[] {
  return filterItemsByKind(planItems, 'room').filter((room) => room.isExcludedFromTopo);
}
