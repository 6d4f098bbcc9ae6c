import { ROLE_LABELS } from '@levelmark/core';
import { Avatar, Box, Group, Menu, Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { mdiChevronDown, mdiLockOutline, mdiLogout } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { useSignOutMutation } from '../../services/api/accountApi';
import { useSession } from '../../services/SessionContext';
import { useAppSelector } from '../../services/store';
import { selectSaveState } from '../../services/sync/selectors';
import { confirmAction } from '../common/confirmAction';
import { Icon } from '../common/Icon';
import { showResultToast } from '../common/toasts';

export function AccountMenu(): ReactElement {
  const { member, company } = useSession();
  const saveState = useAppSelector(selectSaveState);
  const [signOut] = useSignOutMutation();

  function endSession(): void {
    showResultToast(signOut(undefined), 'You are signed out');
  }

  function confirmSignOut(): void {
    confirmAction({
      title: 'Sign out without saving?',
      message: 'Your latest project edits have not reached the server.',
      confirmLabel: 'Sign out',
      onConfirm: endSession,
    });
  }

  return (
    <Menu width={260} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <UnstyledButton p={4} bdrs="md">
          <VisuallyHidden>Account of</VisuallyHidden>
          <Group gap="xs" wrap="nowrap">
            <Box ta="right" maw={260} visibleFrom="sm">
              <Text size="sm" fw={500} truncate>
                {member.name}
              </Text>
              <Text size="xs" opacity={0.85} truncate>
                {company.name}
              </Text>
            </Box>
            <Avatar name={member.name} color="brand" size={36} />
            <Icon path={mdiChevronDown} />
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>
          {member.email}
          <br />
          {ROLE_LABELS[member.role]}
        </Menu.Label>
        <Menu.Item component={Link} to="/account" leftSection={<Icon path={mdiLockOutline} />}>
          Change password
        </Menu.Item>
        <Menu.Item
          leftSection={<Icon path={mdiLogout} />}
          onClick={saveState === 'saved' ? endSession : confirmSignOut}
        >
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
