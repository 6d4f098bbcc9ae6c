import type { ComponentProps, ReactElement } from 'react';

import type { ProjectSyncState } from '../../../services/hooks';
import { Chip } from '../../common/Chip';

const CHIP_PROPS: Record<ProjectSyncState, ComponentProps<typeof Chip>> = {
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-check-outline' },
  pending: { label: 'Pending', tone: 'warning', icon: 'cloud-upload-outline' },
  conflict: { label: 'Conflict', tone: 'danger', icon: 'alert-circle-outline' },
};

export function SyncBadge({ syncState }: { syncState: ProjectSyncState }): ReactElement {
  return <Chip {...CHIP_PROPS[syncState]} />;
}
