import { listEarlierSurveys } from '@levelmark/core';
import { Card } from '@mantine/core';
import { mdiFloorPlan } from '@mdi/js';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { EmptyState } from '../../components/common/EmptyState';
import { useSurveyEditor } from '../../services/sync/useSurveyEditor';
import { type SurveyContext, useProjectContext } from './projectContext';

function EditableSurvey({ content }: Pick<SurveyContext, 'content'>): ReactElement {
  const projectContext = useProjectContext();
  const editor = useSurveyEditor(content);
  const earlierSurveys = listEarlierSurveys(projectContext.projectContent.surveys, content.survey);
  const context: SurveyContext = { ...projectContext, content, earlierSurveys, editor };
  return <Outlet context={context} />;
}

/** The parent of the tabs that show one survey. They share its undo history. */
export function SurveyOutlet(): ReactElement {
  const { content } = useProjectContext();
  if (content) return <EditableSurvey content={content} />;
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
