import {
  formatArea,
  formatCalendarDate,
  getPlanAreaM2,
  isDraftTool,
  type SurveyContent,
  type UnitSystem,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { useWorkspace } from '../workspace/useWorkspace';
import { WorkspaceLayout } from '../workspace/WorkspaceLayout';
import { DraftGuard } from './DraftGuard';
import { EditorCanvas } from './EditorCanvas';
import { PlanPanel } from './PlanPanel';
import { PlanSheets } from './sheets/PlanSheets';
import { usePlanEditor } from './usePlanEditor';
import { usePlanFraming } from './usePlanFraming';
import { WallKeypad } from './WallKeypad';

function formatSubtitle({ survey, plan }: SurveyContent, units: UnitSystem): string {
  const date = formatCalendarDate(survey.date);
  if (!plan.isScaled) return `${date} · Unscaled`;
  const areaM2 = getPlanAreaM2(plan);
  return areaM2 === undefined ? date : `${date} · ${formatArea(areaM2, units)}`;
}

export function PlanMode(): ReactElement {
  const { content } = useWorkspace();
  const units = useUnits();
  const editor = usePlanEditor();
  usePlanFraming(editor);

  const [isTyping, setIsTyping] = useState(false);
  const { tool, draftPoints } = editor.state;
  // A typed room needs a tapped first vertex, whereas a typed outline starts at the origin.
  const canType =
    isDraftTool(editor.state, content.plan) && (tool === 'outline' || draftPoints.length > 0);
  if (isTyping && !canType) setIsTyping(false);

  const panel = isTyping ? (
    <WallKeypad editor={editor} onHide={() => setIsTyping(false)} />
  ) : (
    <PlanPanel editor={editor} onShowKeypad={() => setIsTyping(true)} />
  );
  return (
    <DraftGuard editor={editor}>
      <WorkspaceLayout subtitle={formatSubtitle(content, units)} panel={panel}>
        <EditorCanvas editor={editor} isTyping={isTyping} />
      </WorkspaceLayout>
      <PlanSheets editor={editor} />
    </DraftGuard>
  );
}
