import { Card } from '@mantine/core';
import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { ProjectsLinkButton } from '../components/layout/ProjectsLinkButton';

export function NotFoundPage(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={mdiMapMarkerQuestionOutline}
        title="Page not found"
        description="The address may be mistyped, or what it pointed to has been deleted."
        action={<ProjectsLinkButton />}
      />
    </Card>
  );
}
