import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, SPACING } from '../../../constants/theme';
import { useCompanyData } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { SymbolGlyph } from '../../common/SymbolGlyph';
import { useIsWideLayout } from '../../layout/useIsWideLayout';

const GLYPH_SIZE = 36;

export function SymbolGrid(): ReactElement {
  const symbols = useCompanyData().symbols.filter(({ deleted }) => !deleted);
  const cellWidth = useIsWideLayout() ? '25%' : '33.33%';
  if (symbols.length === 0)
    return (
      <EmptyState
        icon="shape-outline"
        title="No symbols"
        message="An admin can add symbols on the web site."
      />
    );
  return (
    <Card style={styles.grid}>
      {symbols.map(({ id, name, svgPath }) => (
        <View key={id} accessible style={[styles.cell, { width: cellWidth }]}>
          <SymbolGlyph svgPath={svgPath} size={GLYPH_SIZE} />
          <AppText
            variant="caption"
            color={COLORS.text}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  cell: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { textAlign: 'center' },
});
