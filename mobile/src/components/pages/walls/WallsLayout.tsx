import { formatCalendarDate, formatCount } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useWorkspace } from '../workspace/useWorkspace';
import { WorkspaceLayout, type WorkspaceLayoutProps } from '../workspace/WorkspaceLayout';

export function WallsLayout(props: Omit<WorkspaceLayoutProps, 'subtitle'>): ReactElement {
  const { survey, wallProfiles } = useWorkspace().content;
  return (
    <WorkspaceLayout
      subtitle={`${formatCalendarDate(survey.date)} · ${formatCount(wallProfiles.length, 'wall profile')}`}
      {...props}
    />
  );
}
