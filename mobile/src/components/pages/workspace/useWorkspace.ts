import type { ProjectContent, SurveyContent, SurveyEditor, TopoLayers } from '@levelmark/core';
import { createContext, use } from 'react';

import type { WorkspaceMode } from '../../../navigation/types';
import type { CanvasController } from '../../canvas/useCanvasController';

interface Workspace extends SurveyEditor {
  projectContent: ProjectContent;
  content: SurveyContent;
  canvas: CanvasController;
  mode: WorkspaceMode;
  setMode: (mode: WorkspaceMode) => void;
  topoLayers: TopoLayers;
  setTopoLayers: (layers: TopoLayers) => void;
  /** The plan item or photo pin that the route asks to select. */
  focusId: string | undefined;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace must be called inside SurveyWorkspace');
  return workspace;
}
