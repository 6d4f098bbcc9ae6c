import {
  formatNodeLocation,
  isReferenceFixed,
  type SurveyNode,
  ZEROED_INSTRUMENT,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { PanelActions } from '../../layout/PanelActions';
import { useBackButton } from '../../layout/useBackButton';
import type { EntrySettings } from '../entry/useEntrySettings';
import { useWorkspace } from '../workspace/useWorkspace';
import { ReferenceNoteSheet } from './ReferenceNoteSheet';
import type { NodeSelection } from './useNodeSelection';

interface ReferencePanelProps {
  node: SurveyNode;
  selection: NodeSelection;
  settings: EntrySettings;
}

/** Replaces the keypad while the reference is selected, since it takes no reading. */
export function ReferencePanel({ node, selection, settings }: ReferencePanelProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { survey } = content;
  const isFixed = isReferenceFixed(content);
  useBackButton(selection.clearSelection);

  const saveNote = (referenceNote: string): void => {
    setIsNoteOpen(false);
    if (referenceNote !== survey.referenceNote) saveEdit([{ ...survey, referenceNote }]);
  };

  const removeReference = (): void => {
    if (!saveEdit([{ ...survey, referenceNodeId: undefined, referenceNote: '' }])) return;
    settings.updateSettings({ instrument: ZEROED_INSTRUMENT, referenceNodeId: undefined });
    selection.clearSelection();
  };

  return (
    <>
      <View>
        <AppText variant="caption">{formatNodeLocation(node)}</AppText>
        <AppText role="heading" variant="figure">
          Reference point
        </AppText>
        <AppText>{survey.referenceNote || 'No note on where to find it yet.'}</AppText>
      </View>
      {isFixed && (
        <AppText variant="secondary">
          It can’t move, because readings were measured from it.
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label="Edit note"
          variant="outlined"
          onPress={() => setIsNoteOpen(true)}
          style={styles.button}
        />
        {!isFixed && (
          <Button
            label="Move reference"
            variant="outlined"
            onPress={removeReference}
            style={styles.button}
          />
        )}
      </View>
      <PanelActions>
        <Button label="Done" onPress={selection.clearSelection} />
      </PanelActions>
      {isNoteOpen && (
        <ReferenceNoteSheet
          initialNote={survey.referenceNote}
          submitLabel="Save note"
          onSubmit={saveNote}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
