import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS, RADII, SPACING, type Tone, TONE_COLORS } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'brand', icon }: ChipProps): ReactElement {
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1, fontFamily: FONTS.medium },
});
