import { formatCount } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useSignOut, useSyncStatus } from '../../../services/hooks';
import { ConfirmSheet } from '../../common/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  const { pendingCount } = useSyncStatus();
  const texts =
    pendingCount > 0
      ? {
          title: 'Sign out with unsent work?',
          message: `${formatCount(pendingCount, 'change has', 'changes have')} not reached the server. Your work stays on this device, and syncs only when you sign in here again.`,
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: 'Everything is synced. You need a connection to sign in again.',
          confirmLabel: 'Sign out',
        };
  return (
    <ConfirmSheet {...texts} isDestructive onConfirm={() => void signOut()} onClose={onClose} />
  );
}
