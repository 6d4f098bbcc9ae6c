import type { SurveyContent } from '../records/content';
import type { SyncedRecord } from '../records/syncedRecord';
import {
  type HistoryResult,
  recordUndoStep,
  redoLastStep,
  type UndoHistory,
  undoLastStep,
} from './undoHistory';

const SKIPPED_STEP_MESSAGE = 'That step was skipped because it was edited since';

/** Edits one survey. */
export interface SurveyEditor {
  /** Saves `edit` as one undo step. Returns false when it was refused. */
  saveEdit: (edit: readonly SyncedRecord[]) => boolean;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** The app and the web site implement these on their own stores. */
interface SurveyEditorDependencies {
  history: UndoHistory;
  updateHistory: (update: (history: UndoHistory) => UndoHistory) => void;
  getContent: () => SurveyContent;
  /** Returns false when `edit` was refused. */
  saveRecords: (edit: readonly SyncedRecord[]) => boolean;
  showMessage: (message: string) => void;
}

export function createSurveyEditor(dependencies: SurveyEditorDependencies): SurveyEditor {
  const { history, updateHistory, getContent, saveRecords, showMessage } = dependencies;
  const canUndo = history.undoSteps.length > 0;
  const canRedo = history.redoSteps.length > 0;

  function saveEdit(edit: readonly SyncedRecord[]): boolean {
    const contentBefore = getContent();
    const isSaved = saveRecords(edit);
    if (isSaved) updateHistory((current) => recordUndoStep(current, contentBefore, edit));
    return isSaved;
  }

  function applyHistoryResult(result: HistoryResult): void {
    if (result.edit.length === 0) showMessage(SKIPPED_STEP_MESSAGE);
    if (saveRecords(result.edit)) updateHistory(() => result.history);
  }

  return {
    saveEdit,
    canUndo,
    canRedo,
    undoEdit: () => {
      if (canUndo) applyHistoryResult(undoLastStep(history, getContent()));
    },
    redoEdit: () => {
      if (canRedo) applyHistoryResult(redoLastStep(history, getContent()));
    },
  };
}
