import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useBlocker, useResolvedPath } from 'react-router';

/** While `isActive`, asks before the user closes the tab or leaves the enclosing route. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactElement {
  const routePath = useResolvedPath('.').pathname;
  const blocker = useBlocker(
    ({ nextLocation }) => isActive && !nextLocation.pathname.startsWith(routePath),
  );
  useWindowEvent('beforeunload', (event) => {
    if (isActive) event.preventDefault();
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
