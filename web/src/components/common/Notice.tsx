import { Alert, Group, Text } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { Icon } from './Icon';

interface NoticeProps {
  tone: Tone;
  message: string;
  action?: ReactNode;
}

export function Notice({ tone, message, action }: NoticeProps): ReactElement {
  return (
    <Alert color={tone} px="md" py="sm" radius="lg" flex="none">
      <Group gap="sm" c={tone}>
        <Icon path={mdiAlertCircleOutline} />
        <Text size="sm" flex="1 1 180px">
          {message}
        </Text>
        {action}
      </Group>
    </Alert>
  );
}
