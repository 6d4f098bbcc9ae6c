import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_INLINE_FONT_SCALE, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface FigureProps {
  label: string;
  value: string;
}

export function Figure({ label, value }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}>
        {label}
      </AppText>
      <AppText variant="figure" maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
