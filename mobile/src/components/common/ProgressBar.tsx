import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.iconTile,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: COLORS.brand },
});
