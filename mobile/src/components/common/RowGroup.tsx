import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { Section, type SectionProps } from './Section';
import { SheetPlacementContext } from './sheetContexts';

/** A card of `ListRow`, `SwitchRow` or `OptionRow` elements. */
export function RowGroup({ title, children }: SectionProps): ReactElement {
  const isInSheet = use(SheetPlacementContext) !== undefined;
  return (
    <Section title={title}>
      <View style={[styles.clip, !isInSheet && styles.card]}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  // Every row has a divider below it. The negative margin clips that of the last row.
  rows: { marginBottom: -1 },
});
