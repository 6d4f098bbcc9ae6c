import type { PlanSymbol, UnitSystem } from '../../records/company';
import { createSegmentShape, type Shape } from '../../scene/obstacles';
import type { Scene } from '../../scene/primitives';
import type { Viewport } from '../../scene/viewport';
import type { PlanDrawing } from '../drawing';
import { buildCrackLinesScene, listCrackLabels } from './cracksScene';
import { listPlanDimensions } from './dimensionLayout';
import { drawDimensions } from './dimensionsScene';
import { buildDoorsScene } from './doorsScene';
import { getLabelGroupId, layOutLabels } from './labelLayout';
import { buildPhotoPinsScene, buildSymbolsScene } from './markersScene';
import { buildNorthArrowScene, getNorthArrowCenter, listNorthArrowShapes } from './northArrowScene';
import { buildNoteIconsScene, listNoteLabels } from './notesScene';
import { buildFloorScene, buildOutlineScene } from './outlineScene';
import { getPlanObstacles } from './planObstacles';
import { buildRoomsScene, listRoomLabels } from './roomsScene';

/** The padding for `fitViewport` that leaves room for the dimensions. */
export const PLAN_PADDING_PX = 38;

export interface PlanSceneInput {
  drawing: PlanDrawing;
  symbols: readonly PlanSymbol[];
  units: UnitSystem;
  viewport: Viewport;
}

/**
 * Draws everything that has a position on the plan, over a transparent floor.
 * Each record is one group that has the record's id. Labels avoid `overlayShapes`.
 */
export function buildDrawingScene(
  { drawing, symbols, units, viewport }: PlanSceneInput,
  overlayShapes: readonly Shape[] = [],
): Scene {
  const { plan, planItems, photoPins } = drawing;
  const { outline, lines, markers: planMarkers } = getPlanObstacles(drawing, viewport);
  const markers = [...planMarkers, ...overlayShapes];
  const dimensions = listPlanDimensions(plan, viewport, units, { outline, lines, markers });
  const labels = [
    ...listCrackLabels(planItems, viewport),
    ...listRoomLabels(planItems, viewport),
    ...listNoteLabels(planItems, viewport),
  ];
  const labelsScene = layOutLabels(
    labels,
    [...outline, ...markers, ...dimensions.map(({ labelShape }) => labelShape)],
    [...lines, ...dimensions.map(({ line }) => createSegmentShape(line))],
  );
  return [
    ...buildRoomsScene(planItems, viewport),
    { type: 'group', id: plan.id, children: buildOutlineScene(plan.outline, viewport) },
    ...buildDoorsScene(planItems, viewport),
    { type: 'group', id: getLabelGroupId(plan.id), children: drawDimensions(dimensions) },
    ...buildCrackLinesScene(planItems, viewport),
    ...buildSymbolsScene(planItems, symbols, viewport),
    ...buildNoteIconsScene(planItems, viewport),
    ...labelsScene,
    ...buildPhotoPinsScene(photoPins, viewport),
  ];
}

/** Draws the whole plan. The caller adds the scale bar where its page has room for it. */
export function buildPlanScene(input: PlanSceneInput): Scene {
  const { drawing, viewport } = input;
  return [
    ...buildFloorScene(drawing.plan.outline, viewport),
    ...buildDrawingScene(input, listNorthArrowShapes(drawing.plan, viewport)),
    ...buildNorthArrowScene(drawing.plan, getNorthArrowCenter(viewport)),
  ];
}
