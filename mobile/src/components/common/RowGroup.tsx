import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { SectionTitle } from './SectionTitle';
import { SheetPlacementContext } from './sheetContexts';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`, `SwitchRow` or `OptionRow` elements. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const isInSheet = use(SheetPlacementContext) !== undefined;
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
