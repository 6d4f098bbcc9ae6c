import {
  createEmptyPlan,
  type CreateId,
  createPlanItem,
  METERS_PER_FOOT,
  type PlanItem,
  type PlanSymbol,
  type Point,
  type Survey,
  type SyncedRecord,
} from '@levelmark/core';

import type { HouseDefinition, PositionFt } from './houseDefinition';

export function convertFromFeet([x, y]: PositionFt): Point {
  return { x: x * METERS_PER_FOOT, y: y * METERS_PER_FOOT };
}

/** Builds the plan and the plan items of a first survey. */
export function buildDrawingRecords(
  house: HouseDefinition,
  survey: Survey,
  symbols: readonly PlanSymbol[],
  createId: CreateId,
): SyncedRecord[] {
  const createItem = (
    kind: PlanItem['kind'],
    points: PositionFt[],
    fields: Partial<PlanItem>,
  ): PlanItem =>
    createPlanItem(survey, createId(), { ...fields, kind, points: points.map(convertFromFeet) });
  const outline = house.outline.map((position, index) => ({
    id: `vertex${index + 1}`,
    ...convertFromFeet(position),
  }));
  return [
    { ...createEmptyPlan(survey), outline, northAngleDeg: 0 },
    ...house.rooms.map(({ points, hasCarpet, ...fields }) => createItem('room', points, fields)),
    ...house.doors.map(({ points, ...fields }) => createItem('door', points, fields)),
    ...house.cracks.map(({ points, ...fields }, index) =>
      createItem('crack', points, { ...fields, label: `C${index + 1}` }),
    ),
    ...house.symbols.map(({ name, position }) =>
      createItem('symbol', [position], {
        symbolId: symbols.find((symbol) => symbol.name === name)?.id,
      }),
    ),
  ];
}
