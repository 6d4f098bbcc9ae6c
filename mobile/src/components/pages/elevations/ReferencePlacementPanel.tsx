import { formatNodeLocation } from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { PanelActions } from '../../layout/PanelActions';
import { PanelList } from '../../layout/PanelList';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';
import { ReferenceNoteSheet } from './ReferenceNoteSheet';
import { SetupRows, type SetupRowsProps } from './SetupRows';

/** The first step of a survey: choosing the node whose elevation is 0. */
export function ReferencePlacementPanel(props: SetupRowsProps): ReactElement {
  const { selection, settings } = props;
  const isWideLayout = useIsWideLayout();
  const { content, saveEdit } = useWorkspace();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { selectedNode } = selection;

  const saveReference = (referenceNote: string): void => {
    const referenceNodeId = selectedNode?.nodeId;
    setIsNoteOpen(false);
    if (!saveEdit([{ ...content.survey, referenceNodeId, referenceNote }])) return;
    settings.updateSettings({ referenceNodeId });
    selection.startRoute(referenceNodeId);
  };

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {selectedNode ? formatNodeLocation(selectedNode) : 'Choose the reference point'}
        </AppText>
        <AppText variant="secondary">
          The reference counts as 0, and every reading is measured from it. Pick a hard floor you
          can find again.
        </AppText>
      </View>
      {isWideLayout && (
        <PanelList title="Before you start">
          <SetupRows {...props} />
        </PanelList>
      )}
      <PanelActions>
        <Button
          label="Set reference here"
          icon="target"
          isDisabled={!selectedNode}
          onPress={() => setIsNoteOpen(true)}
        />
      </PanelActions>
      {isNoteOpen && (
        <ReferenceNoteSheet
          initialNote={content.survey.referenceNote}
          submitLabel="Start readings"
          onSubmit={saveReference}
        />
      )}
    </>
  );
}
