import { formatTimestamp } from '@levelmark/core';
import type { ReactElement } from 'react';

import { Chip } from '../../common/Chip';
import { useMemberName } from './useMemberName';

interface DeletionChipProps {
  deletedAt: number;
  deletedBy: string | undefined;
}

export function DeletionChip({ deletedAt, deletedBy }: DeletionChipProps): ReactElement {
  const memberName = useMemberName(deletedBy);
  return (
    <Chip
      tone="neutral"
      label={`Deleted ${formatTimestamp(deletedAt, 'MMM d')} by ${memberName}`}
    />
  );
}
