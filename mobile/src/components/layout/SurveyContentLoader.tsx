import type { ProjectContent, SurveyContent } from '@levelmark/core';
import type { ReactElement, ReactNode } from 'react';

import { useOpenProject } from '../../navigation/useOpenProject';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProjectContentLoader } from './ProjectContentLoader';
import { Screen } from './Screen';

interface SurveyContentLoaderProps {
  projectId: string;
  surveyId: string;
  title: string;
  children: (content: SurveyContent, projectContent: ProjectContent) => ReactNode;
}

/** A `ProjectContentLoader` for the screens of one survey. */
export function SurveyContentLoader({
  projectId,
  surveyId,
  title,
  children,
}: SurveyContentLoaderProps): ReactElement {
  const openProject = useOpenProject();
  return (
    <ProjectContentLoader projectId={projectId} title={title}>
      {(projectContent) => {
        const content = projectContent.surveys.find(({ survey }) => survey.id === surveyId);
        if (content) return children(content, projectContent);
        return (
          <Screen title={title} subtitle={projectContent.project.clientName}>
            <EmptyState
              icon="delete-outline"
              title="This survey was deleted"
              message="For 30 days you can restore it from Settings, under Recently deleted."
            >
              <Button label="Back to the project" onPress={() => openProject(projectId)} />
            </EmptyState>
          </Screen>
        );
      }}
    </ProjectContentLoader>
  );
}
