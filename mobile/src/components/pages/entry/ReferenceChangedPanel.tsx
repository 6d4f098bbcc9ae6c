import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { useWorkspace } from '../workspace/useWorkspace';
import { InstrumentSheet } from './InstrumentSheet';
import type { EntrySettings } from './useEntrySettings';

/** Replaces the keypad after a sync replaced the reference on which this device's instrument was zeroed. */
export function ReferenceChangedPanel({ settings }: { settings: EntrySettings }): ReactElement {
  const { referenceNote } = useWorkspace().content.survey;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        title="The reference point has changed"
        message={compact([
          'Zero your instrument on the new one before you go on.',
          referenceNote,
        ]).join('\n')}
      />
      <Button label="Set up the instrument" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <InstrumentSheet
          instrument={settings.instrument}
          onChange={(instrument) => settings.updateSettings({ instrument })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
