import {
  buildSurveyContent,
  EMPTY_UNDO_HISTORY,
  type HistoryResult,
  recordUndoStep,
  redoLastStep,
  SKIPPED_STEP_MESSAGE,
  type SurveyContent,
  type SurveyEditor,
  type SyncedRecord,
  undoLastStep,
} from '@levelmark/core';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { showErrorToast } from '../../components/common/toasts';
import { type RootState, useAppDispatch } from '../store';
import { saveRecords } from './saveRecords';
import { selectProjectRecords } from './selectors';

export function useSurveyEditor(content: SurveyContent): SurveyEditor {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [history, setHistory] = useState(EMPTY_UNDO_HISTORY);
  const canUndo = history.undoSteps.length > 0;
  const canRedo = history.redoSteps.length > 0;

  function saveEdit(edit: readonly SyncedRecord[]): boolean {
    // A caller that awaited an upload holds a `content` that may be out of date.
    const records = selectProjectRecords(store.getState(), content.survey.projectId);
    const contentBefore = buildSurveyContent(content.survey, [...records.values()]);
    const isSaved = dispatch(saveRecords(edit));
    if (isSaved) setHistory((current) => recordUndoStep(current, contentBefore, edit));
    return isSaved;
  }

  function applyHistoryResult(result: HistoryResult): void {
    if (result.edit.length === 0) showErrorToast(SKIPPED_STEP_MESSAGE);
    if (dispatch(saveRecords(result.edit))) setHistory(result.history);
  }

  return {
    saveEdit,
    canUndo,
    canRedo,
    undoEdit: () => {
      if (canUndo) applyHistoryResult(undoLastStep(history, content));
    },
    redoEdit: () => {
      if (canRedo) applyHistoryResult(redoLastStep(history, content));
    },
  };
}
