import {
  type HistoryResult,
  recordUndoStep,
  redoLastStep,
  SKIPPED_STEP_MESSAGE,
  type SurveyContent,
  type SurveyEditor,
  type SyncedRecord,
  undoLastStep,
} from '@levelmark/core';
import useLatestCallback from 'use-latest-callback';

import { useSaveRecords } from '../../../services/hooks';
import { showToast } from '../../common/toast';
import { useUndoHistory } from './UndoHistoryProvider';

export function useSurveyEditor(content: SurveyContent): SurveyEditor {
  const saveRecords = useSaveRecords();
  const [history, updateHistory] = useUndoHistory(content.survey.id);

  const saveEdit = useLatestCallback((edit: readonly SyncedRecord[]) => {
    const isSaved = saveRecords(edit);
    if (isSaved) updateHistory((current) => recordUndoStep(current, content, edit));
    return isSaved;
  });

  const applyHistoryResult = (result: HistoryResult): void => {
    if (result.edit.length === 0) showToast(SKIPPED_STEP_MESSAGE);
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
