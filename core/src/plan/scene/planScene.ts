import { type Bounds, expandBounds, getBounds } from '../../geometry/bounds';
import type { PlanSymbol, UnitSystem } from '../../records/company';
import type { Scene } from '../../scene/primitives';
import type { Viewport } from '../../scene/viewport';
import { filterItemsByKind, getItemPosition, type PlanDrawing } from '../drawing';
import { buildCrackLinesScene, listCrackLabels } from './cracksScene';
import { drawDimensions, listPlanDimensions } from './dimensionsScene';
import { buildDoorsScene, getDoorSwingPoints } from './doorsScene';
import { layOutLabels } from './labelLayout';
import { buildPhotoPinsScene, buildSymbolsScene, MARKER_RADIUS_PX } from './markersScene';
import { buildNorthArrowScene, getNorthArrowCenter } from './northArrowScene';
import { buildNoteIconsScene, listNoteLabels } from './notesScene';
import { buildFloorScene, buildOutlineScene } from './outlineScene';
import { buildRoomsScene, listRoomLabels } from './roomsScene';
import { convertAllToScreen } from './screenPoints';

/** The padding for `fitViewport` that leaves room for the dimensions. */
export const PLAN_PADDING_PX = 38;

export interface PlanSceneInput {
  drawing: PlanDrawing;
  symbols: readonly PlanSymbol[];
  units: UnitSystem;
  viewport: Viewport;
}

export function listLabelObstacles(
  { planItems, photoPins }: PlanDrawing,
  viewport: Viewport,
): Bounds[] {
  const markers = planItems.filter(({ kind }) => kind === 'symbol' || kind === 'note');
  const centers = convertAllToScreen([...markers.map(getItemPosition), ...photoPins], viewport);
  return [
    ...centers.map((center) => expandBounds(getBounds([center]), MARKER_RADIUS_PX)),
    ...filterItemsByKind(planItems, 'door').map((door) =>
      getBounds(getDoorSwingPoints(door, viewport)),
    ),
  ];
}

/**
 * Draws everything that has a position on the plan, over a transparent floor.
 * Each record is one group that has the record's id.
 */
export function buildDrawingScene({ drawing, symbols, units, viewport }: PlanSceneInput): Scene {
  const { plan, planItems, photoPins } = drawing;
  const markerBounds = listLabelObstacles(drawing, viewport);
  const dimensions = listPlanDimensions(plan, viewport, units, markerBounds);
  const labels = [
    ...listCrackLabels(planItems, viewport),
    ...listRoomLabels(planItems, viewport),
    ...listNoteLabels(planItems, viewport),
  ];
  const obstacles = [...dimensions.map(({ bounds }) => bounds), ...markerBounds];
  const walls = [...buildOutlineScene(plan.outline, viewport), ...drawDimensions(dimensions)];
  return [
    ...buildRoomsScene(planItems, viewport),
    { type: 'group', id: plan.id, children: walls },
    ...buildDoorsScene(planItems, viewport),
    ...buildCrackLinesScene(planItems, viewport),
    ...buildSymbolsScene(planItems, symbols, viewport),
    ...buildNoteIconsScene(planItems, viewport),
    ...layOutLabels(labels, obstacles),
    ...buildPhotoPinsScene(photoPins, viewport),
  ];
}

/** Draws the whole plan. The caller adds the scale bar where its page has room for it. */
export function buildPlanScene(input: PlanSceneInput): Scene {
  const { drawing, viewport } = input;
  return [
    ...buildFloorScene(drawing.plan.outline, viewport),
    ...buildDrawingScene(input),
    ...buildNorthArrowScene(drawing.plan, getNorthArrowCenter(viewport)),
  ];
}
