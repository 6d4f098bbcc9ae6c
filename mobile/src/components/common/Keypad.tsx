import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { KeypadButton, type KeypadKey } from './KeypadButton';

export type { KeypadKey };

const KEY_GAP = 6;

/** Returns the three columns of digits, with a key of the caller's on each side of 0. */
export function createDigitColumns(
  onDigit: (digit: string) => void,
  bottomLeftKey: KeypadKey,
  bottomRightKey: KeypadKey,
): KeypadKey[][] {
  const createKey = (digit: string): KeypadKey => ({ label: digit, onPress: () => onDigit(digit) });
  return [
    [...['7', '4', '1'].map(createKey), bottomLeftKey],
    ['8', '5', '2', '0'].map(createKey),
    [...['9', '6', '3'].map(createKey), bottomRightKey],
  ];
}

export function Keypad({ columns }: { columns: readonly (readonly KeypadKey[])[] }): ReactElement {
  const keyHeight = useIsShortWindow() ? SIZES.touchTarget : SIZES.keypadKey;
  return (
    <View style={styles.keypad}>
      {columns.map((keys, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {keys.map((key, rowIndex) => (
            <KeypadButton
              key={rowIndex}
              {...key}
              style={{ height: (keyHeight + KEY_GAP) * (key.rowSpan ?? 1) - KEY_GAP }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', gap: KEY_GAP },
  column: { flex: 1, gap: KEY_GAP },
});
