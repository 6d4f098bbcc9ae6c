import { getElevationUnit, parseCrackWidth } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../../services/hooks';
import { createDigitColumns, Keypad, type KeypadKey } from '../../../common/Keypad';
import { KeypadDisplay } from '../../../common/KeypadDisplay';
import { Sheet } from '../../../common/Sheet';
import { PanelActions } from '../../../layout/PanelActions';

const MAX_TEXT_LENGTH = 8;

interface CrackWidthSheetProps {
  /** Called after `onClose`. */
  onSubmit: (widthMm: number) => void;
  onClose: () => void;
}

export function CrackWidthSheet({ onSubmit, onClose }: CrackWidthSheetProps): ReactElement {
  const units = useUnits();
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({ text: '' });
  const appendText = (suffix: string): void =>
    setEntry({ text: (text + suffix).slice(0, MAX_TEXT_LENGTH) });
  const isFractionDisabled = units === 'metric' || !/^\d+( \d+)?$/.test(text);

  const submitWidth = (): void => {
    const result = parseCrackWidth(text, units);
    if ('error' in result) {
      setEntry({ text, error: result.error });
      return;
    }
    onClose();
    onSubmit(result.widthMm);
  };

  const digitColumns = createDigitColumns(
    appendText,
    {
      label: '/',
      accessibilityLabel: 'Fraction bar',
      isDisabled: isFractionDisabled,
      onPress: () => appendText('/'),
    },
    { label: '.', accessibilityLabel: 'Decimal point', onPress: () => appendText('.') },
  );
  const actionKeys: KeypadKey[] = [
    {
      label: 'Backspace',
      icon: 'backspace-outline',
      onPress: () => setEntry({ text: text.slice(0, -1) }),
    },
    {
      label: 'Space',
      icon: 'keyboard-space',
      isDisabled: isFractionDisabled,
      onPress: () => appendText(' '),
    },
    {
      label: 'Set',
      icon: 'check',
      variant: 'primary',
      rowSpan: 2,
      isDisabled: text === '',
      onPress: submitWidth,
    },
  ];

  return (
    <Sheet title="Crack width" onClose={onClose}>
      <PanelActions>
        <KeypadDisplay
          caption="At its widest"
          text={text}
          unit={getElevationUnit(units)}
          error={error}
        />
        <Keypad columns={[...digitColumns, actionKeys]} />
      </PanelActions>
    </Sheet>
  );
}
