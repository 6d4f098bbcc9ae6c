import { Text } from '@mantine/core';
import type { ReactElement } from 'react';

interface LabeledValueProps {
  label: string;
  value: string;
  /** Sets the value in the large type of a key figure. */
  isFigure?: boolean;
}

export function LabeledValue({ label, value, isFigure }: LabeledValueProps): ReactElement {
  return (
    <div>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text
        fz={isFigure ? 'xl' : 'sm'}
        fw={isFigure ? 500 : 400}
        style={{ whiteSpace: 'pre-line' }}
      >
        {value}
      </Text>
    </div>
  );
}
