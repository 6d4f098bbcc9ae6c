import { formatCalendarDate, formatCount } from '@levelmark/core';
import type { ReactElement, ReactNode } from 'react';

import { useWorkspace } from '../workspace/useWorkspace';
import { WorkspaceLayout } from '../workspace/WorkspaceLayout';

export function WallsLayout(props: { panel?: ReactNode; children: ReactNode }): ReactElement {
  const { survey, wallProfiles } = useWorkspace().content;
  return (
    <WorkspaceLayout
      subtitle={`${formatCalendarDate(survey.date)} · ${formatCount(wallProfiles.length, 'wall profile')}`}
      {...props}
    />
  );
}
