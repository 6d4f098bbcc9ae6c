import { formatLength, getSegmentLength, listPolylineSegments, type Point } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import { PanelList } from '../../layout/PanelList';

/** Lists the lengths of the draft's walls in a tablet's panel, the latest first. */
export function DraftWallList({
  draftPoints,
}: {
  draftPoints: readonly Point[];
}): ReactElement | null {
  const units = useUnits();
  const rows = listPolylineSegments(draftPoints).map((wall, index) => (
    <ListRow
      key={index}
      title={`Wall ${index + 1}`}
      value={formatLength(getSegmentLength(wall), units)}
    />
  ));
  if (rows.length === 0) return null;
  return <PanelList title="Walls so far">{rows.reverse()}</PanelList>;
}
