import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import type { ProjectSyncState } from '../../../services/hooks';
import { Chip } from '../../common/Chip';
import { Touchable } from '../../common/Touchable';

// Extends the chip to the height of a touch target.
const HIT_SLOP = 10;

const CHIP_PROPS: Record<ProjectSyncState, ComponentProps<typeof Chip>> = {
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-check-outline' },
  pending: { label: 'Pending', tone: 'warning', icon: 'cloud-upload-outline' },
  conflict: { label: 'Conflict', tone: 'danger', icon: 'alert-circle-outline' },
};

interface SyncBadgeProps {
  projectId: string;
  syncState: ProjectSyncState;
}

/** The Conflict badge links to the project's conflicts. */
export function SyncBadge({ projectId, syncState }: SyncBadgeProps): ReactElement {
  const navigation = useNavigation();
  const chip = <Chip {...CHIP_PROPS[syncState]} />;
  if (syncState !== 'conflict') return chip;
  return (
    <Touchable
      role="link"
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('Conflicts', { projectId })}
    >
      {chip}
    </Touchable>
  );
}
