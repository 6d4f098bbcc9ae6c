import { formatCount, TOO_FEW_READINGS_MESSAGE } from '@levelmark/core';
import type { ReactElement } from 'react';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ScrollContent } from '../../layout/ScrollContent';
import { useWorkspace } from '../workspace/useWorkspace';

interface ReadingCounts {
  mappedCount: number;
  excludedCount: number;
}

function describeProgress({ mappedCount, excludedCount }: ReadingCounts): string {
  const readings = formatCount(mappedCount, 'reading');
  if (excludedCount > 0) return `This survey has ${readings} outside its excluded rooms.`;
  if (mappedCount === 0) return 'Place the reference and walk the grid. The heat map appears here.';
  return `This survey has ${readings} so far, counting the reference.`;
}

export function TooFewReadings({
  onCompare,
  ...counts
}: ReadingCounts & { onCompare?: () => void }): ReactElement {
  const { setMode } = useWorkspace();
  return (
    <ScrollContent>
      <EmptyState
        icon="terrain"
        title={TOO_FEW_READINGS_MESSAGE}
        message={describeProgress(counts)}
      >
        <Button icon="dialpad" label="Enter readings" onPress={() => setMode('elevations')} />
        {onCompare && (
          <Button variant="outlined" label="Compare these points" onPress={onCompare} />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
