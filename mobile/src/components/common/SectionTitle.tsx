import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color={COLORS.secondaryText} style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
});
