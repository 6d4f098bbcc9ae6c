import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { SectionTitle } from './SectionTitle';
import { useIsInSheet } from './useIsInSheet';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`, `SwitchRow` or `OptionRow` elements. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const isInSheet = useIsInSheet();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.clip, !isInSheet && styles.card]}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  clip: { overflow: 'hidden' },
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  // Every row has a divider below it. The negative margin clips that of the last row.
  rows: { marginBottom: -1 },
});
