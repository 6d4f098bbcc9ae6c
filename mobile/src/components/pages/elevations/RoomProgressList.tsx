import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListRow } from '../../common/ListRow';
import { PanelList } from '../../layout/PanelList';
import type { NodeSelection } from './useNodeSelection';

/** Lists the rooms in a tablet's panel. A row selects its room's next unmeasured node. */
export function RoomProgressList({ selection }: { selection: NodeSelection }): ReactElement | null {
  const { route, elevationsByNodeId } = selection.grid;
  const nodes = route.filter((node) => node.isProposed || elevationsByNodeId.has(node.nodeId));
  const roomGroups = Object.entries(groupBy(nodes, ({ room }) => room?.id ?? 'none'));
  if (roomGroups.length < 2) return null;

  return (
    <PanelList>
      {roomGroups.map(([roomId, roomNodes]) => {
        const room = roomNodes[0]?.room;
        const remainingNodes = roomNodes.filter(({ nodeId }) => !elevationsByNodeId.has(nodeId));
        const [nextNode] = remainingNodes;
        return (
          <ListRow
            key={roomId}
            icon={nextNode ? 'dots-grid' : 'check'}
            tone={nextNode ? 'brand' : 'success'}
            title={room ? room.label || 'Unnamed room' : 'Rest of the floor'}
            value={`${roomNodes.length - remainingNodes.length} of ${roomNodes.length}`}
            onPress={nextNode && (() => selection.selectNode(nextNode))}
          />
        );
      })}
    </PanelList>
  );
}
