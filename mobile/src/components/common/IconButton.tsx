import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADII, SHADOWS, SIZES } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'floating';
  color?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = COLORS.text,
  isSelected,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'floating' && styles.floating,
        isSelected && styles.selected,
      ]}
    >
      <Icon name={icon} color={isSelected ? COLORS.surface : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.floating },
  selected: { backgroundColor: COLORS.brand },
});
