import { createPlanItem } from '../plan/drawing';
import { applySurveyEdit, type SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { PlanItem } from '../records/planItem';
import { createFloorSurvey, createOutline } from '../topo/testFloors';
import { createPositionNode } from './grid';
import { createReading } from './readings';

// prettier-ignore
const OUTLINE = createOutline([[0, 0], [4, 0], [4, 2], [0, 2]]);

/** Creates a survey without readings of a 4 by 2 m floor, on a grid of 1 m. */
export function createTestSurvey({
  reference = { x: 1, y: 1 },
  date = Date.UTC(2027, 0, 8),
} = {}): SurveyContent {
  return createFloorSurvey({
    shape: () => 0,
    outline: OUTLINE,
    gridSpacingM: 1,
    nodes: [],
    reference,
    date,
  });
}

export function addReading(
  content: SurveyContent,
  position: Point,
  valueMm: number,
  correctionId?: string,
): SurveyContent {
  return applySurveyEdit(content, [
    createReading(content.survey, createPositionNode(position), valueMm, correctionId),
  ]);
}

/** Adds a room over the part of the floor to the right of x = 2.5 m. */
export function addGarage(content: SurveyContent, fields: Partial<PlanItem> = {}): SurveyContent {
  // prettier-ignore
  const points = createOutline([[2.5, 0], [4, 0], [4, 2], [2.5, 2]]);
  return applySurveyEdit(content, [
    createPlanItem(content.survey, 'garage', { kind: 'room', label: 'Garage', points, ...fields }),
  ]);
}
