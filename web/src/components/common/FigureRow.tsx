import type { TopoFigure } from '@levelmark/core';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { LabeledValue } from './LabeledValue';

export function FigureRow({ figures }: { figures: readonly TopoFigure[] }): ReactElement {
  return (
    <Group justify="space-between" gap="sm" maw={380}>
      {figures.map((figure) => (
        <LabeledValue key={figure.label} isFigure {...figure} />
      ))}
    </Group>
  );
}
