import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { COLORS, MAX_INLINE_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../layout/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: COLORS.surface,
  outlined: COLORS.brand,
  tinted: COLORS.brand,
  danger: COLORS.danger,
  link: COLORS.selection,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={variant === 'link' ? 'label' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  primary: { backgroundColor: COLORS.brand },
  outlined: { backgroundColor: COLORS.surface, borderWidth: 1, borderColor: COLORS.outline },
  tinted: { backgroundColor: COLORS.brandTint },
  danger: { backgroundColor: COLORS.dangerFill },
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
