import { filterItemsByKind } from '@levelmark/core';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { SwitchRow } from '../../common/SwitchRow';
import { useWorkspace } from '../workspace/useWorkspace';

export function ExcludedRoomsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { content, saveEdit, setMode } = useWorkspace();
  const rooms = sortBy(filterItemsByKind(content.planItems, 'room'), ['label']);
  return (
    <Sheet
      title="Leave out of the topo"
      subtitle="For a floor that slopes by design, such as a garage. Its readings are kept."
      onClose={onClose}
    >
      {rooms.length === 0 && (
        <Notice
          message="This plan has no rooms yet."
          action={{ label: 'Draw a room', onPress: () => setMode('plan') }}
        />
      )}
      <RowGroup>
        {rooms.map((room) => (
          <SwitchRow
            key={room.id}
            title={room.label || 'Unnamed room'}
            value={room.isExcludedFromTopo ?? false}
            onValueChange={(isExcludedFromTopo) => saveEdit([{ ...room, isExcludedFromTopo }])}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
