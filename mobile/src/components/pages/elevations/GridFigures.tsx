import {
  countRemainingNodes,
  type ElevationGrid,
  findElevationRange,
  formatElevation,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { Figure, FigureRow } from '../../common/Figure';
import { ProgressBar } from '../../common/ProgressBar';

export function GridFigures({ grid }: { grid: ElevationGrid }): ReactElement {
  const units = useUnits();
  const range = findElevationRange(grid.elevations, units);
  const measuredCount = grid.elevations.length;
  const totalCount = measuredCount + countRemainingNodes(grid);
  return (
    <>
      <FigureRow>
        <Figure label="Points measured" value={`${measuredCount} of ${totalCount}`} />
        <Figure label="High" value={range ? formatElevation(range.high.valueMm, units) : '–'} />
        <Figure label="Low" value={range ? formatElevation(range.low.valueMm, units) : '–'} />
      </FigureRow>
      <ProgressBar label="Survey progress" fraction={measuredCount / totalCount} />
    </>
  );
}
