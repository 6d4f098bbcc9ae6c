import { Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** The page's main actions. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, children }: PageHeaderProps): ReactElement {
  useDocumentTitle(`${title} · Levelmark`);
  return (
    <Group justify="space-between" gap="sm">
      <div style={{ flex: '1 1 180px' }}>
        <Title order={1}>{title}</Title>
        <Text c="dimmed" size="sm">
          {subtitle}
        </Text>
      </div>
      {children && <Group gap="xs">{children}</Group>}
    </Group>
  );
}
