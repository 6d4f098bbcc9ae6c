import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen had to close. Your drawings, readings and photos are saved on this device."
    >
      <Button label="Back to projects" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
