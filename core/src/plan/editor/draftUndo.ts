import type { SurveyEditor } from '../../history';
import type { PlanEditorEvent, PlanEditorState } from './types';

/** Returns `editor` with an undo that steps through the draft's vertices before saved edits. */
export function addDraftUndo(
  editor: SurveyEditor,
  state: PlanEditorState,
  dispatch: (event: PlanEditorEvent) => void,
): SurveyEditor {
  const hasDraft = state.draftPoints.length > 0;
  const hasUndonePoints = state.undoneDraftPoints.length > 0;
  return {
    saveEdit: editor.saveEdit,
    canUndo: hasDraft || editor.canUndo,
    canRedo: hasUndonePoints || (editor.canRedo && !hasDraft),
    undoEdit: hasDraft ? () => dispatch({ type: 'undoDraftPoint' }) : editor.undoEdit,
    redoEdit: hasUndonePoints ? () => dispatch({ type: 'redoDraftPoint' }) : editor.redoEdit,
  };
}
