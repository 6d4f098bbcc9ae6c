import {
  findGridNode,
  formatCount,
  formatInstrument,
  formatLength,
  formatNodeName,
  LIMITS,
  listExcludedRooms,
  MM_PER_METER,
} from '@levelmark/core';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { LengthSheet } from '../../common/LengthSheet';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { InstrumentSheet } from '../entry/InstrumentSheet';
import type { EntrySettings } from '../entry/useEntrySettings';
import { useWorkspace } from '../workspace/useWorkspace';
import { ExcludedRoomsSheet } from './ExcludedRoomsSheet';
import type { NodeSelection } from './useNodeSelection';

interface SetupSheetProps {
  selection: NodeSelection;
  settings: EntrySettings;
  onClose: () => void;
}

export function SetupSheet({ selection, settings, onClose }: SetupSheetProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const [step, setStep] = useState<'menu' | 'instrument' | 'spacing' | 'rooms'>('menu');
  const { survey } = content;
  const { grid, selectedNode, previousNode } = selection;

  if (step === 'rooms') return <ExcludedRoomsSheet onClose={onClose} />;
  if (step === 'spacing') {
    const saveSpacing = (spacingMm: number): void => {
      if (saveEdit([{ ...survey, gridSpacingM: spacingMm / MM_PER_METER }]))
        selection.clearSelection();
      onClose();
    };
    return (
      <LengthSheet
        title="Grid spacing"
        initialMm={survey.gridSpacingM * MM_PER_METER}
        minMm={LIMITS.minGridSpacingM * MM_PER_METER}
        maxMm={LIMITS.maxGridSpacingM * MM_PER_METER}
        onSubmit={saveSpacing}
        onClose={onClose}
      />
    );
  }
  if (step === 'instrument') {
    const [knownNode] = compact([selectedNode, previousNode]).flatMap((node) => {
      const reading = grid.elevationsByNodeId.get(node.nodeId)?.reading;
      return reading ? [{ name: formatNodeName(node), valueMm: reading.valueMm }] : [];
    });
    return (
      <InstrumentSheet
        instrument={settings.instrument}
        knownNode={knownNode}
        hint="To re-read another measured point, tap it on the plan first."
        onChange={(instrument) => settings.updateSettings({ instrument })}
        onClose={onClose}
      />
    );
  }

  const referenceNode = findGridNode(grid, survey.referenceNodeId);
  const excludedRoomCount = listExcludedRooms(content).length;
  return (
    <Sheet title="Survey setup" onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="spirit-level"
          title="Instrument setup"
          subtitle={formatInstrument(settings.instrument, units)}
          onPress={() => setStep('instrument')}
        />
        <ListRow
          icon="grid"
          title="Grid spacing"
          subtitle={`${formatLength(survey.gridSpacingM, units)} · changing it keeps every reading`}
          onPress={() => setStep('spacing')}
        />
        {referenceNode && (
          <ListRow
            icon="target"
            title="Reference point"
            subtitle={formatNodeName(referenceNode)}
            onPress={() => {
              selection.selectNode(referenceNode);
              onClose();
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
          onPress={() => setStep('rooms')}
        />
      </RowGroup>
    </Sheet>
  );
}
