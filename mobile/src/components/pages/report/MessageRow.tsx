import { LIMITS } from '@levelmark/core';
import { truncate } from 'es-toolkit/compat';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

const TITLE = 'Message to the homeowner';
const PREVIEW_LENGTH = 80;

interface MessageRowProps {
  message: string;
  onChange: (message: string) => void;
}

export function MessageRow({ message, onChange }: MessageRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const preview = truncate(message.replace(/\s+/g, ' ').trim(), {
    length: PREVIEW_LENGTH,
    omission: '…',
  });
  return (
    <>
      <ListRow
        icon="message-text-outline"
        title={TITLE}
        subtitle={preview || 'Optional'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={closeSheet}>
          <TextField
            label="Message"
            hint="Printed at the front of the report."
            multiline
            maxLength={LIMITS.textLength}
            value={message}
            onChangeText={onChange}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
