import type { ReactElement } from 'react';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { LaunchView } from '../components/layout/LaunchView';
import { ToastHost } from '../components/layout/ToastHost';
import { WriteFailureFrame } from '../components/layout/WriteFailureFrame';
import { UndoHistoryProvider } from '../components/pages/workspace/UndoHistoryProvider';
import { useSessionState } from '../services/hooks';
import { RootNavigator } from './RootNavigator';

/** Shows the navigator once the stored session has been read. */
export function SessionGate(): ReactElement {
  const sessionState = useSessionState();
  if (sessionState.status === 'restoring') return <LaunchView />;
  if (sessionState.status === 'restoreFailed') {
    return (
      <EmptyState
        icon="database-alert-outline"
        title="Couldn’t open your saved work"
        message="Nothing has been deleted. Unlock the device, check that it has free space, and try again."
      >
        <Button label="Try again" onPress={sessionState.retry} />
      </EmptyState>
    );
  }
  if (sessionState.status === 'signedOut') return <RootNavigator isSignedIn={false} />;
  return (
    <UndoHistoryProvider>
      <WriteFailureFrame>
        <RootNavigator isSignedIn />
        <ToastHost />
      </WriteFailureFrame>
    </UndoHistoryProvider>
  );
}
