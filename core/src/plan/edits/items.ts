import simplify from 'simplify-js';

import { LIMITS } from '../../api/limits';
import type { SurveyContent } from '../../records/content';
import type { Point } from '../../records/fields';
import type { PhotoPin } from '../../records/photoPin';
import type { PlanItem } from '../../records/planItem';
import { createSurveyRecordBase } from '../../records/syncedRecord';
import { getCrackNumber, listCracks } from '../cracks';
import { filterItemsByKind } from '../drawing';

const SYMBOL_ROTATION_STEP_DEG = 45;

export const COMMON_ROOM_NAMES = [
  'Living',
  'Kitchen',
  'Dining',
  'Primary bedroom',
  'Bedroom',
  'Bath',
  'Hall',
  'Entry',
  'Closet',
  'Laundry',
  'Office',
  'Garage',
  'Porch',
];

/** Numbers `name` when another room has it: `Bedroom`, then `Bedroom 2`. */
export function getUnusedRoomName(
  name: string,
  room: PlanItem,
  planItems: readonly PlanItem[],
): string {
  const usedNames = new Set(
    filterItemsByKind(planItems, 'room')
      .filter(({ id }) => id !== room.id)
      .map(({ label }) => label),
  );
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) candidate = `${name} ${number}`;
  return candidate;
}

export function rotateSymbol(symbol: PlanItem): PlanItem {
  return { ...symbol, rotationDeg: ((symbol.rotationDeg ?? 0) + SYMBOL_ROTATION_STEP_DEG) % 360 };
}

/** Counts on from the whole series, so that one label never names two cracks in a report. */
export function getNextCrackLabel(
  content: SurveyContent,
  surveys: readonly SurveyContent[],
): string {
  const series = [
    content,
    ...surveys.filter(({ survey }) => survey.seriesId === content.survey.seriesId),
  ];
  const numbers = series.flatMap(({ planItems }) => listCracks(planItems).map(getCrackNumber));
  return `C${Math.max(0, ...numbers) + 1}`;
}

/** Removes the jitter of a finger stroke, and more detail if it has too many points to store. */
export function simplifyStroke(points: readonly Point[], toleranceM: number): Point[] {
  const simplifiedPoints = simplify([...points], toleranceM, true);
  return simplifiedPoints.length <= LIMITS.pointsPerPlanItem
    ? simplifiedPoints
    : simplifyStroke(simplifiedPoints, toleranceM * 2);
}

export function createPhotoPin(
  { survey, photoPins }: SurveyContent,
  id: string,
  { x, y }: Point,
): PhotoPin {
  const pinNumber = Math.max(0, ...photoPins.map((pin) => pin.pinNumber)) + 1;
  return {
    recordType: 'photoPin',
    ...createSurveyRecordBase(survey, id),
    pinNumber,
    x,
    y,
    caption: '',
    tags: [],
    mediaIds: [],
  };
}
