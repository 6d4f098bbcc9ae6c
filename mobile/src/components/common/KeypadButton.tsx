import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, RADII, SIZES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { color: COLORS.text, backgroundColor: COLORS.background },
  tinted: { color: COLORS.brand, backgroundColor: COLORS.brandTint },
  primary: { color: COLORS.surface, backgroundColor: COLORS.brand },
};

export interface KeypadKey {
  /** A key with an `icon` shows its label only when it spans several rows. */
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  rowSpan?: number;
  isDisabled?: boolean;
}

export function KeypadButton({
  label,
  icon,
  accessibilityLabel = label,
  onPress,
  variant = 'plain',
  rowSpan = 1,
  isDisabled = false,
  style,
}: KeypadKey & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { color, backgroundColor } = VARIANT_COLORS[variant];
  const isCharacterKey = variant === 'plain' && label.length <= 3;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.key, { backgroundColor }, style]}
    >
      {(!icon || rowSpan > 1) && (
        <AppText
          variant={isCharacterKey ? 'figure' : 'bodyStrong'}
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {icon && <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  label: { textAlign: 'center' },
});
