import {
  appendEntryCharacter,
  formatEntry,
  getElevationUnit,
  listQuickEntriesMm,
  parseEntryMm,
  toggleEntrySign,
} from '@levelmark/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useUnits } from '../../../services/hooks';
import { createDigitColumns, Keypad, type KeypadKey } from '../../common/Keypad';
import { KeypadButton } from '../../common/KeypadButton';
import { KeypadDisplay } from '../../common/KeypadDisplay';
import { PanelActions } from '../../layout/PanelActions';

/** Returns the text for the user when `entryMm` is rejected. */
export type SubmitEntry = (entryMm: number) => string | undefined;

export const SAVE_REFUSED_MESSAGE = 'That reading was not saved';

interface EntryKeypadProps {
  /** Identifies what is measured. The typed text is discarded when it changes. */
  targetId: string;
  caption: string;
  /** False for a distance, such as a rod reading, which cannot be negative. */
  isSigned: boolean;
  /** The entry that a new one replaces. */
  recordedEntryMm?: number;
  /** The middle of the five quick keys, which are hidden without it. */
  expectedEntryMm?: number;
  /** Shown beside the typed value, unless an error needs the width. */
  accessory?: ReactNode;
  secondaryKey?: KeypadKey;
  submitLabel?: string;
  onSubmit: SubmitEntry;
  /** Called in place of `onSubmit` when nothing is typed over `recordedEntryMm`. */
  onKeep?: () => void;
}

interface Draft {
  targetId: string;
  text: string;
  error?: string;
}

/** The keypad on which the number that an instrument shows is typed. */
export function EntryKeypad({
  targetId,
  caption,
  isSigned,
  recordedEntryMm,
  expectedEntryMm,
  accessory,
  secondaryKey,
  submitLabel = 'Next',
  onSubmit,
  onKeep,
}: EntryKeypadProps): ReactElement {
  const units = useUnits();
  const { haptics } = useAdapters();
  const [draft, setDraft] = useState<Draft>({ targetId, text: '' });
  if (draft.targetId !== targetId) setDraft({ targetId, text: '' });

  const editText = (edit: (text: string) => string): void =>
    setDraft(({ text }) => ({ targetId, text: edit(text) }));
  const typeCharacter = (character: string): void =>
    editText((text) => appendEntryCharacter(text, character));

  const submitEntry = (entryMm: number | null): void => {
    const error = entryMm === null ? 'Type a number first' : onSubmit(entryMm);
    setDraft({ targetId, text: error === undefined ? '' : draft.text, error });
    if (error === undefined) haptics.signalSuccess();
    else haptics.signalError();
  };

  const submitText = (): void => {
    if (draft.text === '' && recordedEntryMm !== undefined && onKeep) onKeep();
    else submitEntry(parseEntryMm(draft.text, units));
  };

  const digitColumns = createDigitColumns(
    typeCharacter,
    {
      label: '+/−',
      accessibilityLabel: 'Change sign',
      isDisabled: !isSigned,
      onPress: () => editText(toggleEntrySign),
    },
    { label: '.', accessibilityLabel: 'Decimal point', onPress: () => typeCharacter('.') },
  );
  const actionColumn: KeypadKey[] = [
    {
      label: 'Backspace',
      icon: 'backspace-outline',
      onPress: () => editText((text) => text.slice(0, -1)),
    },
    ...(secondaryKey ? [secondaryKey] : []),
    {
      label: submitLabel,
      icon: 'arrow-right',
      variant: 'primary',
      rowSpan: secondaryKey ? 2 : 3,
      onPress: submitText,
    },
  ];

  return (
    <PanelActions>
      <View style={styles.displayRow}>
        <View style={styles.display}>
          <KeypadDisplay
            caption={caption}
            text={draft.text}
            placeholder={
              recordedEntryMm === undefined ? '' : formatEntry(recordedEntryMm, isSigned, units)
            }
            unit={getElevationUnit(units)}
            error={draft.error}
          />
        </View>
        {accessory && draft.error === undefined ? (
          <View style={styles.accessory}>{accessory}</View>
        ) : null}
      </View>
      {expectedEntryMm !== undefined && (
        <View style={styles.quickKeys}>
          {listQuickEntriesMm(expectedEntryMm, units).map((entryMm, index) => {
            const label = formatEntry(entryMm, isSigned, units);
            return (
              <KeypadButton
                key={index}
                label={label}
                accessibilityLabel={`Record ${label}`}
                variant="tinted"
                isDisabled={!isSigned && entryMm < 0}
                onPress={() => submitEntry(entryMm)}
                style={styles.quickKey}
              />
            );
          })}
        </View>
      )}
      <Keypad columns={[...digitColumns, actionColumn]} />
    </PanelActions>
  );
}

const styles = StyleSheet.create({
  displayRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  display: { flex: 1 },
  accessory: { maxWidth: '50%', flexDirection: 'row' },
  quickKeys: { flexDirection: 'row', gap: 6 },
  quickKey: { flex: 1 },
});
