import {
  buildSurveyContent,
  createSurveyEditor,
  EMPTY_UNDO_HISTORY,
  type SurveyContent,
  type SurveyEditor,
} from '@levelmark/core';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { showErrorToast } from '../../components/common/toasts';
import { type RootState, useAppDispatch } from '../store';
import { saveRecords } from './saveRecords';
import { selectProjectRecords } from './selectors';

export function useSurveyEditor({ survey }: SurveyContent): SurveyEditor {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [history, setHistory] = useState(EMPTY_UNDO_HISTORY);

  // Reads the store, because a caller that awaited an upload holds the editor of an earlier render.
  function getContent(): SurveyContent {
    const records = selectProjectRecords(store.getState(), survey.projectId);
    return buildSurveyContent(survey, [...records.values()]);
  }

  return createSurveyEditor({
    history,
    updateHistory: setHistory,
    getContent,
    saveRecords: (edit) => dispatch(saveRecords(edit)),
    showMessage: showErrorToast,
  });
}
