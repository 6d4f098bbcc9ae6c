import { createSurveyEditor, type SurveyContent, type SurveyEditor } from '@levelmark/core';
import useLatestCallback from 'use-latest-callback';

import { useSaveRecords } from '../../../services/hooks';
import { showToast } from '../../common/toast';
import { useUndoHistory } from './UndoHistoryProvider';

export function useSurveyEditor(content: SurveyContent): SurveyEditor {
  const saveRecords = useSaveRecords();
  const [history, updateHistory] = useUndoHistory(content.survey.id);
  const editor = createSurveyEditor({
    history,
    updateHistory,
    getContent: () => content,
    saveRecords,
    showMessage: showToast,
  });
  // A caller that awaited the camera must not save against the `content` of an earlier render.
  const saveEdit = useLatestCallback(editor.saveEdit);
  return { ...editor, saveEdit };
}
