import { canTakeReading, formatGridProgress } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { IconButton } from '../../common/IconButton';
import { useIsShortWindow } from '../../layout/useIsShortWindow';
import { useEntrySettings } from '../entry/useEntrySettings';
import { useWakeLock } from '../entry/useWakeLock';
import { UndoButtons } from '../workspace/UndoButtons';
import { useUndoHistory } from '../workspace/UndoHistoryProvider';
import { useWorkspace } from '../workspace/useWorkspace';
import { WorkspaceLayout } from '../workspace/WorkspaceLayout';
import { ElevationsCanvas } from './ElevationsCanvas';
import { ProgressPanel } from './ProgressPanel';
import { ReadingPanel } from './ReadingPanel';
import { ReferencePanel } from './ReferencePanel';
import { ReferencePlacementPanel } from './ReferencePlacementPanel';
import type { SetupStep } from './SetupRows';
import { SetupSheet } from './SetupSheet';
import { useNodeSelection } from './useNodeSelection';

export function ElevationsMode(): ReactElement {
  const workspace = useWorkspace();
  const { survey } = workspace.content;
  const units = useUnits();
  const isShortWindow = useIsShortWindow();
  const selection = useNodeSelection();
  const settings = useEntrySettings(survey);
  const [history] = useUndoHistory(survey.id);
  const [setupStep, setSetupStep] = useState<SetupStep>();
  const { selectedNode } = selection;
  const isKeypadOpen = canTakeReading(survey, selectedNode);
  useWakeLock();

  const undoAndSelectNode = (): void => {
    const [transition, ...otherTransitions] = history.undoSteps.at(-1) ?? [];
    workspace.undoEdit();
    if (transition?.after.recordType !== 'reading' || otherTransitions.length > 0) return;
    const { nodeId, x, y } = transition.after;
    selection.addNode({ nodeId, x, y });
  };

  const setupProps = { selection, settings, onStepChange: setSetupStep };

  const renderPanel = (): ReactElement => {
    if (survey.referenceNodeId === undefined) return <ReferencePlacementPanel {...setupProps} />;
    if (!selectedNode) return <ProgressPanel selection={selection} />;
    if (selectedNode.nodeId === survey.referenceNodeId)
      return <ReferencePanel node={selectedNode} selection={selection} settings={settings} />;
    return <ReadingPanel node={selectedNode} selection={selection} settings={settings} />;
  };

  return (
    <WorkspaceLayout
      subtitle={formatGridProgress(selection.grid, units)}
      headerActions={<UndoButtons {...workspace} undoEdit={undoAndSelectNode} />}
      panel={renderPanel()}
      isModeSwitchHidden={isShortWindow && isKeypadOpen}
    >
      <ElevationsCanvas
        selection={selection}
        actions={
          <>
            <IconButton
              variant="floating"
              icon="tune-variant"
              label="Survey setup"
              onPress={() => setSetupStep('menu')}
            />
            {isKeypadOpen && (
              <IconButton
                variant="floating"
                icon="keyboard-close-outline"
                label="Hide keypad"
                onPress={selection.clearSelection}
              />
            )}
          </>
        }
      />
      {setupStep && <SetupSheet step={setupStep} {...setupProps} />}
    </WorkspaceLayout>
  );
}
