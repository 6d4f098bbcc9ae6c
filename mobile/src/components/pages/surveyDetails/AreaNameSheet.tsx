import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { AreaNameField } from '../newSurvey/AreaNameField';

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
      <AreaNameField value={text} isInvalid={areaName === ''} onChange={setText} />
      <Button label="Done" isDisabled={areaName === ''} onPress={saveAndClose} />
    </Sheet>
  );
}
