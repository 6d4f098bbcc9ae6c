import type { Wall } from '../../geometry/walls';
import type { Point } from '../../records/fields';
import { createTombstone } from '../../records/syncedRecord';
import { getNewOutlineFields } from '../../underlay/attachUnderlay';
import { hasSeriesReadings, rescalePlan } from '../../underlay/rescalePlan';
import { buildOutlineEdit, insertVertex, resizeWall } from '../edits/outline';
import { getMidpoint } from '../segments';
import { clearDraft, validateResult } from './results';
import { findSelectedElement } from './selection';
import type { PlanEditorContext, PlanEditorResult, PlanEditorState } from './types';

export function addVertex(
  state: PlanEditorState,
  wall: Wall,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const { plan } = context.content;
  const vertex = { ...point, id: context.createId() };
  return validateResult(state, context, {
    state: { ...state, selection: { type: 'vertex', id: vertex.id } },
    edit: [{ ...plan, outline: insertVertex(plan.outline, wall, vertex) }],
  });
}

export function splitSelectedWall(
  state: PlanEditorState,
  context: PlanEditorContext,
): PlanEditorResult {
  const element = findSelectedElement(context.content, state.selection);
  return element?.type === 'wall'
    ? addVertex(state, element.wall, getMidpoint(element.wall), context)
    : { state };
}

/** On an unscaled trace, the first true length scales the whole drawing. */
export function setSelectedWallLength(
  state: PlanEditorState,
  lengthM: number,
  context: PlanEditorContext,
): PlanEditorResult {
  const { content, surveys } = context;
  const element = findSelectedElement(content, state.selection);
  if (element?.type !== 'wall') return { state };
  if (lengthM <= 0) return { state, error: 'Enter a length above 0' };
  if (content.plan.isScaled) {
    return validateResult(state, context, {
      state,
      edit: buildOutlineEdit(content, resizeWall(content.plan.outline, element.wall, lengthM)),
    });
  }
  if (hasSeriesReadings(surveys, content.survey))
    return { state, error: 'This floor has readings, so its plan can’t be rescaled' };
  return { state, ...rescalePlan(content, element.wall.lengthM, lengthM) };
}

export function deleteSelection(
  state: PlanEditorState,
  context: PlanEditorContext,
): PlanEditorResult {
  const { plan } = context.content;
  const element = findSelectedElement(context.content, state.selection);
  const deselectedState = { ...state, selection: undefined };
  switch (element?.type) {
    case 'item':
      return { state: deselectedState, edit: [createTombstone(element.item)] };
    case 'pin':
      return { state: deselectedState, edit: [createTombstone(element.pin)] };
    case 'vertex': {
      const outline = plan.outline.filter(({ id }) => id !== element.vertex.id);
      return validateResult(state, context, {
        state: deselectedState,
        edit: [{ ...plan, outline }],
      });
    }
    case 'wall':
      return { state, error: 'To remove a wall, delete one of its corners' };
    case undefined:
      return { state };
  }
}

/** Removes the outline so that it can be drawn again. The markup stays where it is. */
export function clearOutline(
  state: PlanEditorState,
  { content: { survey, plan }, surveys }: PlanEditorContext,
): PlanEditorResult {
  if (hasSeriesReadings(surveys, survey))
    return {
      state,
      error: 'This floor has readings, so its outline can be edited but not replaced',
    };
  // A reference is a position on the removed outline.
  const surveyEdit =
    survey.referenceNodeId === undefined ? [] : [{ ...survey, referenceNodeId: undefined }];
  return {
    state: { ...clearDraft(state), tool: 'outline', selection: undefined },
    edit: [...surveyEdit, { ...plan, ...getNewOutlineFields(plan), outline: [] }],
  };
}
