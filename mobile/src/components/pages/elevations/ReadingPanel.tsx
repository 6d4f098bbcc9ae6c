import {
  confirmRepeatedReading,
  convertEntryToReading,
  convertReadingToEntry,
  createReading,
  createTombstone,
  findCorrectionReminder,
  formatNodeLocation,
  formatNodeName,
  getExpectedElevationMm,
  type Reading,
  type SurveyNode,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { DropdownButton } from '../../common/DropdownButton';
import { Notice } from '../../common/Notice';
import { useBackButton } from '../../layout/useBackButton';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { EntryKeypad, SAVE_REFUSED_MESSAGE, type SubmitEntry } from '../entry/EntryKeypad';
import { ReferenceChangedPanel } from '../entry/ReferenceChangedPanel';
import type { EntrySettings } from '../entry/useEntrySettings';
import { useWorkspace } from '../workspace/useWorkspace';
import { CorrectionsSheet } from './CorrectionsSheet';
import { GridFigures } from './GridFigures';
import { RoomProgressList } from './RoomProgressList';
import type { NodeSelection } from './useNodeSelection';

interface ReadingPanelProps {
  node: SurveyNode;
  selection: NodeSelection;
  settings: EntrySettings;
}

function OutlierNotice({
  node,
  selection,
}: Omit<ReadingPanelProps, 'settings'>): ReactElement | null {
  const { grid, previousNode, selectNode } = selection;
  if (grid.outlierNodeIds.has(node.nodeId))
    return <Notice tone="warning" message="Check this reading. Repeat it to confirm." />;
  if (!previousNode || !grid.outlierNodeIds.has(previousNode.nodeId)) return null;
  return (
    <Notice
      tone="warning"
      message={`Check this reading: ${formatNodeName(previousNode)}`}
      action={{ label: 'Show', onPress: () => selectNode(previousNode) }}
    />
  );
}

export function ReadingPanel({ node, selection, settings }: ReadingPanelProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const [isCorrectionsOpen, setIsCorrectionsOpen] = useState(false);
  useBackButton(selection.clearSelection);
  if (settings.isReferenceChanged) return <ReferenceChangedPanel settings={settings} />;

  const { grid, earlierContent, previousNode, selectNextNode } = selection;
  const { instrument } = settings;
  const reading = grid.elevationsByNodeId.get(node.nodeId)?.reading;
  // A node that is measured again is still on the surface that it was on.
  const { correctionId } = reading ?? settings;
  const correction = content.corrections.find(({ id }) => id === correctionId);
  const correctionOffsetMm = correction?.offsetMm ?? 0;
  const reminder = reading
    ? undefined
    : findCorrectionReminder(node, { content, earlierContent, previousNode, selected: correction });

  const recordEntry: SubmitEntry = (entryMm) => {
    const result = convertEntryToReading(entryMm, { instrument, correctionOffsetMm, units });
    if ('error' in result) return result.error;
    const newReading = createReading(content.survey, node, result.valueMm, correction?.id);
    if (!saveEdit([confirmRepeatedReading(newReading, content)])) return SAVE_REFUSED_MESSAGE;
    settings.bindToReference();
    selectNextNode('recorded');
    return undefined;
  };

  const selectCorrection = (selectedId: string | undefined): void => {
    if (!reading) settings.updateSettings({ correctionId: selectedId });
    else if (selectedId !== correctionId) saveEdit([{ ...reading, correctionId: selectedId }]);
  };

  const clearReading = (clearedReading: Reading): void => {
    // A node off the grid exists only through its reading, so it is added again to stay selected.
    if (saveEdit([createTombstone(clearedReading)])) selection.addNode(node);
  };

  const skipNode = (): void => selectNextNode('skipped');
  const location = formatNodeLocation(node);
  return (
    <>
      {isWideLayout && <GridFigures grid={grid} />}
      {isWideLayout && <RoomProgressList selection={selection} />}
      <OutlierNotice node={node} selection={selection} />
      {reminder && (
        <Notice
          icon="layers-outline"
          message={reminder.message}
          action={{
            label: reminder.actionLabel,
            onPress: () => selectCorrection(reminder.correctionId),
          }}
        />
      )}
      <EntryKeypad
        targetId={node.nodeId}
        caption={instrument.method === 'rod' ? `Rod at ${location}` : location}
        isSigned={instrument.method !== 'rod'}
        recordedEntryMm={reading && convertReadingToEntry(reading.valueMm, instrument)}
        expectedEntryMm={convertReadingToEntry(
          getExpectedElevationMm(grid, node, previousNode) + correctionOffsetMm,
          instrument,
        )}
        accessory={
          <DropdownButton
            label={correction?.name ?? 'No correction'}
            tone={correction ? 'brand' : 'neutral'}
            onPress={() => setIsCorrectionsOpen(true)}
          />
        }
        secondaryKey={
          reading
            ? { label: 'Clear', onPress: () => clearReading(reading) }
            : { label: 'Skip', onPress: skipNode }
        }
        onSubmit={recordEntry}
        onKeep={skipNode}
      />
      {isCorrectionsOpen && (
        <CorrectionsSheet
          subtitle={
            reading
              ? `For the reading at ${formatNodeName(node)}.`
              : 'Used for new readings until you change it.'
          }
          method={instrument.method}
          selectedId={correction?.id}
          onSelect={selectCorrection}
          onClose={() => setIsCorrectionsOpen(false)}
        />
      )}
    </>
  );
}
