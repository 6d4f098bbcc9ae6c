import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  COLORS,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TONE_COLORS,
} from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

const VARIANT_COLORS = {
  plain: { text: COLORS.text, fill: COLORS.surface },
  selected: { text: COLORS.surface, fill: COLORS.brand },
  action: TONE_COLORS.brand,
  danger: TONE_COLORS.danger,
};

export interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
}

export function ToolButton({
  icon,
  label,
  onPress,
  variant = 'action',
}: ToolButtonProps): ReactElement {
  const { text, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-selected={variant === 'selected'}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={text} />
      <AppText
        variant="caption"
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: SIZES.keypadKey,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
    borderRadius: RADII.card,
  },
});
