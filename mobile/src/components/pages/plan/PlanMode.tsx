import {
  addDraftUndo,
  formatArea,
  formatCalendarDate,
  getPlanAreaM2,
  isDraftTool,
  type SurveyContent,
  type UnitSystem,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { useIsShortWindow } from '../../layout/useIsShortWindow';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { UndoButtons } from '../workspace/UndoButtons';
import { useWorkspace } from '../workspace/useWorkspace';
import { WorkspaceLayout } from '../workspace/WorkspaceLayout';
import { DraftWallList } from './DraftWallList';
import { EditorCanvas } from './EditorCanvas';
import { PlanPanel } from './PlanPanel';
import { PlanSheets } from './sheets/PlanSheets';
import { usePlanEditor } from './usePlanEditor';
import { usePlanFraming } from './usePlanFraming';
import { useStoredDraft } from './useStoredDraft';
import { WallKeypad } from './WallKeypad';

function formatSubtitle({ survey, plan }: SurveyContent, units: UnitSystem): string {
  const date = formatCalendarDate(survey.date);
  if (!plan.isScaled) return `${date} · Unscaled`;
  const areaM2 = getPlanAreaM2(plan);
  return areaM2 === undefined ? date : `${date} · ${formatArea(areaM2, units)}`;
}

export function PlanMode(): ReactElement {
  const workspace = useWorkspace();
  const { content } = workspace;
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const editor = usePlanEditor();
  usePlanFraming(editor);
  useStoredDraft(editor);

  const [isTyping, setIsTyping] = useState(false);
  const { tool, draftPoints } = editor.state;
  // A typed room needs a tapped first vertex, whereas a typed outline starts at the origin.
  const canType =
    isDraftTool(editor.state, content.plan) && (tool === 'outline' || draftPoints.length > 0);
  if (isTyping && !canType) setIsTyping(false);

  const panel = isTyping ? (
    <>
      {isWideLayout && <DraftWallList draftPoints={draftPoints} />}
      <WallKeypad editor={editor} onHide={() => setIsTyping(false)} />
    </>
  ) : (
    <PlanPanel editor={editor} onShowKeypad={() => setIsTyping(true)} />
  );
  return (
    <WorkspaceLayout
      subtitle={formatSubtitle(content, units)}
      headerActions={<UndoButtons {...addDraftUndo(workspace, editor.state, editor.dispatch)} />}
      panel={panel}
      isModeSwitchHidden={isShortWindow && isTyping}
    >
      <EditorCanvas editor={editor} isTyping={isTyping} />
      <PlanSheets editor={editor} />
    </WorkspaceLayout>
  );
}
