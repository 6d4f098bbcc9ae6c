import { LIMITS } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

interface ReferenceNoteSheetProps {
  initialNote: string;
  submitLabel: string;
  /** Also called when the sheet is dismissed, so that the typed note is never lost. */
  onSubmit: (note: string) => void;
}

export function ReferenceNoteSheet({
  initialNote,
  submitLabel,
  onSubmit,
}: ReferenceNoteSheetProps): ReactElement {
  const [note, setNote] = useState(initialNote);
  const submitNote = (): void => onSubmit(note.trim());
  return (
    <Sheet
      title="Reference point"
      subtitle="Describe it so that someone can find it next year."
      onClose={submitNote}
    >
      <TextField
        label="Where is it?"
        placeholder="Hall tile, just outside the kitchen doorway"
        multiline
        maxLength={LIMITS.textLength}
        value={note}
        onChangeText={setNote}
      />
      <Button label={submitLabel} onPress={submitNote} />
    </Sheet>
  );
}
