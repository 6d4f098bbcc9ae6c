import {
  createPlanEditorState,
  type PlanEditorEvent,
  type PlanEditorResult,
  type PlanEditorState,
  reducePlanEditor,
} from '@levelmark/core';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { createId } from '../../../services/createId';
import { useUnits } from '../../../services/hooks';
import { showErrorToast } from '../../common/toast';
import { useWorkspace } from '../workspace/useWorkspace';

type PlanSheetName = NonNullable<PlanEditorResult['prompt']> | 'symbols' | 'north' | 'redraw';

export interface PlanEditor {
  state: PlanEditorState;
  /** Applies `event`, saves its edit and shows its error. It keeps its identity. */
  dispatch: (event: PlanEditorEvent) => PlanEditorResult;
  sheetName: PlanSheetName | undefined;
  setSheetName: (sheetName: PlanSheetName | undefined) => void;
}

export function usePlanEditor(): PlanEditor {
  const { content, projectContent, canvas, saveEdit } = useWorkspace();
  const { haptics } = useAdapters();
  const units = useUnits();
  const [state, setState] = useState(() => createPlanEditorState(content.plan));
  const [sheetName, setSheetName] = useState<PlanSheetName>();
  // Pointer events can arrive faster than renders.
  const stateRef = useRef(state);

  const dispatch = useLatestCallback((event: PlanEditorEvent): PlanEditorResult => {
    const context = {
      content,
      surveys: projectContent.surveys,
      viewport: canvas.viewport,
      units,
      createId,
    };
    const reducedResult = reducePlanEditor(stateRef.current, event, context);
    const isRejected = reducedResult.edit !== undefined && !saveEdit(reducedResult.edit);
    const result = isRejected
      ? reducePlanEditor(stateRef.current, { type: 'dragCancel' }, context)
      : reducedResult;

    stateRef.current = result.state;
    setState(result.state);
    setSheetName(result.prompt);
    if (result.error !== undefined) {
      haptics.signalError();
      showErrorToast(result.error);
    } else if (result.hasSnapped) {
      haptics.signalSnap();
    }
    return result;
  });

  return { state, dispatch, sheetName, setSheetName };
}
