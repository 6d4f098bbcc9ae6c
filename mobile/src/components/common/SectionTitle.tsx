import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  /** Aligns the title with rows that are not in a card. */
  isFlush?: boolean;
  children: string;
}

export function SectionTitle({ isFlush = false, children }: SectionTitleProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color={COLORS.secondaryText}
      style={isFlush ? styles.flush : styles.inset}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  flush: { paddingTop: SPACING.sm },
});
