import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before an action that removes or discards something. */
export function confirmAction(confirmation: Confirmation): void {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm } = confirmation;
  modals.openConfirmModal({
    title,
    children: <Text size="sm">{message}</Text>,
    labels: { confirm: confirmLabel, cancel: cancelLabel },
    confirmProps: { color: 'danger' },
    groupProps: { mt: 'lg', gap: 'sm' },
    zIndex: 'var(--mantine-z-index-popover)',
    onConfirm,
  });
}
