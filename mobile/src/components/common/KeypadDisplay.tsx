import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface KeypadDisplayProps {
  caption: string;
  text: string;
  placeholder?: string;
  unit?: string;
  /** Replaces the caption, so that the keypad does not move. */
  error?: string;
}

export function KeypadDisplay({
  caption,
  text,
  placeholder = '',
  unit,
  error,
}: KeypadDisplayProps): ReactElement {
  return (
    <View>
      <AppText
        variant="caption"
        role={error === undefined ? undefined : 'alert'}
        color={error === undefined ? COLORS.secondaryText : COLORS.danger}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {error ?? caption}
      </AppText>
      <View accessible aria-live="polite" style={styles.value}>
        <AppText
          variant="keypadValue"
          color={text === '' ? COLORS.mutedLine : COLORS.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.text}
        >
          {text === '' ? placeholder : text}
        </AppText>
        <View style={styles.caret} />
        {unit !== undefined && (
          <AppText
            variant="bodyStrong"
            color={COLORS.secondaryText}
            maxFontSizeMultiplier={1}
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  caret: { width: 2, height: 30, marginLeft: 2, backgroundColor: COLORS.selection },
  unit: { marginLeft: SPACING.sm, marginTop: SPACING.md },
});
