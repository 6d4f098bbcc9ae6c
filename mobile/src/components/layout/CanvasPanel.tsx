import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { useIsWideLayout } from './useIsWideLayout';

/** Holds a canvas's tools: below it on a phone, beside it on a tablet. */
export function CanvasPanel({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <View style={[styles.panel, isWideLayout ? styles.side : styles.bottom]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.panel,
  },
  bottom: { maxHeight: '75%', borderTopRightRadius: RADII.sheet },
  side: { width: SIZES.sidePanelWidth },
  content: { flexGrow: 1, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
