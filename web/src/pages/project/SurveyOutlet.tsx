import { listEarlierSurveys } from '@levelmark/core';
import { Card } from '@mantine/core';
import { mdiFloorPlan } from '@mdi/js';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { EmptyState } from '../../components/common/EmptyState';
import { useSurveyEditor } from '../../services/sync/useSurveyEditor';
import { type SurveyContext, useProjectContext } from './projectContext';

function EditableSurvey({
  projectContent,
  content,
}: Pick<SurveyContext, 'projectContent' | 'content'>): ReactElement {
  const editor = useSurveyEditor(content);
  const earlierSurveys = listEarlierSurveys(projectContent.surveys, content.survey);
  const context: SurveyContext = { projectContent, content, earlierSurveys, editor };
  return <Outlet context={context} />;
}

/** The parent of the tabs that show one survey. They share its undo history. */
export function SurveyOutlet(): ReactElement {
  const { projectContent, content } = useProjectContext();
  if (content) return <EditableSurvey projectContent={projectContent} content={content} />;
  return (
    <Card>
      <EmptyState
        icon={mdiFloorPlan}
        title="No surveys"
        description="A survey appears here once a technician starts one in the app and syncs."
      />
    </Card>
  );
}
