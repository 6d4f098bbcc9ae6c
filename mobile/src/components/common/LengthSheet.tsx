import { formatLength, getDistanceUnit, MM_PER_METER, parseLengthMm } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../services/hooks';
import { PanelActions } from '../layout/PanelActions';
import { Keypad } from './Keypad';
import { KeypadDisplay } from './KeypadDisplay';
import { createLengthKeys } from './lengthKeys';
import { Sheet } from './Sheet';

const DEFAULT_MIN_MM = 10;
const DEFAULT_MAX_MM = 200_000;

interface LengthSheetProps {
  title: string;
  initialMm?: number;
  minMm?: number;
  maxMm?: number;
  /** Called after `onClose`. */
  onSubmit: (lengthMm: number) => void;
  onClose: () => void;
}

export function LengthSheet({
  title,
  initialMm,
  minMm = DEFAULT_MIN_MM,
  maxMm = DEFAULT_MAX_MM,
  onSubmit,
  onClose,
}: LengthSheetProps): ReactElement {
  const units = useUnits();
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({ text: '' });
  const formatMm = (lengthMm: number): string => formatLength(lengthMm / MM_PER_METER, units);
  const { digitColumns, backspaceKey } = createLengthKeys(text, units, (nextText) =>
    setEntry({ text: nextText }),
  );

  const submitLength = (): void => {
    const lengthMm = parseLengthMm(text, getDistanceUnit(units));
    if (lengthMm === null || lengthMm < minMm || lengthMm > maxMm) {
      setEntry({ text, error: `Enter a length between ${formatMm(minMm)} and ${formatMm(maxMm)}` });
      return;
    }
    onClose();
    onSubmit(lengthMm);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <PanelActions>
        <KeypadDisplay
          caption={units === 'imperial' ? 'Feet and inches' : 'Meters'}
          text={text}
          placeholder={initialMm === undefined ? undefined : formatMm(initialMm)}
          unit={/^[\d.]+$/.test(text) ? getDistanceUnit(units) : undefined}
          error={error}
        />
        <Keypad
          columns={[
            ...digitColumns,
            [
              backspaceKey,
              {
                label: 'Set',
                icon: 'check',
                variant: 'primary',
                rowSpan: 3,
                isDisabled: text === '',
                onPress: submitLength,
              },
            ],
          ]}
        />
      </PanelActions>
    </Sheet>
  );
}
