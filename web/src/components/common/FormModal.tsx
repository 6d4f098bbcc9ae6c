import { Button, Group, Modal, Stack } from '@mantine/core';
import { useModals } from '@mantine/modals';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { confirmAction } from './confirmAction';
import { ErrorAlert } from './ErrorAlert';

interface FormModalProps {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  request: { isLoading: boolean; error?: unknown };
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  children: ReactNode;
}

/** A form in a dialog, which asks before it discards typed text. It is open while mounted. */
export function FormModal(props: FormModalProps): ReactElement {
  const { title, submitLabel, isDirty, request, onSubmit, onClose, children } = props;
  const isConfirming = useModals().modals.length > 0;

  function confirmDiscard(): void {
    confirmAction({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: onClose,
    });
  }
  const requestClose = isDirty ? confirmDiscard : onClose;

  return (
    <Modal opened size={500} title={title} closeOnEscape={!isConfirming} onClose={requestClose}>
      <form noValidate onSubmit={onSubmit}>
        <Stack>
          {children}
          <ErrorAlert error={request.error} />
          <Group justify="flex-end" gap="sm" mt="xs">
            <Button variant="default" onClick={requestClose}>
              Cancel
            </Button>
            <Button type="submit" loading={request.isLoading}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
