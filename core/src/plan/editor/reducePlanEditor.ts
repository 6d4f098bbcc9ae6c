import type { Plan } from '../../records/plan';
import {
  clearOutline,
  deleteSelection,
  setSelectedWallLength,
  splitSelectedWall,
} from './commands';
import {
  addDraftWall,
  closeDraft,
  isDraftTool,
  redoDraftPoint,
  snapDraftPoint,
  undoDraftPoint,
} from './draft';
import { cancelDrag, continueDrag, endDrag, startDrag } from './drag';
import { addNote } from './placement';
import { clearDraft } from './results';
import { TAP_HANDLERS } from './tap';
import type {
  PlanEditorContext,
  PlanEditorEvent,
  PlanEditorResult,
  PlanEditorState,
} from './types';

export function createPlanEditorState({ outline }: Plan): PlanEditorState {
  return {
    tool: outline.length === 0 ? 'outline' : 'select',
    isSnapEnabled: true,
    draftPoints: [],
    undoneDraftPoints: [],
  };
}

/** The plan editor of the app and the web site. The caller saves `edit` and shows `error`. */
export function reducePlanEditor(
  state: PlanEditorState,
  event: PlanEditorEvent,
  context: PlanEditorContext,
): PlanEditorResult {
  switch (event.type) {
    case 'tap':
      return TAP_HANDLERS[state.tool](state, event.point, context);
    case 'hover':
      if (!isDraftTool(state, context.content.plan)) return { state };
      return {
        state: {
          ...state,
          preview: { edit: [], snap: snapDraftPoint(state, event.point, context) },
        },
      };
    case 'dragStart':
      return { state: startDrag(state, event.point, context) };
    case 'dragMove':
      return continueDrag(state, event.point, context);
    case 'dragEnd':
      return endDrag(state, event.point, context);
    case 'dragCancel':
      return { state: cancelDrag(state) };
    case 'toggleSnap':
      return { state: { ...state, isSnapEnabled: !state.isSnapEnabled } };
    case 'selectTool': {
      const { tool, symbolId = state.symbolId } = event;
      return { state: { ...clearDraft(cancelDrag(state)), tool, symbolId, selection: undefined } };
    }
    case 'select':
      return { state: { ...state, selection: event.selection } };
    case 'addDraftWall':
      return addDraftWall(state, event.direction, event.lengthM, context);
    case 'restoreDraft': {
      const { tool, points: draftPoints } = event;
      return { state: { ...clearDraft(state), tool, draftPoints, selection: undefined } };
    }
    case 'closeDraft':
      return closeDraft(state, context);
    case 'discardDraft':
      return { state: clearDraft(state) };
    case 'undoDraftPoint':
      return { state: undoDraftPoint(state) };
    case 'redoDraftPoint':
      return { state: redoDraftPoint(state) };
    case 'addNote':
      return addNote(state, event.text, context);
    case 'setWallLength':
      return setSelectedWallLength(state, event.lengthM, context);
    case 'splitWall':
      return splitSelectedWall(state, context);
    case 'deleteSelection':
      return deleteSelection(state, context);
    case 'clearOutline':
      return clearOutline(state, context);
  }
}
