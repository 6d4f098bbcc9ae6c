import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Holds a panel's main controls at its bottom, whatever appears above them. */
export function PanelActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto', gap: SPACING.sm } });
