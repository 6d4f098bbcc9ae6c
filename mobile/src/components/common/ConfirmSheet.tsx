import type { ReactElement } from 'react';

import { COLORS } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color={COLORS.secondaryText}>{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
