import type { ProjectContent, SurveyContent, SurveyEditor } from '@levelmark/core';
import { useOutletContext } from 'react-router';
import type { SiteFetch } from './useSiteFetch';

export interface ProjectContext {
  projectContent: ProjectContent;
  /** The server's version of the project record. */
  projectVersion: number;
  /** The survey that the address names, or else the latest one. */
  content: SurveyContent | undefined;
  siteFetch: SiteFetch;
  /** Reports unsaved work in the open tab. The router allows only the page's one guard. */
  setHasTabDraft: (hasTabDraft: boolean) => void;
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
