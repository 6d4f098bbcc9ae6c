import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks before the screen is left while it has unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
