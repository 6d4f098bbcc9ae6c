import { Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: string;
  title: string;
  description?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" ta="center" gap="md" px="md" py={56} maw={440} m="auto">
      <IconTile path={icon} sizePx={56} />
      <Stack gap={4}>
        <Title order={2}>{title}</Title>
        {description && (
          <Text c="dimmed" size="sm" textWrap="balance">
            {description}
          </Text>
        )}
      </Stack>
      {action}
    </Stack>
  );
}
