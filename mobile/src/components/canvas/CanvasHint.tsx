import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';

export function CanvasHint({ text }: { text: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.hint}>
      <AppText
        variant="secondary"
        color={COLORS.surface}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: 14,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
