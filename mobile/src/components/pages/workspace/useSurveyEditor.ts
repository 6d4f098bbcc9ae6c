import {
  type HistoryResult,
  recordUndoStep,
  redoLastStep,
  type SurveyContent,
  type SyncedRecord,
  undoLastStep,
} from '@levelmark/core';
import useLatestCallback from 'use-latest-callback';

import { useSaveRecords } from '../../../services/hooks';
import { showToast } from '../../common/toast';
import { useUndoHistory } from './UndoHistoryProvider';

export interface SurveyEditor {
  /** Saves `edit` as one undo step. Returns false when it was refused. It keeps its identity. */
  saveEdit: (edit: readonly SyncedRecord[]) => boolean;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

export function useSurveyEditor(content: SurveyContent): SurveyEditor {
  const saveRecords = useSaveRecords();
  const [history, updateHistory] = useUndoHistory(content.survey.id);

  const saveEdit = useLatestCallback((edit: readonly SyncedRecord[]) => {
    const isSaved = saveRecords(edit);
    if (isSaved) updateHistory((current) => recordUndoStep(current, content, edit));
    return isSaved;
  });

  const applyHistoryResult = (result: HistoryResult): void => {
    if (result.edit.length === 0) showToast('That step was skipped because it was edited since');
    if (saveRecords(result.edit)) updateHistory(() => result.history);
  };

  return {
    saveEdit,
    canUndo: history.undoSteps.length > 0,
    canRedo: history.redoSteps.length > 0,
    undoEdit: () => applyHistoryResult(undoLastStep(history, content)),
    redoEdit: () => applyHistoryResult(redoLastStep(history, content)),
  };
}
