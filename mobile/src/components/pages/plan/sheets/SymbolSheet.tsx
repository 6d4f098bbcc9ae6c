import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../../../constants/theme';
import { useCompanyData } from '../../../../services/hooks';
import { AppText } from '../../../common/AppText';
import { Notice } from '../../../common/Notice';
import { Sheet } from '../../../common/Sheet';
import { SymbolGlyph } from '../../../common/SymbolGlyph';
import { Touchable } from '../../../common/Touchable';

const GLYPH_SIZE = 28;

interface SymbolSheetProps {
  symbolId: string | undefined;
  /** Called after `onClose`. */
  onSubmit: (symbolId: string) => void;
  onClose: () => void;
}

export function SymbolSheet({ symbolId, onSubmit, onClose }: SymbolSheetProps): ReactElement {
  const symbols = useCompanyData().symbols.filter(({ deleted }) => !deleted);
  return (
    <Sheet title="Choose a symbol" onClose={onClose}>
      {symbols.length === 0 && (
        <Notice message="Your company has no symbols. An admin can add them on the web site." />
      )}
      <View style={styles.grid}>
        {symbols.map(({ id, name, svgPath }) => (
          <Touchable
            key={id}
            aria-selected={id === symbolId}
            style={[styles.cell, id === symbolId && styles.selected]}
            onPress={() => {
              onClose();
              onSubmit(id);
            }}
          >
            <SymbolGlyph svgPath={svgPath} size={GLYPH_SIZE} />
            <AppText
              variant="caption"
              color={COLORS.text}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '25%',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs / 2,
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.card,
  },
  selected: { backgroundColor: COLORS.iconTile },
  name: { textAlign: 'center' },
});
