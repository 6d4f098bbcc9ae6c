import { PortalProvider } from '@gorhom/portal';
import {
  DEFAULT_TOPO_LAYERS,
  getPlanBounds,
  hasSeriesReadings,
  type ProjectContent,
  type SurveyContent,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import type { WorkspaceMode } from '../../../navigation/types';
import { useCanvasController } from '../../canvas/useCanvasController';
import { MODE_COMPONENTS } from './modes';
import { NoOutlineMode } from './NoOutlineMode';
import { UnscaledMode } from './UnscaledMode';
import { useSurveyEditor } from './useSurveyEditor';
import { useWorkspace, WorkspaceContext } from './useWorkspace';

interface SurveyWorkspaceProps {
  projectContent: ProjectContent;
  content: SurveyContent;
  mode: WorkspaceMode;
  focusId: string | undefined;
  onModeChange: (mode: WorkspaceMode) => void;
}

function ActiveMode(): ReactElement {
  const {
    content: { plan, survey },
    projectContent,
    mode,
  } = useWorkspace();
  if (mode !== 'plan' && plan.outline.length === 0) return <NoOutlineMode />;
  const isScaleMissing = (mode === 'elevations' || mode === 'walls') && !plan.isScaled;
  if (isScaleMissing && !hasSeriesReadings(projectContent.surveys, survey)) return <UnscaledMode />;
  const Mode = MODE_COMPONENTS[mode];
  return <Mode />;
}

/** Holds what outlasts a change of mode: the viewport, the undo history and the topo layers. */
export function SurveyWorkspace({ onModeChange, ...props }: SurveyWorkspaceProps): ReactElement {
  const { content } = props;
  const editor = useSurveyEditor(content);
  const canvas = useCanvasController(getPlanBounds(content));
  const [topoLayers, setTopoLayers] = useState(DEFAULT_TOPO_LAYERS);

  const setMode = (nextMode: WorkspaceMode): void => {
    if (canvas.isFitted) canvas.fitBounds(getPlanBounds(content));
    onModeChange(nextMode);
  };

  return (
    <WorkspaceContext value={{ ...props, ...editor, canvas, setMode, topoLayers, setTopoLayers }}>
      <PortalProvider>
        <ActiveMode />
      </PortalProvider>
    </WorkspaceContext>
  );
}
