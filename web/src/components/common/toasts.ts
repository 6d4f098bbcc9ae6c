import { notifications } from '@mantine/notifications';

import { getErrorMessage } from '../../services/api/requestErrors';

const ERROR_DURATION_MS = 10_000;

export function showSuccessToast(message: string): void {
  notifications.show({
    id: message,
    message,
    color: 'success',
    role: 'status',
    withCloseButton: false,
  });
}

export function showErrorToast(message: string): void {
  notifications.show({
    id: message,
    message,
    color: 'danger',
    autoClose: ERROR_DURATION_MS,
    closeButtonProps: { 'aria-label': 'Dismiss' },
  });
}

/** Reports the outcome of a mutation that has no form in which to show its error. */
export function showResultToast(
  request: Promise<{ error?: unknown }>,
  successMessage?: string,
): void {
  void request.then(({ error }) => {
    if (error) showErrorToast(getErrorMessage(error));
    else if (successMessage) showSuccessToast(successMessage);
  });
}
