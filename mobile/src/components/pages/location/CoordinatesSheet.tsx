import { type Coordinates, formatCoordinates, parseCoordinates } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

interface CoordinatesSheetProps {
  initialValue: Coordinates | undefined;
  /** Called after `onClose`. */
  onSubmit: (coordinates: Coordinates) => void;
  onClose: () => void;
}

export function CoordinatesSheet({
  initialValue,
  onSubmit,
  onClose,
}: CoordinatesSheetProps): ReactElement {
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({
    text: initialValue ? formatCoordinates(initialValue) : '',
  });

  const submitText = (): void => {
    const result = parseCoordinates(text);
    if ('error' in result) {
      setEntry({ text, error: result.error });
      return;
    }
    onClose();
    onSubmit(result.coordinates);
  };

  return (
    <Sheet title="Type or paste a location" onClose={onClose}>
      <TextField
        label="Coordinates or map link"
        placeholder="32.77670, -96.79700"
        hint="In a map app, press and hold the house, then copy its coordinates."
        value={text}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={(nextText) => setEntry({ text: nextText })}
        onSubmitEditing={submitText}
      />
      <Button label="Set location" onPress={submitText} />
    </Sheet>
  );
}
