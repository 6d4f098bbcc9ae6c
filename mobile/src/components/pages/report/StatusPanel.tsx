import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../../constants/theme';

/** Stays above the bottom bar, so that progress and the result are in view on a small phone. */
export function StatusPanel({ children }: { children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return (
    <View aria-live="polite" style={styles.panel}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.panel,
  },
  content: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
});
