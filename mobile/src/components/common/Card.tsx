import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
});
