import { PortalProvider } from '@gorhom/portal';
import { getPlanBounds, type ProjectContent, type SurveyContent } from '@levelmark/core';
import type { ReactElement } from 'react';

import type { WorkspaceMode } from '../../../navigation/types';
import { useCanvasController } from '../../canvas/useCanvasController';
import { MODE_COMPONENTS } from './modes';
import { NoOutlineMode } from './NoOutlineMode';
import { useSurveyEditor } from './useSurveyEditor';
import { WorkspaceContext } from './useWorkspace';

interface SurveyWorkspaceProps {
  projectContent: ProjectContent;
  content: SurveyContent;
  mode: WorkspaceMode;
  focusId: string | undefined;
  onModeChange: (mode: WorkspaceMode) => void;
}

/** Holds what the four modes of a survey share: the viewport and the undo history. */
export function SurveyWorkspace({ onModeChange, ...props }: SurveyWorkspaceProps): ReactElement {
  const { content, mode } = props;
  const editor = useSurveyEditor(content);
  const canvas = useCanvasController(getPlanBounds(content));

  const setMode = (nextMode: WorkspaceMode): void => {
    if (canvas.isFitted) canvas.fitBounds(getPlanBounds(content));
    onModeChange(nextMode);
  };

  const isOutlineMissing = mode !== 'plan' && content.plan.outline.length === 0;
  const Mode = isOutlineMissing ? NoOutlineMode : MODE_COMPONENTS[mode];
  return (
    <WorkspaceContext value={{ ...props, ...editor, canvas, setMode }}>
      <PortalProvider>
        <Mode />
      </PortalProvider>
    </WorkspaceContext>
  );
}
