import {
  addDraftUndo,
  createPlanEditorState,
  type PlanEditorEvent,
  type PlanEditorState,
  reducePlanEditor,
  type SurveyContent,
  type SurveyEditor,
  type Viewport,
} from '@levelmark/core';
import { useCallbackRef } from '@mantine/hooks';
import { useRef, useState } from 'react';
import { useSearchParams } from 'react-router';
import { v4 as createId } from 'uuid';
import { showErrorToast } from '../../../components/common/toasts';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { rewordForMouse } from './tools';

/** Only pointer events depend on the viewport, and they pass the canvas's own. */
const COMMAND_VIEWPORT: Viewport = {
  widthPx: 0,
  heightPx: 0,
  pxPerM: 1,
  originXPx: 0,
  originYPx: 0,
};

export interface PlanEditor extends SurveyEditor {
  state: PlanEditorState;
  sendEvent: (event: PlanEditorEvent, viewport?: Viewport) => PlanEditorState;
}

function createInitialState(
  { plan, photoPins }: SurveyContent,
  selectedId: string | null,
  symbolId: string | undefined,
): PlanEditorState {
  const state = { ...createPlanEditorState(plan), symbolId };
  if (selectedId === null) return state;
  return {
    ...state,
    selection: {
      type: photoPins.some(({ id }) => id === selectedId) ? 'pin' : 'item',
      id: selectedId,
    },
  };
}

export function usePlanEditor(): PlanEditor {
  const { company, symbols } = useSession();
  const { projectContent, content, editor } = useSurveyContext();
  const [searchParams] = useSearchParams();
  const [state, setState] = useState(() =>
    createInitialState(
      content,
      searchParams.get('select'),
      symbols.find(({ deleted }) => !deleted)?.id,
    ),
  );
  // Several pointer events can arrive between two renders.
  const stateRef = useRef(state);

  const sendEvent = useCallbackRef(
    (event: PlanEditorEvent, viewport: Viewport = COMMAND_VIEWPORT): PlanEditorState => {
      const result = reducePlanEditor(stateRef.current, event, {
        content,
        surveys: projectContent.surveys,
        viewport,
        units: company.units,
        createId,
      });
      if (result.error !== undefined) showErrorToast(rewordForMouse(result.error));
      if (result.edit) editor.saveEdit(result.edit);
      stateRef.current = result.state;
      setState(result.state);
      return result.state;
    },
  );

  return { state, sendEvent, ...addDraftUndo(editor, state, sendEvent) };
}
