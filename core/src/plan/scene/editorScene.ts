import { listPolygonEdges, listPolylineSegments } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import { filterRecordsByType } from '../../records/syncedRecord';
import type { Shape } from '../../scene/obstacles';
import { buildPolygonPath, buildPolylinePath, type Scene } from '../../scene/primitives';
import { PALETTE } from '../../theme/palette';
import type { PlanDrawing } from '../drawing';
import { completeDraft } from '../editor/draft';
import { findSelectedElement } from '../editor/selection';
import type { PlanEditorState } from '../editor/types';
import { type DimensionSide, layOutDimensions, listPlanDimensions } from './dimensionLayout';
import { drawDimensions } from './dimensionsScene';
import { buildDoorsScene } from './doorsScene';
import { getLabelGroupId } from './labelLayout';
import { OUTLINE_WIDTH_PX } from './outlineScene';
import { getPlanObstacles } from './planObstacles';
import { buildDrawingScene, type PlanSceneInput } from './planScene';
import { convertAllToScreen } from './screenPoints';
import { buildHandle, buildSelectionScene, buildSnapScene } from './selectionScene';

/** Lists the ids of the saved records that a drag is moving, which the overlay draws instead. */
export function listDraggedRecordIds({ drag, preview }: PlanEditorState): string[] {
  return drag?.target && preview ? preview.edit.map(({ id }) => id) : [];
}

/** Removes records from a `buildDrawingScene` result. The other groups keep their identity. */
export function omitRecordGroups(scene: Scene, recordIds: readonly string[]): Scene {
  const groupIds = new Set(recordIds.flatMap((id) => [id, getLabelGroupId(id)]));
  return scene.filter(
    (primitive) =>
      primitive.type !== 'group' || primitive.id === undefined || !groupIds.has(primitive.id),
  );
}

// An editor passes the same input for each move of a drag, so the plan is laid out once.
const labelShapesByInput = new WeakMap<PlanSceneInput, Shape[]>();

function listDimensionLabelShapes(input: PlanSceneInput): Shape[] {
  const cachedShapes = labelShapesByInput.get(input);
  if (cachedShapes) return cachedShapes;
  const { drawing, viewport, units } = input;
  const obstacles = getPlanObstacles(drawing, viewport);
  const dimensions = listPlanDimensions(drawing.plan, viewport, units, obstacles);
  const shapes = dimensions.map(({ labelShape }) => labelShape);
  labelShapesByInput.set(input, shapes);
  return shapes;
}

function buildLengthsScene(
  walls: readonly Segment[],
  input: PlanSceneInput,
  side: DimensionSide,
): Scene {
  if (!input.drawing.plan.isScaled || walls.length === 0) return [];
  // These lengths follow the pointer above the plan. Avoiding its walls would make them jump.
  const obstacles = { outline: [], lines: [], markers: listDimensionLabelShapes(input) };
  return drawDimensions(layOutDimensions(walls, input.viewport, input.units, obstacles, side));
}

function buildDraftScene({ draftPoints, preview }: PlanEditorState, input: PlanSceneInput): Scene {
  if (draftPoints.length === 0) return [];
  const { viewport } = input;
  const points = preview?.snap ? [...draftPoints, preview.snap.point] : draftPoints;
  const closedPath = buildPolygonPath(convertAllToScreen(completeDraft(points), viewport));
  return [
    { type: 'path', d: closedPath, fill: PALETTE.selection, opacity: 0.06 },
    {
      type: 'path',
      d: closedPath,
      stroke: PALETTE.mutedLine,
      strokeWidth: 1.5,
      strokeDasharray: '6 5',
    },
    {
      type: 'path',
      d: buildPolylinePath(convertAllToScreen(points, viewport)),
      stroke: PALETTE.selection,
      strokeWidth: OUTLINE_WIDTH_PX,
    },
    ...buildLengthsScene(listPolylineSegments(points), input, 'outside'),
    ...points.map((point, index) =>
      buildHandle(
        point,
        viewport,
        index === points.length - 1 ? PALETTE.selection : PALETTE.surface,
      ),
    ),
  ];
}

/** Returns a drawing of only the records that the current drag adds or moves. */
function getPreviewDrawing({ preview }: PlanEditorState, { plan }: PlanDrawing): PlanDrawing {
  const edit = preview?.edit ?? [];
  return {
    plan: filterRecordsByType(edit, 'plan')[0] ?? { ...plan, outline: [] },
    planItems: filterRecordsByType(edit, 'planItem'),
    photoPins: filterRecordsByType(edit, 'photoPin'),
  };
}

function buildPreviewScene(previewDrawing: PlanDrawing, input: PlanSceneInput): Scene {
  const scene = buildDrawingScene({ ...input, drawing: previewDrawing });
  if (previewDrawing.plan.outline.length > 0) {
    // The moving outline is drawn above the other doors, and would close their openings.
    const movedIds = new Set(previewDrawing.planItems.map(({ id }) => id));
    return [
      ...scene,
      ...buildDoorsScene(
        input.drawing.planItems.filter(({ id }) => !movedIds.has(id)),
        input.viewport,
      ),
    ];
  }
  const room = previewDrawing.planItems.find(({ kind }) => kind === 'room');
  // Outside the room, its dimensions would share a line with those of the outline.
  return [...scene, ...buildLengthsScene(listPolygonEdges(room?.points ?? []), input, 'inside')];
}

/** Draws what changes with the pointer: dragged records, the draft, the selection and the snap. */
export function buildEditorOverlayScene(state: PlanEditorState, input: PlanSceneInput): Scene {
  const { drawing, viewport } = input;
  const previewDrawing = getPreviewDrawing(state, drawing);
  const element =
    findSelectedElement(previewDrawing, state.selection) ??
    findSelectedElement(drawing, state.selection);
  const handles = state.tool === 'outline' && !state.drag ? drawing.plan.outline : [];
  return [
    ...(state.preview ? buildPreviewScene(previewDrawing, input) : []),
    ...buildDraftScene(state, input),
    ...handles.map((vertex) => buildHandle(vertex, viewport)),
    ...(element ? buildSelectionScene(element, viewport) : []),
    ...(state.preview?.snap ? buildSnapScene(state.preview.snap, viewport) : []),
  ];
}
