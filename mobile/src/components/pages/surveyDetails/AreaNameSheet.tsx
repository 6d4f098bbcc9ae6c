import { LIMITS } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

interface AreaNameSheetProps {
  initialName: string;
  /** Called before `onClose` when the name was changed, however the sheet is dismissed. */
  onChange: (areaName: string) => void;
  onClose: () => void;
}

export function AreaNameSheet({
  initialName,
  onChange,
  onClose,
}: AreaNameSheetProps): ReactElement {
  const [text, setText] = useState(initialName);
  const areaName = text.trim();

  const saveAndClose = (): void => {
    if (areaName !== '' && areaName !== initialName) onChange(areaName);
    onClose();
  };

  return (
    <Sheet
      title="Area"
      subtitle="Every survey of this area gets the new name."
      onClose={saveAndClose}
    >
      <TextField
        label="Area name"
        maxLength={LIMITS.nameLength}
        value={text}
        error={areaName === '' ? 'Enter a name for the area' : undefined}
        onChangeText={setText}
      />
      <Button label="Done" isDisabled={areaName === ''} onPress={saveAndClose} />
    </Sheet>
  );
}
