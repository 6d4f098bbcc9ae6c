import { ActionIcon, Tooltip } from '@mantine/core';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: string;
  label: string;
  disabled?: boolean;
  onClick: () => void;
}

export function IconButton({ icon, label, disabled, onClick }: IconButtonProps): ReactElement {
  return (
    <Tooltip label={label}>
      <ActionIcon
        variant="subtle"
        size={44}
        bg={disabled ? 'transparent' : undefined}
        aria-label={label}
        disabled={disabled}
        onClick={onClick}
      >
        <Icon path={icon} sizePx={22} />
      </ActionIcon>
    </Tooltip>
  );
}
