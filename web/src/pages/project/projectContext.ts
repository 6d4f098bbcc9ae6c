import type { ProjectContent, SurveyContent, SurveyEditor } from '@levelmark/core';
import { useOutletContext } from 'react-router';

export interface ProjectContext {
  projectContent: ProjectContent;
  /** The survey that the address names, or else the latest one. */
  content: SurveyContent | undefined;
}

export interface SurveyContext extends ProjectContext {
  content: SurveyContent;
  /** The earlier surveys of the same series, from the earliest to the latest. */
  earlierSurveys: SurveyContent[];
  editor: SurveyEditor;
}

export function useProjectContext(): ProjectContext {
  return useOutletContext<ProjectContext>();
}

export function useSurveyContext(): SurveyContext {
  return useOutletContext<SurveyContext>();
}
