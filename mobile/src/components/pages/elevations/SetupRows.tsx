import {
  findGridNode,
  formatCount,
  formatInstrument,
  formatLength,
  formatNodeName,
  listExcludedRooms,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import type { EntrySettings } from '../entry/useEntrySettings';
import { useWorkspace } from '../workspace/useWorkspace';
import type { NodeSelection } from './useNodeSelection';

export type SetupStep = 'menu' | 'instrument' | 'spacing' | 'rooms';

export interface SetupRowsProps {
  selection: NodeSelection;
  settings: EntrySettings;
  /** Undefined closes the setup. */
  onStepChange: (step: SetupStep | undefined) => void;
}

export function SetupRows({ selection, settings, onStepChange }: SetupRowsProps): ReactElement {
  const { content } = useWorkspace();
  const units = useUnits();
  const { survey } = content;
  const referenceNode = findGridNode(selection.grid, survey.referenceNodeId);
  const excludedRoomCount = listExcludedRooms(content).length;
  return (
    <>
      <ListRow
        icon="spirit-level"
        title="Instrument setup"
        subtitle={formatInstrument(settings.instrument, units)}
        onPress={() => onStepChange('instrument')}
      />
      <ListRow
        icon="grid"
        title="Grid spacing"
        subtitle={`${formatLength(survey.gridSpacingM, units)} · changing it keeps every reading`}
        onPress={() => onStepChange('spacing')}
      />
      {referenceNode && (
        <ListRow
          icon="target"
          title="Reference point"
          subtitle={formatNodeName(referenceNode)}
          onPress={() => {
            selection.selectNode(referenceNode);
            onStepChange(undefined);
          }}
        />
      )}
      <ListRow
        icon="garage-variant"
        title="Leave out of the topo"
        subtitle={
          excludedRoomCount === 0
            ? 'Every room is included'
            : `${formatCount(excludedRoomCount, 'room')} excluded`
        }
        onPress={() => onStepChange('rooms')}
      />
    </>
  );
}
