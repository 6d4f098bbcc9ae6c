import { Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface ItemSummaryProps {
  leading: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

/** The start of a list row: a tile or avatar beside a title and its subtitle. */
export function ItemSummary({
  leading,
  title,
  subtitle,
  children,
}: ItemSummaryProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      {leading}
      <div>
        <Text fz={15} fw={500} lh={1.35}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {subtitle}
        </Text>
        {children}
      </div>
    </Group>
  );
}
