import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? COLORS.surface : COLORS.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.brand, backgroundColor: COLORS.brand },
});
