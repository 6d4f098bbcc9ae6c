import { formatNodeName, LIMITS, MM_PER_METER } from '@levelmark/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { LengthSheet } from '../../common/LengthSheet';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { InstrumentSheet } from '../entry/InstrumentSheet';
import { useWorkspace } from '../workspace/useWorkspace';
import { ExcludedRoomsSheet } from './ExcludedRoomsSheet';
import { SetupRows, type SetupRowsProps, type SetupStep } from './SetupRows';

interface SetupSheetProps extends SetupRowsProps {
  step: SetupStep;
}

export function SetupSheet({
  step,
  selection,
  settings,
  onStepChange,
}: SetupSheetProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const { survey } = content;
  const { grid, selectedNode, previousNode } = selection;
  const closeSheet = (): void => onStepChange(undefined);

  if (step === 'rooms') return <ExcludedRoomsSheet onClose={closeSheet} />;
  if (step === 'spacing') {
    const saveSpacing = (spacingMm: number): void => {
      if (saveEdit([{ ...survey, gridSpacingM: spacingMm / MM_PER_METER }]))
        selection.clearSelection();
    };
    return (
      <LengthSheet
        title="Grid spacing"
        initialMm={survey.gridSpacingM * MM_PER_METER}
        minMm={LIMITS.minGridSpacingM * MM_PER_METER}
        maxMm={LIMITS.maxGridSpacingM * MM_PER_METER}
        onSubmit={saveSpacing}
        onClose={closeSheet}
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
        onClose={closeSheet}
      />
    );
  }

  return (
    <Sheet title="Survey setup" onClose={closeSheet}>
      <RowGroup>
        <SetupRows selection={selection} settings={settings} onStepChange={onStepChange} />
      </RowGroup>
    </Sheet>
  );
}
