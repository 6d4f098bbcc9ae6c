import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

export interface MenuAction {
  label: string;
  icon: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface ActionMenuProps {
  /** The name of the row or page that the actions apply to. */
  subject: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ subject, actions }: ActionMenuProps): ReactElement {
  return (
    <Menu withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={44}
          aria-label={`Actions for ${subject}`}
        >
          <Icon path={mdiDotsHorizontal} sizePx={22} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {actions.map(({ label, icon, isDestructive, onSelect }) => (
          <Menu.Item
            key={label}
            color={isDestructive ? 'danger' : undefined}
            leftSection={<Icon path={icon} />}
            onClick={onSelect}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
