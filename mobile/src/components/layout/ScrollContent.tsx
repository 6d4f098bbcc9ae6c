import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme';

export interface ScrollContentProps {
  /** Removes the limit on the content's width, to make room for `Columns`. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Scrolling cards, centred on a wide screen. */
export function ScrollContent({ isFullWidth = false, children }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const maxWidth = isFullWidth ? undefined : SIZES.contentMaxWidth;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { maxWidth, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
  },
});
