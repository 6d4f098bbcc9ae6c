import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  COLORS,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TONE_COLORS,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DropdownButtonProps {
  label: string;
  onPress: () => void;
  tone?: 'brand' | 'neutral';
}

/** Shows the current choice, and opens a sheet with the others. */
export function DropdownButton({
  label,
  onPress,
  tone = 'neutral',
}: DropdownButtonProps): ReactElement {
  const color = tone === 'brand' ? COLORS.brand : COLORS.text;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: TONE_COLORS[tone].fill }]}
    >
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
