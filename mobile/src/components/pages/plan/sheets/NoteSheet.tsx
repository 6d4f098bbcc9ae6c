import { LIMITS } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../common/Button';
import { Sheet } from '../../../common/Sheet';
import { TextField } from '../../../common/TextField';

interface NoteSheetProps {
  initialText: string;
  /** Called however the sheet is closed, so that typed text is never lost. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function NoteSheet({ initialText, onSubmit, onClose }: NoteSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const submitNote = (): void => {
    onClose();
    onSubmit(text.trim());
  };
  return (
    <Sheet title={initialText === '' ? 'New note' : 'Note'} onClose={submitNote}>
      <TextField
        label="Note text"
        placeholder="Door sticks at the top corner"
        multiline
        autoFocus
        maxLength={LIMITS.textLength}
        value={text}
        onChangeText={setText}
      />
      <Button label="Done" onPress={submitNote} />
    </Sheet>
  );
}
