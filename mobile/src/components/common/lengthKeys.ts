import type { UnitSystem } from '@levelmark/core';

import { createDigitColumns, type KeypadKey } from './Keypad';

const MAX_TEXT_LENGTH = 14;

interface LengthKeys {
  digitColumns: KeypadKey[][];
  backspaceKey: KeypadKey;
}

/** Returns the keys that edit `text`, a length in the form that `parseLengthMm` reads. */
export function createLengthKeys(
  text: string,
  units: UnitSystem,
  onChange: (text: string) => void,
): LengthKeys {
  const appendText = (suffix: string): void => onChange((text + suffix).slice(0, MAX_TEXT_LENGTH));
  const unitKey: KeypadKey =
    units === 'imperial'
      ? {
          label: 'ft / in',
          accessibilityLabel: 'Feet or inches',
          onPress: () => appendText(text.includes("'") ? '"' : "' "),
        }
      : { label: 'cm', accessibilityLabel: 'Centimeters', onPress: () => appendText(' cm') };
  return {
    digitColumns: createDigitColumns(
      appendText,
      { ...unitKey, isDisabled: !/\d$/.test(text) },
      { label: '.', accessibilityLabel: 'Decimal point', onPress: () => appendText('.') },
    ),
    backspaceKey: {
      label: 'Backspace',
      icon: 'backspace-outline',
      onPress: () => onChange(text.replace(/( cm|' |.)$/, '')),
    },
  };
}
