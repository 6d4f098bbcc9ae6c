import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { SectionTitle } from './SectionTitle';

export interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** One or more cards below a title. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs }, cards: { gap: SPACING.md } });
