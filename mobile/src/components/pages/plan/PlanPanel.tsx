import { findSelectedElement, formatCount, isDraftTool, type PlanTool } from '@levelmark/core';
import type { ReactElement } from 'react';

import { Button } from '../../common/Button';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';
import { ActionPanel } from './ActionPanel';
import { DraftWallList } from './DraftWallList';
import { MarkupList } from './MarkupList';
import { PlanToolbar } from './PlanToolbar';
import { SelectionPanel } from './SelectionPanel';
import type { ToolButtonProps } from './ToolButton';
import type { PlanEditor } from './usePlanEditor';

/** These open a sheet for each new element, so their toolbar stays in place for the next tool. */
const SHEET_TOOLS: readonly PlanTool[] = ['room', 'crack', 'note', 'photoPin'];

export function PlanPanel({
  editor,
  onShowKeypad,
}: {
  editor: PlanEditor;
  onShowKeypad: () => void;
}): ReactElement {
  const { state, dispatch, setSheetName } = editor;
  const { content } = useWorkspace();
  const isWideLayout = useIsWideLayout();
  const { plan } = content;

  if (isDraftTool(state, plan) && state.draftPoints.length > 0) {
    const typeAction: ToolButtonProps = {
      icon: 'tape-measure',
      label: 'Type lengths',
      onPress: onShowKeypad,
    };
    const closeAction: ToolButtonProps = {
      icon: 'check',
      label: 'Close shape',
      onPress: () => dispatch({ type: 'closeDraft' }),
    };
    return (
      <>
        <ActionPanel
          title={state.tool === 'room' ? 'New room' : 'New outline'}
          detail={formatCount(state.draftPoints.length, 'corner')}
          exitLabel="Discard"
          onExit={() => dispatch({ type: 'discardDraft' })}
          actions={plan.isScaled ? [typeAction, closeAction] : [closeAction]}
        />
        {isWideLayout && plan.isScaled && <DraftWallList draftPoints={state.draftPoints} />}
      </>
    );
  }

  const hasSelectionPanel = isWideLayout || !SHEET_TOOLS.includes(state.tool);
  const element = hasSelectionPanel ? findSelectedElement(content, state.selection) : undefined;
  const canTypeOutline = state.tool === 'outline' && plan.outline.length === 0 && plan.isScaled;
  return (
    <>
      {canTypeOutline && (
        <Button icon="tape-measure" label="Type lengths" variant="tinted" onPress={onShowKeypad} />
      )}
      {(isWideLayout || !element) && <PlanToolbar editor={editor} />}
      {element && <SelectionPanel editor={editor} element={element} />}
      {isWideLayout && <MarkupList dispatch={dispatch} setSheetName={setSheetName} />}
    </>
  );
}
