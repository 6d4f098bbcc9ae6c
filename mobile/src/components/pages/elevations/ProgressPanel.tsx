import {
  countRemainingNodes,
  formatCount,
  formatNodeName,
  groupForeignReadings,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { PanelActions } from '../../layout/PanelActions';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';
import { ForeignReadingsNotice } from './ForeignReadingsNotice';
import { GridFigures } from './GridFigures';
import { RoomProgressList } from './RoomProgressList';
import type { NodeSelection } from './useNodeSelection';

/** Shown while no node is selected: the survey's figures, what needs attention, and the next step. */
export function ProgressPanel({ selection }: { selection: NodeSelection }): ReactElement {
  const { content, setMode } = useWorkspace();
  const isWideLayout = useIsWideLayout();
  const { referenceNodeId, referenceNote } = content.survey;
  const { grid } = selection;
  const hasReadings = content.readings.length > 0;
  const firstOutlier = grid.route.find(({ nodeId }) => grid.outlierNodeIds.has(nodeId));
  const outlierCount = grid.outlierNodeIds.size;

  return (
    <>
      <GridFigures grid={grid} />
      {isWideLayout && <RoomProgressList selection={selection} />}
      {!hasReadings && referenceNote !== '' && (
        <Notice icon="target" title="Start at the reference" message={referenceNote} />
      )}
      {firstOutlier && (
        <Notice
          tone="warning"
          title={
            outlierCount === 1
              ? 'Check this reading'
              : `Check ${formatCount(outlierCount, 'reading')}`
          }
          message={`${formatNodeName(firstOutlier)} is far from its neighbors.`}
          action={{ label: 'Show', onPress: () => selection.selectNode(firstOutlier) }}
        />
      )}
      {groupForeignReadings(content).map((group) => (
        <ForeignReadingsNotice
          key={group.referenceNodeId}
          group={group}
          onMeasure={selection.addNode}
        />
      ))}
      <PanelActions>
        {countRemainingNodes(grid) > 0 ? (
          <Button
            label={hasReadings ? 'Continue readings' : 'Start readings'}
            icon="dialpad"
            onPress={() => selection.startRoute(referenceNodeId)}
          />
        ) : (
          <Button label="View topo" icon="map-outline" onPress={() => setMode('topo')} />
        )}
      </PanelActions>
    </>
  );
}
