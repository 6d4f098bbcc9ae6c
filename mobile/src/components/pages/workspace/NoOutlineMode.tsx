import type { ReactElement } from 'react';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { useWorkspace } from './useWorkspace';
import { WorkspaceLayout } from './WorkspaceLayout';

/** Replaces every mode that measures, until the plan has an outline. */
export function NoOutlineMode(): ReactElement {
  const { setMode } = useWorkspace();
  return (
    <WorkspaceLayout>
      <EmptyState
        icon="vector-polygon"
        title="No outline yet"
        message="Draw, scan or trace the house first. Readings and wall profiles go on its outline."
      >
        <Button label="Draw the outline" onPress={() => setMode('plan')} />
      </EmptyState>
    </WorkspaceLayout>
  );
}
