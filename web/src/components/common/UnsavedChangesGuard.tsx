import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { createPath, useBlocker, useResolvedPath } from 'react-router';

interface UnsavedChangesGuardProps {
  /** True while leaving the enclosing route would lose changes. */
  isActive: boolean;
  /** True while any navigation would, even to another child of that route. */
  hasTabDraft?: boolean;
}

/** Asks before a navigation or a closed browser tab loses unsaved changes. */
export function UnsavedChangesGuard({
  isActive,
  hasTabDraft = false,
}: UnsavedChangesGuardProps): ReactElement {
  const routePath = useResolvedPath('.').pathname;
  const blocker = useBlocker(({ currentLocation, nextLocation }) =>
    hasTabDraft
      ? createPath(nextLocation) !== createPath(currentLocation)
      : isActive && !nextLocation.pathname.startsWith(routePath),
  );
  useWindowEvent('beforeunload', (event) => {
    if (isActive || hasTabDraft) event.preventDefault();
  });

  return (
    <Modal
      opened={blocker.state === 'blocked'}
      title="Leave without saving?"
      onClose={() => blocker.reset?.()}
    >
      <Text size="sm">Your latest changes on this page have not been saved.</Text>
      <Group justify="flex-end" gap="sm" mt="lg">
        <Button variant="default" data-autofocus onClick={() => blocker.reset?.()}>
          Stay
        </Button>
        <Button color="danger" onClick={() => blocker.proceed?.()}>
          Leave
        </Button>
      </Group>
    </Modal>
  );
}
